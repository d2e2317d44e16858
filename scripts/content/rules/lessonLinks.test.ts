import { createChapter, createKeyFigure, createTerm } from '../testing/courseFactories';
import { createBlueprint, createChoiceQuestion, createTopic } from '../testing/factories';
import {
  listChapterViolations,
  listPackViolations,
  listQuestionViolations,
  listViolations,
} from '../testing/violatedRules';

test.each([
  ['question-lesson-count', []],
  ['duplicate-lesson-link', ['probation-duration', 'probation-duration']],
  ['unknown-lesson', ['probation-missing']],
  ['unknown-lesson', ['gardening-roses']],
])('reports %s for the lessons %j', (rule, lessons) => {
  expect(listQuestionViolations(createChoiceQuestion({ lessons }))).toEqual([rule]);
});

test.each([
  ['glossary', createTerm({ lesson: 'probation-missing' })],
  ['keyFigures', createKeyFigure({ lesson: 'probation-missing' })],
])('rejects an unknown lesson in %s', (key, item) => {
  expect(listChapterViolations({ [key]: [item] })).toEqual(['unknown-lesson']);
});

describe('a link into a chapter that is not loaded', () => {
  const questions = [createChoiceQuestion({ free: true, lessons: ['practical-exam-procedure'] })];
  const content = { topics: [createTopic({ questions })], chapters: [createChapter()] };

  test('passes the topic rules', () => {
    expect(listViolations(content)).toEqual([]);
  });

  test('fails the pack rules', () => {
    expect(listPackViolations(content)).toContain('unknown-lesson');
  });
});

test('every lesson outside the practical exam needs questions', () => {
  const blueprint = createBlueprint({ minQuestionsPerLesson: 1 });

  expect(listPackViolations({ blueprint })).toEqual(['lesson-question-quota']);
});
