import { normalizeOrderId, normalizeRestoreCode } from './restoreCode';

describe('normalizeRestoreCode', () => {
  test.each([
    ['letter case', 'ab01cd11'],
    ['surrounding whitespace', ' AB01CD11\n'],
    ['spaces', 'AB 01\u00a0CD\u202f1\u200b1'],
    ['dashes', 'A-B\u20110\u20131\u2014CD\u221211'],
    ['look-alike letters', 'ABoICDlL'],
    ['full-width characters', '\uff21\uff2201\uff0dCD11'],
  ])('ignores %s', (_description, input) => {
    expect(normalizeRestoreCode(input)).toBe('AB01CD11');
  });
});

describe('normalizeOrderId', () => {
  test.each([
    ['letter case', 'gpa.1234-5678'],
    ['surrounding whitespace', '\u00a0GPA.1234-5678 '],
    ['spaces', 'GPA. 1234 5678'],
    ['missing punctuation', 'GPA12345678'],
    ['en dashes', 'GPA.1234\u20135678'],
  ])('ignores %s', (_description, input) => {
    expect(normalizeOrderId(input)).toBe(normalizeOrderId('GPA.1234-5678'));
  });

  test('keeps different numbers apart', () => {
    expect(normalizeOrderId('GPA.1234-5679')).not.toBe(normalizeOrderId('GPA.1234-5678'));
  });
});
