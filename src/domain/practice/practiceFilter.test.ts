import * as fc from 'fast-check';

import { createFreePack } from '../../../test/packFixture';
import { PRACTICE_LEVELS, PRACTICE_MODES } from '../../schemas/practiceFilter';
import { FIELDS } from '../../schemas/question';
import {
  countSetQuestions,
  createNewQuestionsFilter,
  matchQuestionsByMode,
} from './practiceFilter';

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
    getIds(
      matchQuestionsByMode(questions, { fields: ['HF4'], level: 'both' }, results, [
        'HF1-0',
        'HF4-3',
      ])[mode],
    ),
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

test.each([
  ['NORMAL', ['NORMAL']],
  ['HARD', ['HARD']],
  ['both', ['NORMAL', 'HARD']],
])('level %s matches the difficulties %j', (level, expected) => {
  const { all } = matchQuestionsByMode(questions, { fields: FIELDS, level }, {}, []);
  expect(new Set(all.map((question) => question.difficulty))).toEqual(new Set(expected));
});

test('the filter for new questions keeps fields that have some', () => {
  const filter = { fields: ['HF4'], level: 'both', mode: 'wrong' };
  expect(createNewQuestionsFilter(filter, questions, {})).toEqual({
    ...filter,
    mode: 'unanswered',
  });
});

test('the filter for new questions always has a match', () => {
  const filters = fc.record({
    fields: fc.subarray([...FIELDS]),
    level: fc.constantFrom(...PRACTICE_LEVELS),
    mode: fc.constantFrom(...PRACTICE_MODES),
  });
  fc.assert(
    fc.property(filters, fc.nat(questions.length), (previousFilter, answeredCount) => {
      const states = Object.fromEntries(
        questions.slice(0, answeredCount).map(({ id }) => [id, {}]),
      );
      const filter = createNewQuestionsFilter(previousFilter, questions, states);
      expect(matchQuestionsByMode(questions, filter, states, [])[filter.mode]).not.toEqual([]);
    }),
  );
});
