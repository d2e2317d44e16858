import { resolveLanguage } from './createI18n';
import { germanTexts } from './de';
import { englishTexts } from './en';
import { getFormatter } from './formatter';

function extractPlaceholders(texts) {
  if (typeof texts === 'string') return (texts.match(/\{\{.*?\}\}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(extractPlaceholders(englishTexts)).toEqual(extractPlaceholders(germanTexts));
});

test.each([
  ['system', 'de', 'de'],
  ['system', 'tr', 'en'],
  ['system', null, 'en'],
  ['en', 'de', 'en'],
  ['de', 'fr', 'de'],
])('setting %s on a %s device gives %s', (setting, deviceLanguage, expected) => {
  expect(resolveLanguage(setting, deviceLanguage)).toBe(expected);
});

test.each([
  ['de', '80,0', '2. Januar 2027'],
  ['en', '80.0', '2 January 2027'],
])('numbers and dates follow the language %s', (language, ...expected) => {
  const { formatScore, formatFullDate } = getFormatter(language);
  expect([formatScore(80), formatFullDate('2027-01-02')]).toEqual(expected);
});
