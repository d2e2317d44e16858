import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { Notice } from '../ui/Notice';

const STATUS_TONES = {
  cancelled: 'neutral',
  storeFailed: 'error',
  paymentPending: 'warning',
  verificationPending: 'warning',
  nothingToRestore: 'warning',
  refunded: 'error',
} as const;

/** The outcome of the last purchase or store restore, if it did not unlock the app. */
export function PurchaseStatusNotice(): ReactNode {
  const { t } = useTranslation();
  const status = useStore(useStores().purchase, (state) => state.status);
  if (status === 'idle' || status === 'waitingForStore' || status === 'verifying') return null;
  return (
    <Notice
      tone={STATUS_TONES[status]}
      isAnnounced
      {...t(`unlock.status.${status}`, { returnObjects: true })}
    />
  );
}
