import { useOperatorMail } from '../../hooks/useOperatorMail';
import { useTranslation } from '../../hooks/useTranslation';
import type { NoticeProps } from '../ui/Notice';

/** Returns a function that creates a notice's action: a mail to the operator about `orderId`. */
export function useContactAction(): (orderId: string | null) => NoticeProps['action'] {
  const { t } = useTranslation();
  const openMail = useOperatorMail();
  return (orderId) => ({
    label: t('unlock.contact.action'),
    onPress: () =>
      openMail(t('unlock.contact.subject'), orderId ? `${t('restore.orderId')}: ${orderId}` : ''),
  });
}
