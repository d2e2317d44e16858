import { getFormatter, type Formatter } from '../i18n/formatter';
import { useTranslation } from './useTranslation';

export function useFormatter(): Formatter {
  return getFormatter(useTranslation().language);
}
