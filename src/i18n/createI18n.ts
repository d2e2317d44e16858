import { memoize } from 'es-toolkit/function/memoize';
import { createInstance, type i18n as I18nInstance } from 'i18next';

import type { Settings } from '../schemas/settings';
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
  const translateKey = i18n.t as (key: string, options?: object) => string;
  // Most texts have no options, and their lookup costs more than rendering them.
  const getStaticText = memoize((key: string) => translateKey(key));
  const t: typeof translateKey = (key, options) =>
    options ? translateKey(key, options) : getStaticText(key);
  return { t: t as I18n['t'], getFixedT: i18n.getFixedT, language };
}
