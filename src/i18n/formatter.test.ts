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
