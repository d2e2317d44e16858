import { createFreePack } from '../../../test/packFixture';
import { countSetQuestions, matchQuestionsByMode } from './practice';

const { questions } = createFreePack();
const getIds = (list) => list.map((question) => question.id);

test.each([
  ['all', ['HF4-0', 'HF4-1', 'HF4-2', 'HF4-3']],
  ['unanswered', ['HF4-2', 'HF4-3']],
  ['wrong', ['HF4-1']],
  ['bookmarked', ['HF4-3']],
])('mode %s matches %j', (mode, expected) => {
  const results = {
    'HF4-0': { lastCorrect: true },
    'HF4-1': { lastCorrect: false },
    'HF1-0': { lastCorrect: false },
  };
  expect(
    getIds(matchQuestionsByMode(questions, ['HF4'], results, ['HF1-0', 'HF4-3'])[mode]),
  ).toEqual(expected);
});

test.each([
  [null, 50, 50],
  [null, 51, 20],
  [10, 30, 10],
  [50, 30, 30],
  ['all', 1000, 1000],
])('size %s with %i matches gives %i questions', (size, matchCount, expected) => {
  expect(countSetQuestions(size, matchCount)).toBe(expected);
});
