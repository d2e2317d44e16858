import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { BackButton } from '../ui/ScreenHeader';
import { ScrollArea } from '../ui/ScrollArea';
import { FeatureList } from './FeatureList';
import { PurchaseActions } from './PurchaseActions';
import { PurchaseStatusNotice } from './PurchaseStatusNotice';
import { UnlockHeadline } from './UnlockHeadline';

export function OfferView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { offer, status } = useStore(useStores().purchase);
  const footer = (
    <>
      <PurchaseActions />
      <Button
        variant="plain"
        label={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
  return (
    <Screen header={<BackButton kind="close" />} footer={footer}>
      {/* The key scrolls back to the top, where the notice of a new status appears. */}
      <ScrollArea key={status}>
        <PurchaseStatusNotice />
        {offer.status === 'offline' && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            isAnnounced
            {...t('unlock.offline', { returnObjects: true })}
          />
        )}
        {offer.status === 'unavailable' && (
          <Notice
            tone="warning"
            isAnnounced
            {...t('unlock.unavailable', { returnObjects: true })}
          />
        )}
        <UnlockHeadline {...t('unlock.offer', { returnObjects: true })} />
        <FeatureList />
      </ScrollArea>
    </Screen>
  );
}
