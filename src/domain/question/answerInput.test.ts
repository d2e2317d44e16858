import { createQuestion } from '../../../test/packFixture';
import { getAnswerStatus, setAnswerPart, toggleDigit } from './answerInput';

test.each([
  ['NUMBERS', [], 'empty'],
  ['NUMBERS', ['', ''], 'empty'],
  ['NUMBERS', ['1'], 'incomplete'],
  ['NUMBERS', ['1', '1', '2'], 'incomplete'],
  ['NUMBERS', ['1', '2', '4'], 'complete'],
  ['CLOZE', [' ', ''], 'empty'],
  ['CLOZE', ['', 'x'], 'incomplete'],
  ['ORDER', undefined, 'empty'],
  ['ORDER', ['b', 'a', 'c', 'd'], 'complete'],
])('a %s answer %j is %s', (type, answer, expected) => {
  expect(getAnswerStatus(createQuestion({ type }), answer)).toBe(expected);
});

test('setting a later gap pads the earlier ones', () => {
  expect(setAnswerPart([], 2, 'x')).toEqual(['', '', 'x']);
});

test.each([
  [['1'], ['1', '3']],
  [
    ['', '1'],
    ['3', '1'],
  ],
  [['3', '1', '3'], ['1']],
])('toggling digit 3 turns %j into %j', (answer, expected) => {
  expect(toggleDigit(answer, '3')).toEqual(expected);
});
