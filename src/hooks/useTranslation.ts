import type { i18n as I18n } from 'i18next';
import { createContext, useContext } from 'react';

export const I18nContext = createContext<I18n | null>(null);

/**
 * Each language has its own instance, so a context suffices. The hook of react-i18next would add
 * a dozen hooks and a subscription to every component that shows a text.
 */
export function useTranslation(): Pick<I18n, 't' | 'getFixedT' | 'language'> {
  const i18n = useContext(I18nContext);
  if (!i18n) throw new Error('I18nContext has no provider');
  return i18n;
}
