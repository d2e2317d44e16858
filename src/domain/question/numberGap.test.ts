import * as fc from 'fast-check';

import { createQuestion } from '../../../test/packFixture';
import { hasInvalidNumber } from './numberGap';
import { isGapCorrect } from './scoring';

function createNumberGap(key, unit = '€') {
  return createQuestion({
    type: 'CLOZE',
    stem: `Prompt\nEs sind {{value}} ${unit}.`,
    gaps: [{ id: 'value', choices: null }],
    correct: [String(key)],
  });
}

const isAccepted = (input, key, unit) => isGapCorrect(createNumberGap(key, unit), [input], 0);

const anyValue = fc.oneof(fc.nat(20), fc.nat(9_999_999));
const anyNotation = fc.constantFrom(
  (value) => ` 0${value} `,
  (value) => value.toLocaleString('de'),
  (value) => value.toLocaleString('de').replaceAll('.', '\u202f'),
  (value) => value.toLocaleString('de', { style: 'currency', currency: 'EUR' }),
  (value) => `${value},- Euro`,
);

test.each([
  ['4.200', 4200, '€'],
  ['1.056', 1056, '€'],
  ['930,00', 930, '€'],
  ['04', 4, 'Monate'],
  ['4 monate', 4, 'Monate'],
  ['6:00', 6, 'Uhr'],
  ['6.00 Uhr', 6, 'Uhr'],
  ['16.', 16, 'März'],
  ['50%', 50, 'Prozent'],
  ['7,50', '7,5', 'Stunden'],
  ['drei', 3, 'Versuche'],
  ['einen', 1, 'Monat'],
  ['Zwölf', 12, 'Monate'],
  ['sechsunddreißig', 36, 'Monate'],
  ['hundertfünfzig', 150, 'Minuten'],
  ['viertausendzweihundert', 4200, '€'],
])('"%s" matches %s %s', (input, key, unit) => {
  expect(isAccepted(input, key, unit)).toBe(true);
});

test.each([
  ['4,200', 4200, '€'],
  ['42.00', 4200, '€'],
  ['6.000', 6, 'Monate'],
  ['930,01', 930, '€'],
  ['6:30', 6, 'Uhr'],
  ['6:00', 600, '€'],
  ['-4', 4, 'Monate'],
  ['4 Wochen', 4, 'Monate'],
  ['4-6', 4, 'Monate'],
  ['1 2', 12, 'Monate'],
  ['dreizehn', 3, 'Monate'],
])('"%s" does not match %s %s', (input, key, unit) => {
  expect(isAccepted(input, key, unit)).toBe(false);
});

test('every notation of the key matches', () => {
  fc.assert(fc.property(anyValue, anyNotation, (key, format) => isAccepted(format(key), key)));
});

test('no notation of a different value matches', () => {
  fc.assert(
    fc.property(anyValue, anyValue, anyNotation, (key, value, format) => {
      fc.pre(value !== key);
      return !isAccepted(format(value), key);
    }),
  );
});

test('the key with added cents does not match', () => {
  fc.assert(
    fc.property(
      anyValue,
      fc.integer({ min: 1, max: 99 }),
      (key, cents) => !isAccepted(`${key},${cents}`, key),
    ),
  );
});

test.each([
  ['viele', true],
  ['4 Wochen', true],
  ['1.2.3', true],
  ['5', false],
  [' ', false],
])('"%s" in a gap for months needs a hint: %s', (input, expected) => {
  expect(hasInvalidNumber(createNumberGap(4, 'Monate'), [input], 0)).toBe(expected);
});
