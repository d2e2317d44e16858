import * as fc from 'fast-check';

import { createQuestion } from '../../../test/packFixture';
import {
  calculateGrade,
  calculateScore,
  getNextGrade,
  isAnswerCorrect,
  isPassingScore,
} from './scoring';

describe('isAnswerCorrect', () => {
  test.each([
    ['MC_SINGLE', ['a'], true],
    ['MC_SINGLE', ['b'], false],
    ['MC_SINGLE', ['a', 'b'], false],
    ['MC_SINGLE', [], false],
    ['MC_MULTI', ['b', 'a'], true],
    ['MC_MULTI', ['a'], false],
    ['MC_MULTI', ['a', 'a'], false],
    ['MC_MULTI', ['a', 'b', 'c'], false],
    ['ORDER', ['a', 'b', 'c', 'd'], true],
    ['ORDER', ['a', 'b', 'd', 'c'], false],
    ['ORDER', ['a', 'b', 'c'], false],
    ['NUMBERS', ['5', '1', '3'], true],
    ['NUMBERS', ['1', '1', '3', '', '5'], true],
    ['NUMBERS', ['1', '3'], false],
    ['NUMBERS', ['1', '2', '3', '5'], false],
    ['CLOZE', ['40', 'Prüfung', 'Kammer'], true],
    ['CLOZE', ['40', 'Kammer', 'Prüfung'], false],
    ['CLOZE', ['40', '', 'Kammer'], false],
  ])('%s with %j is %s', (type, answer, expected) => {
    expect(isAnswerCorrect(createQuestion({ type }), answer)).toBe(expected);
  });

  const clozeQuestion = createQuestion({ type: 'CLOZE', correct: ['Äußere Störung'] });

  test.each([
    ['letter case', 'ÄUẞERE STÖRUNG'],
    ['surrounding spaces', '  Äußere Störung '],
    ['a run of non-breaking and other whitespace', 'Äußere\u00a0\t Störung'],
    ['decomposed umlauts', 'Äußere Störung'.normalize('NFD')],
    ['a keyboard without umlauts', 'Aeussere Stoerung'],
  ])('a gap ignores %s', (_variation, text) => {
    expect(isAnswerCorrect(clozeQuestion, [text])).toBe(true);
  });

  test.each(['Aussere Storung', 'ÄußereStörung', 'Äußere Störungen'])(
    'a gap rejects %s',
    (text) => {
      expect(isAnswerCorrect(clozeQuestion, [text])).toBe(false);
    },
  );

  test('exactly one subset of the options is correct', () => {
    const question = createQuestion({ type: 'MC_MULTI' });
    fc.assert(
      fc.property(fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e']), (answer) => {
        expect(isAnswerCorrect(question, answer)).toBe([...answer].sort().join() === 'a,b');
      }),
    );
  });
});

describe('calculateScore', () => {
  test.each([
    [80, 100, 80],
    [0, 7, 0],
    [7, 7, 100],
    [2, 3, 66.7],
    [1, 16, 6.3],
    [23, 80, 28.8],
    [201, 400, 50.3],
    [0, 0, 0],
  ])('%i of %i points is %d', (earnedPoints, maxPoints, expected) => {
    expect(calculateScore(earnedPoints, maxPoints)).toBe(expected);
  });

  test('is the nearest tenth, and the upper one on a tie', () => {
    fc.assert(
      fc.property(fc.nat(480), fc.integer({ min: 1, max: 480 }), (earnedPoints, missedPoints) => {
        const maxPoints = earnedPoints + missedPoints;
        const tenths = Math.round(calculateScore(earnedPoints, maxPoints) * 10);
        const doubledError = 2 * (tenths * maxPoints - 1000 * earnedPoints);
        expect(doubledError).toBeGreaterThan(-maxPoints);
        expect(doubledError).toBeLessThanOrEqual(maxPoints);
      }),
      { numRuns: 2000 },
    );
  });
});

test.each([
  [100, 1],
  [92, 1],
  [91.9, 2],
  [81, 2],
  [80.9, 3],
  [67, 3],
  [66.9, 4],
  [50, 4],
  [49.9, 5],
  [30, 5],
  [29.9, 6],
  [0, 6],
])('a score of %d is grade %i', (score, expected) => {
  expect(calculateGrade(score)).toBe(expected);
});

test.each([
  [50, true],
  [49.9, false],
])('a score of %d passes: %s', (score, expected) => {
  expect(isPassingScore(score)).toBe(expected);
});

test('the grade follows the rounded score', () => {
  expect(calculateGrade(calculateScore(77, 115))).toBe(3);
});

test.each([
  [80.9, { grade: 2, missingPoints: 0.1 }],
  [0, { grade: 4, missingPoints: 50 }],
  [92, null],
])('the next passing grade above %d is %j', (score, expected) => {
  expect(getNextGrade(score)).toEqual(expected);
});
