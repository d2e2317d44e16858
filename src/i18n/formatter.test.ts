import * as fc from 'fast-check';

import { getFormatter } from './formatter';

test.each([
  ['de', '80,0'],
  ['en', '80.0'],
])('a score in language %s is %s', (language, expected) => {
  expect(getFormatter(language).formatScore(80)).toBe(expected);
});

test.each([
  ['de', '2. Januar 2027'],
  ['en', '2 January 2027'],
])('a date in language %s is %s', (language, expected) => {
  expect(getFormatter(language).formatFullDate('2027-01-02')).toBe(expected);
});

test.each([
  [7 / 9, '77%'],
  [0.497, '49%'],
  [0.29, '29%'],
  [0.999, '99%'],
  [null, '–'],
])('the ratio %s is shown as %s', (ratio, expected) => {
  expect(getFormatter('en').formatPercent(ratio)).toBe(expected);
});

test('a percentage equals the integer division of its counts', () => {
  fc.assert(
    fc.property(fc.nat(200), fc.integer({ min: 1, max: 200 }), (correctCount, wrongCount) => {
      const totalCount = correctCount + wrongCount;
      const expected = `${BigInt(100 * correctCount) / BigInt(totalCount)}%`;
      expect(getFormatter('en').formatPercent(correctCount / totalCount)).toBe(expected);
    }),
    { numRuns: 1000 },
  );
});

test('a score is rounded half up', () => {
  expect(getFormatter('en').formatScore(56.25)).toBe('56.3');
});
