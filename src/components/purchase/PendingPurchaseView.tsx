import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Screen } from '../ui/Screen';
import { BackButton } from '../ui/ScreenHeader';
import { ScrollArea } from '../ui/ScrollArea';
import { PurchaseActions } from './PurchaseActions';
import { PurchaseStatusNotice } from './PurchaseStatusNotice';
import { UnlockHeadline } from './UnlockHeadline';

/** Replaces the offer between the checkout and the backend's confirmation. */
export function PendingPurchaseView(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<BackButton kind="close" />} footer={<PurchaseActions />}>
      <ScrollArea>
        <UnlockHeadline title={t('ownership.pending.title')} message={t('unlock.pendingNote')} />
        <PurchaseStatusNotice />
      </ScrollArea>
    </Screen>
  );
}
