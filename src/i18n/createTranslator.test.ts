import * as fc from 'fast-check';

import { createI18n } from './createI18n';
import { germanTexts } from './de';

/** Returns each key without its plural suffix, with the names of its placeholders. */
function listKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) => {
    if (typeof value !== 'string') return listKeys(value, `${prefix}${name}.`);
    return {
      key: prefix + name.replace(/_(zero|one|other)$/, ''),
      placeholderNames: [...value.matchAll(/\{\{(\w+)/g)].map((match) => match[1]),
    };
  });
}

describe.each(['de', 'en'])('in %s', (language) => {
  const { t, getFixedT } = createI18n(language);
  const getExpectedText = getFixedT(language);
  const keys = listKeys(germanTexts);

  test('each text without options is that of i18next', () => {
    for (const { key } of keys) expect(t(key)).toBe(getExpectedText(key));
  });

  test.each([0, 1, 2, 1.5, 1000])('each text with the value %d is that of i18next', (value) => {
    for (const { key, placeholderNames } of keys) {
      const options = Object.fromEntries(
        ['count', ...placeholderNames].map((name) => [name, value]),
      );
      expect(t(key, options)).toBe(getExpectedText(key, options));
    }
  });

  test('any value is inserted as i18next inserts it', () => {
    const values = fc.oneof(fc.string(), fc.constantFrom('$&', '{{title}}', null, undefined));
    fc.assert(
      fc.property(values, (title) => {
        expect(t('lesson.link', { title })).toBe(getExpectedText('lesson.link', { title }));
      }),
    );
  });

  test('a group of texts is returned as an object', () => {
    const options = { returnObjects: true };
    expect(t('course.complete', options)).toEqual(getExpectedText('course.complete', options));
  });
});
