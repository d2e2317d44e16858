import { toStudyDate } from './localDate';

test.each([
  ['2027-01-08T23:50', '2027-01-08'],
  ['2027-01-09T00:10', '2027-01-08'],
  ['2027-01-09T03:59', '2027-01-08'],
  ['2027-01-09T04:00', '2027-01-09'],
  ['2027-01-01T01:00', '2026-12-31'],
  // Daylight saving time starts and ends in Germany.
  ['2027-03-28T04:00', '2027-03-28'],
  ['2027-10-31T03:59', '2027-10-30'],
])('the local time %s belongs to the study day %s', (localTime, expected) => {
  expect(toStudyDate(new Date(localTime))).toBe(expected);
});
