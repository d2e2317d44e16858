import { joinLeadingHyphens } from './breakPoints';

test.each([
  ['after a space', 'Berufsaufgabe oder -wechsel', 'Berufsaufgabe oder \u2011wechsel'],
  ['after a slash', 'Ausbilder/-in', 'Ausbilder/\u2011in'],
  ['after a bracket', 'Ausbilder(-in)', 'Ausbilder(\u2011in)'],
  ['before a highlighted word', 'Berufsaufgabe oder -', 'Berufsaufgabe oder \u2011'],
])('a leading hyphen %s becomes non-breaking', (_description, text, expectedText) => {
  expect(joinLeadingHyphens(text)).toBe(expectedText);
});

test.each(['Vier-Stufen-Methode', 'Aus- und Weiterbildung', 'K.-o.-Kriterium', '9 - 12 Uhr'])(
  'the hyphens of "%s" stay unchanged',
  (text) => {
    expect(joinLeadingHyphens(text)).toBe(text);
  },
);
