import { useTranslation } from 'react-i18next';

import { useOperatorMail } from '../../hooks/useOperatorMail';
import { useServices } from '../../hooks/useStores';
import type { NoticeProps } from '../ui/Notice';

/** Returns a function that creates a notice's action: a mail to the operator about `orderId`. */
export function useContactAction(): (orderId: string | null) => NoticeProps['action'] {
  const { t } = useTranslation();
  const { email } = useServices().configuration.operator;
  const openMail = useOperatorMail();
  return (orderId) => ({
    label: t('unlock.contact.action', { email }),
    onPress: () =>
      openMail(t('unlock.contact.subject'), orderId ? `${t('restore.orderId')}: ${orderId}` : ''),
  });
}
