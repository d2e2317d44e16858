import { createTestAttempt } from '../../../test/answers';
import { createFreePack, createFullPack, createQuestion } from '../../../test/packFixture';
import { addDays } from '../../../test/planInput';
import { createCatalog } from '../content/catalog';
import { applyAttempts, EMPTY_SUMMARY } from './progressSummary';
import {
  assessReadiness,
  calculateAnswerStatistics,
  findSessionWeakTopics,
  findWeakTopics,
} from './statistics';

const summarizeAttempts = (attempts) =>
  applyAttempts(EMPTY_SUMMARY, attempts.map(createTestAttempt));
const createTopicQuestions = (topic, count) =>
  Array.from({ length: count }, (_, index) => createQuestion({ id: `${topic}${index}`, topic }));

test('the correct ratio is correct attempts over all attempts', () => {
  const { questionStates } = summarizeAttempts([
    { questionId: 'a0', correct: false },
    { questionId: 'a0', correct: true },
    { questionId: 'a1', correct: true },
    { questionId: 'a1', correct: true },
  ]);
  expect(calculateAnswerStatistics(createTopicQuestions('a', 5), questionStates)).toEqual({
    totalCount: 5,
    answeredCount: 2,
    correctRatio: 0.75,
  });
});

test('a removed question leaves the counts', () => {
  expect(
    calculateAnswerStatistics(createTopicQuestions('a', 2), { removed: { lastCorrect: true } }),
  ).toEqual({
    totalCount: 2,
    answeredCount: 0,
    correctRatio: null,
  });
});

test('weak topics are those below 70 %, weakest first', () => {
  const answered = ['a', 'b', 'c'].flatMap((topic) => createTopicQuestions(topic, 4));
  expect(findSessionWeakTopics(answered, ['a0', 'a1', 'b0', 'c0', 'c1', 'c2'])).toEqual([
    { topicId: 'b', mastery: 0.25, correctRatio: 0.25 },
    { topicId: 'a', mastery: 0.5, correctRatio: 0.5 },
  ]);
});

test.each([
  [2, 0],
  [3, 1],
])('%i wrong answers in a topic give %i weak topics', (answerCount, expected) => {
  expect(findSessionWeakTopics(createTopicQuestions('a', answerCount), [])).toHaveLength(expected);
});

describe('a topic whose first attempts were wrong', () => {
  const questions = createTopicQuestions('a', 3);
  const answerAll = (correct, dayOffset) =>
    questions.map(({ id }) => ({
      questionId: id,
      correct,
      localDate: addDays('2027-01-08', dayOffset),
    }));

  function findWeakTopicsAfter(correctDayOffsets) {
    const repeats = correctDayOffsets.flatMap((dayOffset) => answerAll(true, dayOffset));
    const { questionStates } = summarizeAttempts([...answerAll(false, 0), ...repeats]);
    return findWeakTopics(questions, questionStates);
  }

  test('stays weak after correct repeats on the same day', () => {
    expect(findWeakTopicsAfter([0, 0, 0, 0, 0])).toMatchObject([{ topicId: 'a', mastery: 0 }]);
  });

  test('stays weak after one correct review', () => {
    expect(findWeakTopicsAfter([1])).toHaveLength(1);
  });

  test('is no longer weak after five correct reviews', () => {
    expect(findWeakTopicsAfter([1, 2, 3, 4, 5])).toEqual([]);
  });
});

describe('readiness on the free pack', () => {
  const history = [{ kind: 'STANDARD', score: 90 }];
  const catalog = createCatalog({ ...createFreePack(), withdrawnQuestionIds: ['formerly-free'] });
  const fullCatalog = createCatalog(createFullPack());
  const answerCorrectly = (questions) =>
    summarizeAttempts(questions.map(({ id }) => ({ questionId: id })));

  test('has the percentage that the full pack gives the same progress', () => {
    const summary = answerCorrectly([...catalog.questions, ...fullCatalog.questions.slice(0, 90)]);
    expect(assessReadiness(catalog, summary, history).percentage).toBe(
      assessReadiness(fullCatalog, summary, history).percentage,
    );
  });

  test('is not ready although the progress meets every goal', () => {
    const summary = answerCorrectly(fullCatalog.questions);
    expect(assessReadiness(catalog, summary, history).level).toBe('almost');
  });

  test('does not take a formerly free question for progress from the full version', () => {
    const summary = answerCorrectly([{ id: 'formerly-free' }]);
    expect(assessReadiness(catalog, summary, []).isFullPackMissing).toBe(false);
  });
});
