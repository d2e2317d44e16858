import { createInstance, type i18n as I18nInstance } from 'i18next';

import type { Settings } from '../schemas/settings';
import { createTranslator } from './createTranslator';
import { germanTexts } from './de';
import { englishTexts } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof germanTexts };
  }
}

type Language = 'de' | 'en';

export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguage: string | null,
): Language {
  if (setting !== 'system') return setting;
  return deviceLanguage === 'de' ? 'de' : 'en';
}

export type I18n = Pick<I18nInstance, 't' | 'getFixedT' | 'language'>;

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { de: { translation: germanTexts }, en: { translation: englishTexts } },
    // React Native renders text as text; HTML escaping would show entities.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return { t: createTranslator(i18n), getFixedT: i18n.getFixedT, language };
}
