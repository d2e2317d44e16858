import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { insertBreakPoints } from '../../utils/breakPoints';
import { Notice } from '../ui/Notice';

/** Says why the app has locked again, until the user dismisses it. */
export function RevocationNotice(): ReactNode {
  const { t } = useTranslation();
  const { email } = useServices().configuration.operator;
  const { entitlements } = useStores();
  const orderId = useStore(entitlements, (state) => state.revokedOrderId);
  if (orderId === null) return null;
  return (
    <Notice
      tone="warning"
      isAnnounced
      title={t('unlock.revoked.title')}
      message={t('unlock.revoked.message', { orderId, email: insertBreakPoints(email) })}
      action={{ label: t('common.acknowledge'), onPress: entitlements.dismissRevocation }}
    />
  );
}
