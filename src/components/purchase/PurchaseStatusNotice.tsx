import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';
import { useContactAction } from './useContactAction';

const STATUS_TONES = {
  approvalPending: 'warning',
  paymentPending: 'warning',
  cancelled: 'neutral',
  nothingToRestore: 'warning',
  refunded: 'error',
  marketplaceFailed: 'error',
} as const;

/** The state of a purchase or a marketplace restore that has not unlocked the app. */
export function PurchaseStatusNotice(): ReactNode {
  const { t } = useTranslation();
  const state = useStore(useStores().purchase);
  const createContactAction = useContactAction();
  // Unlock stays mounted below Restore, and must not announce the same notice.
  const isFocused = useIsFocused();

  switch (state.status) {
    case 'idle':
    case 'waitingForMarketplace':
    case 'verifying':
      return null;
    case 'verificationPending':
      return (
        <Notice
          tone={state.reason === 'refused' ? 'error' : 'warning'}
          isAnnounced={isFocused}
          title={t(
            `unlock.verificationPending.${state.reason === 'refused' ? 'refusedTitle' : 'title'}`,
          )}
          message={t(`unlock.verificationPending.reasons.${state.reason}`)}
          action={state.reason === 'refused' ? createContactAction(state.orderId) : undefined}
        />
      );
    case 'billingUnavailable':
      return (
        <Notice
          tone="warning"
          isAnnounced={isFocused}
          {...t('unlock.offerFailures.billingUnavailable', { returnObjects: true })}
        />
      );
    default:
      return (
        <Notice
          tone={STATUS_TONES[state.status]}
          isAnnounced={isFocused}
          {...t(`unlock.status.${state.status}`, { returnObjects: true })}
          action={state.status === 'refunded' ? createContactAction(null) : undefined}
        />
      );
  }
}
