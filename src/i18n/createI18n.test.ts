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

test('no text names another platform, which App Review guideline 2.3.10 forbids', () => {
  expect(JSON.stringify([germanTexts, englishTexts]).match(/Android|Google/g)).toBeNull();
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
