import { toDayNumber } from '../../utils/localDate';
import { calculateStreak } from './streak';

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
