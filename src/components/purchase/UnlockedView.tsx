import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getPackStatus, type PackStatus } from '../../domain/purchase/packStatus';
import { isUpdateBlocked } from '../../domain/purchase/packUpdates';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useProgress, useServices, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Entitlement } from '../../schemas/purchase';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { BackButton } from '../ui/ScreenHeader';
import { ScrollArea } from '../ui/ScrollArea';
import { PackStatusNotice } from './PackStatusNotice';
import { RestoreDetails } from './RestoreDetails';
import { UnlockHeadline } from './UnlockHeadline';

const DOWNLOAD_LABELS = {
  downloadNeeded: 'download.start',
  updateNeeded: 'download.startUpdate',
  running: 'download.busy',
  failed: 'common.retry',
} as const;

function PackButton({ status }: Pick<PackStatus, 'status'>): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { packUpdates } = useStores();
  if (status === 'complete' || status === 'noNewerPack') {
    return <Button label={t('unlock.startLearning')} onPress={() => openTab('Home')} />;
  }
  if (status === 'updateBlocked') {
    return (
      <Button label={t('download.openSimulation')} onPress={() => openTab('SimulationSetup')} />
    );
  }
  return (
    <Button
      icon="cloud-download-outline"
      label={t(DOWNLOAD_LABELS[status])}
      isBusy={status === 'running'}
      onPress={packUpdates.downloadFullPack}
    />
  );
}

export function UnlockedView({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { content, offer } = useStores();
  const { catalog, download } = useStore(content);
  const isBlocked = useProgress((state) =>
    isUpdateBlocked(state.openSimulation, catalog, clock.getDate()),
  );
  const packStatus = getPackStatus(useContentAccess(), download, isBlocked);
  const isOffline = useStore(
    offer,
    (state) => state.status === 'failed' && state.reason === 'network',
  );

  return (
    <Screen header={<BackButton kind="close" />} footer={<PackButton status={packStatus.status} />}>
      <ScrollArea>
        <UnlockHeadline {...t('unlock.unlocked', { returnObjects: true })} />
        <PackStatusNotice packStatus={packStatus} orderId={entitlement.orderId} />
        {packStatus.status === 'complete' && isOffline && (
          <Notice
            icon="cloud-offline-outline"
            title={t('unlock.offerFailures.network.title')}
            message={t('unlock.offlineWhenUnlocked')}
          />
        )}
        <RestoreDetails entitlement={entitlement} />
      </ScrollArea>
    </Screen>
  );
}
