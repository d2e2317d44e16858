import { createContext, useContext } from 'react';

import type { I18n } from '../i18n/createI18n';

export const I18nContext = createContext<I18n | null>(null);

/**
 * Each language has its own instance, so a context suffices. The hook of react-i18next would add
 * a dozen hooks and a subscription to every component that shows a text.
 */
export function useTranslation(): I18n {
  const i18n = useContext(I18nContext);
  if (!i18n) throw new Error('I18nContext has no provider');
  return i18n;
}
