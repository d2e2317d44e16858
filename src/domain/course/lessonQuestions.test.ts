import { createPack, createQuestion } from '../../../test/packFixture';
import { createCatalog } from '../content/catalog';
import {
  countClosingQuestions,
  findLessonToOffer,
  selectClosingQuestions,
} from './lessonQuestions';

const LESSON_ID = 'primer-lesson-0';

function createLevelQuestion(points, index) {
  const difficulty = points <= 2 ? 'NORMAL' : 'HARD';
  return createQuestion({ id: `question-${index}`, points, difficulty, lessonIds: [LESSON_ID] });
}

function selectFrom(questions) {
  return selectClosingQuestions(createCatalog(createPack(questions)), LESSON_ID);
}

test.each([
  [
    [2, 2, 1, 2, 3, 2, 1],
    [1, 1, 2],
  ],
  [
    [3, 2, 1, 2, 4, 2],
    [1, 2, 2],
  ],
  [
    [4, 3, 3, 3, 1],
    [1, 3, 3],
  ],
])('of the levels %j, a lesson ends with %j', (levels, expected) => {
  expect(selectFrom(levels.map(createLevelQuestion)).map(({ points }) => points)).toEqual(expected);
});

test.each([[[]], [[1, 2]], [[1, 2, 3, 4]]])(
  'with the levels %j, the count equals the length of the selection',
  (levels) => {
    const questions = levels.map(createLevelQuestion);
    const catalog = createCatalog(createPack(questions));
    expect(countClosingQuestions(catalog, LESSON_ID)).toBe(selectFrom(questions).length);
  },
);

test('a question that needs a later lesson is left out', () => {
  const questions = [2, 2, 2].map(createLevelQuestion);
  const laterQuestion = createQuestion({
    id: 'later',
    points: 1,
    lessonIds: [LESSON_ID, 'primer-lesson-1'],
  });
  expect(selectFrom([laterQuestion, ...questions])).toEqual(questions);
});

test.each([
  [{ timesSeen: 2, timesCorrect: 0, lastCorrect: false }, undefined],
  [{ timesSeen: 3, timesCorrect: 0, lastCorrect: false }, LESSON_ID],
  [{ timesSeen: 4, timesCorrect: 1, lastCorrect: true }, undefined],
])('after %j the offered lesson is %s', (state, expected) => {
  const question = createQuestion({ lessonIds: [LESSON_ID] });
  expect(findLessonToOffer(createCatalog(createPack([question])), question, state)?.id).toBe(
    expected,
  );
});

test('a locked lesson is not offered', () => {
  const question = createQuestion({ lessonIds: ['HF1-topic-0-lesson-0'] });
  const state = { timesSeen: 3, timesCorrect: 0, lastCorrect: false };
  expect(findLessonToOffer(createCatalog(createPack([question])), question, state)).toBeUndefined();
});
