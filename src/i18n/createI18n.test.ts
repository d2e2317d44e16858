import { createI18n, resolveLanguage } from './createI18n';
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

test('a text with options is not cached', () => {
  const { t } = createI18n('en');
  expect([1, 2].map((count) => t('common.points', { count }))).toEqual(['1 point', '2 points']);
});

test('each language caches its own texts', () => {
  const texts = ['de', 'en'].map((language) => createI18n(language).t('common.next'));
  expect(texts).toEqual(['Weiter', 'Next']);
});
