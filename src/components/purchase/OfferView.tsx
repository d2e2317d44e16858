import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { BackButton } from '../ui/ScreenHeader';
import { ScrollArea } from '../ui/ScrollArea';
import { FeatureList } from './FeatureList';
import { OfferDisclosure } from './OfferDisclosure';
import { PurchaseActions } from './PurchaseActions';
import { PurchaseStatusNotice } from './PurchaseStatusNotice';
import { UnlockHeadline } from './UnlockHeadline';

export function OfferView(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const offer = useStore(stores.offer);
  const status = useStore(stores.purchase, (state) => state.status);
  return (
    <Screen header={<BackButton kind="close" />} footer={<PurchaseActions />}>
      {/* The key scrolls back to the top, where the notice of a new status appears. */}
      <ScrollArea key={status}>
        <PurchaseStatusNotice />
        {offer.status === 'failed' && status === 'idle' && (
          <Notice
            tone="warning"
            icon={offer.reason === 'network' ? 'cloud-offline-outline' : undefined}
            isAnnounced
            {...t(`unlock.offerFailures.${offer.reason}`, { returnObjects: true })}
          />
        )}
        <UnlockHeadline {...t('unlock.offer', { returnObjects: true })} />
        <FeatureList />
        <OfferDisclosure />
      </ScrollArea>
    </Screen>
  );
}
