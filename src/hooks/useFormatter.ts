import { useTranslation } from 'react-i18next';

import { getFormatter, type Formatter } from '../i18n/formatter';

export function useFormatter(): Formatter {
  return getFormatter(useTranslation().i18n.language);
}
