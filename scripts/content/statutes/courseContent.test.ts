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
import { createChoiceQuestion, createContent, createTopic } from '../testing/factories';
import { STATUTE_XML } from '../testing/statuteXml';
import { listRuleNames } from '../testing/violatedRules';
import { checkCitedProvisions } from './citedProvisions';
import { checkCopiedText } from './copiedText';
import { parseStatute } from './parseStatute';

const MISSING_CITATION = '§ 99 BBiG';
const COPIED_TEXT =
  'Der Gärtner soll die Rosen im Frühjahr schneiden, sobald der letzte Frost aus dem Boden weicht.';
const statutes = new Map([['BBiG', parseStatute(STATUTE_XML)]]);

function createChaptersWithLesson(overrides) {
  return [createChapter({ lessons: [createLesson(overrides)] })];
}

function createChaptersWithText(text: string) {
  return createChaptersWithLesson({ pages: [createPage({ kind: 'paragraph', text })] });
}

const section = { ...createPage(createTable()), legalRefs: [MISSING_CITATION] };

test.each([
  ['a page', { chapters: createChaptersWithLesson({ pages: [section] }) }],
  ['an advanced part', { chapters: createChaptersWithLesson({ advanced: section }) }],
  ['running text', { chapters: createChaptersWithText('Markiere **§ 99** BBiG.') }],
  [
    'a key figure',
    {
      chapters: [createChapter({ keyFigures: [createKeyFigure({ legalRef: MISSING_CITATION })] })],
    },
  ],
  [
    'an examiner question',
    { examinerQuestions: [createExaminerQuestion({ legalRefs: [MISSING_CITATION] })] },
  ],
])('reports a missing section in %s', (_description, overrides) => {
  expect(listRuleNames(checkCitedProvisions(createContent(overrides), statutes))).toEqual([
    'missing-section',
  ]);
});

test('does not take the noun after a section number for a law', () => {
  const content = createContent({ chapters: createChaptersWithText('Markiere § 20 Probezeit.') });

  expect(checkCitedProvisions(content, statutes)).toEqual([]);
});

test.each([
  [
    'a takeaway',
    { topics: [createTopic({ questions: [createChoiceQuestion({ takeaway: COPIED_TEXT })] })] },
  ],
  ['a lesson', { chapters: createChaptersWithText(COPIED_TEXT) }],
  [
    'a definition',
    { chapters: [createChapter({ glossary: [createTerm({ definition: COPIED_TEXT })] })] },
  ],
  [
    'an examiner question',
    { examinerQuestions: [createExaminerQuestion({ answerPoints: [COPIED_TEXT] })] },
  ],
  ['an example', { exampleConcepts: [createExampleConcept({ safety: COPIED_TEXT })] }],
])('reports statute text in %s', (_description, overrides) => {
  expect(listRuleNames(checkCopiedText(createContent(overrides), statutes))).toEqual([
    'copied-text',
  ]);
});
