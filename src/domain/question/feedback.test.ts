import { createQuestion } from '../../../test/packFixture';
import { countSurplusChoices, findFirstMistakeIndex, findRepeatedDigit } from './feedback';

test.each([
  ['MC_MULTI', ['a', 'b'], -1],
  ['MC_MULTI', ['a', 'd'], 1],
  ['NUMBERS', ['5', '2', '1'], 1],
  ['ORDER', ['a', 'b', 'd', 'c'], 2],
  ['CLOZE', ['40', 'Prüfung', 'Schule'], 2],
  ['CLOZE', ['vierzig', 'Prüfung', 'Kammer'], -1],
])('the first mistake of the %s answer %j has index %d', (type, answer, expected) => {
  expect(findFirstMistakeIndex(createQuestion({ type }), answer)).toBe(expected);
});

test.each([
  [['a', 'b', 'c'], 1],
  [['a', 'c', 'd'], 0],
  [['c', 'd', 'e'], 0],
])('%j has %d surplus choices when a and b are correct', (answer, expected) => {
  expect(countSurplusChoices(createQuestion({ type: 'MC_MULTI' }), answer)).toBe(expected);
});

test.each([
  [['2', '2', '4'], '2'],
  [['', '', '4'], undefined],
])('the repeated digit of %j is %s', (answer, expected) => {
  expect(findRepeatedDigit(answer)).toBe(expected);
});
