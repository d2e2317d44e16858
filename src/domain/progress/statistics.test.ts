import { createQuestion } from '../../../test/packFixture';
import { toDayNumber } from '../../utils/localDate';
import { calculateStreak, findSessionWeakTopics, calculateAnswerStatistics } from './statistics';

const createTopicQuestions = (topic, count) =>
  Array.from({ length: count }, (_, index) => createQuestion({ id: `${topic}${index}`, topic }));

test('the correct ratio counts the last attempt of each answered question', () => {
  const results = { a0: { lastCorrect: true }, a1: { lastCorrect: false } };
  expect(calculateAnswerStatistics(createTopicQuestions('a', 5), results)).toEqual({
    totalCount: 5,
    answeredCount: 2,
    correctRatio: 0.5,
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
    { topicId: 'b', correctRatio: 0.25 },
    { topicId: 'a', correctRatio: 0.5 },
  ]);
});

test.each([
  [2, 0],
  [3, 1],
])('%i wrong answers in a topic give %i weak topics', (answerCount, expected) => {
  expect(findSessionWeakTopics(createTopicQuestions('a', answerCount), [])).toHaveLength(expected);
});

test.each([
  [[], 0],
  [['2027-03-29'], 1],
  [['2027-03-27', '2027-03-28', '2027-03-29'], 3],
  [['2027-03-27', '2027-03-28'], 2],
  [['2027-03-26', '2027-03-27'], 0],
  [['2027-03-26', '2027-03-28', '2027-03-29', '2028-01-01'], 2],
])('the streak of %j on 29 March is %i', (dates, expected) => {
  expect(calculateStreak(dates.map(toDayNumber), '2027-03-29')).toBe(expected);
});
