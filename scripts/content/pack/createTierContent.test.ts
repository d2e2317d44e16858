import { packSchema } from '../../../src/schemas/pack';
import {
  createChapter,
  createExaminerQuestion,
  createExampleConcept,
  createKeyFigure,
  createLesson,
  createPage,
  createTable,
  createTerm,
} from '../testing/courseFactories';
import {
  createBlueprint,
  createChoiceQuestion,
  createContent,
  createLaw,
  createTopic,
} from '../testing/factories';
import { createPacks } from './createPacks';

const TEXT = 'Kammer und Probezeit';
const items = [{ label: 'Stufe', text: TEXT }];
const page = {
  ...createPage(
    createTable({ rows: [[TEXT, TEXT]] }),
    { kind: 'steps', items },
    { kind: 'paragraph', text: TEXT },
    { kind: 'matrix', items },
    { kind: 'timeline', items },
  ),
  legalRefs: ['§ 22 BBiG'],
};
const { free, full } = createPacks(
  createContent({
    blueprint: createBlueprint({
      chaptersBeforeTopics: [{ id: 'primer', title: 'Grundlagen' }],
      freeLessons: [{ chapter: 'primer' }, { chapter: 'practical-exam', lessonCount: 1 }],
    }),
    topics: [createTopic({ questions: [createChoiceQuestion({ free: true, explanation: TEXT })] })],
    laws: [createLaw('BBiG', ['§ 20', '§ 22'])],
    chapters: [
      createChapter({
        chapter: 'primer',
        glossary: [createTerm({ id: 'kammer', term: 'Kammer', lesson: 'primer-duration' })],
      }),
      createChapter({
        lessons: [createLesson({ pages: [page] })],
        glossary: [createTerm()],
        keyFigures: [createKeyFigure()],
      }),
      createChapter({ chapter: 'practical-exam' }),
    ],
    examinerQuestions: [createExaminerQuestion()],
    exampleConcepts: [createExampleConcept()],
  }),
);

const getIds = (entries) => entries.map(({ id }) => id);
const getTermIds = (marks) => marks.map(({ termId }) => termId);

test.each([free, full])('the $tier pack has exactly the fields of the pack schema', (pack) => {
  expect(packSchema.parse(pack)).toStrictEqual(pack);
});

test.each(['chapters', 'practicalExamLessons', 'laws', 'fullCounts'])(
  'both tiers have the same %s',
  (key) => {
    expect(free[key]).toEqual(full[key]);
  },
);

test('the counts describe the full version', () => {
  expect(free.fullCounts).toEqual({
    questions: 1,
    lessons: 3,
    practicalExamLessons: 2,
    glossaryTerms: 2,
    keyFigures: 1,
    examinerQuestions: 1,
    exampleConcepts: 1,
    legalSummaries: 2,
  });
});

test('the practical exam is not a chapter of the course', () => {
  expect(getIds(full.chapters)).toEqual(['primer', 'probation']);
});

test('the free pack has the lessons that the blueprint names', () => {
  expect(getIds(free.lessons)).toEqual([
    'primer-duration',
    'primer-notice',
    'practical-exam-duration',
  ]);
});

test('the free pack has nothing that belongs to a paid lesson or the practical trainer', () => {
  expect(free).toMatchObject({
    glossary: [{ id: 'kammer' }],
    keyFigures: [],
    legalSummaries: [{ section: '§ 20' }],
    examinerQuestions: [],
    exampleConcepts: [],
  });
});

test.each([
  ['free', free, ['kammer']],
  ['full', full, ['kammer', 'probezeit']],
])('an explanation in the %s pack links the terms of that pack', (_tier, pack, expected) => {
  expect(getTermIds(pack.questions[0].explanationMarks)).toEqual(expected);
});

test('a lesson links terms of other lessons in running text only', () => {
  expect(full.lessons[2].pages[0].blocks.slice(0, 3)).toMatchObject([
    { rows: [[{ marks: [] }, { marks: [] }]] },
    { items: [{ text: { marks: [] } }] },
    { text: { marks: [{ termId: 'kammer' }] } },
  ]);
});
