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
  test('ignores letter case and surrounding whitespace only', () => {
    expect(normalizeOrderId('\u00a0gpa.1234-5678 ')).toBe('GPA.1234-5678');
  });
});
