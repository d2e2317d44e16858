import { resolveLanguage } from './createI18n';
import { germanTexts } from './de';
import { englishTexts } from './en';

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
