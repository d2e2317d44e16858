import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOpenTab } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import type { Entitlement } from '../../schemas/purchase';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { BackButton } from '../ui/ScreenHeader';
import { ScrollArea } from '../ui/ScrollArea';
import { DownloadStatus } from './DownloadStatus';
import { RestoreDetails } from './RestoreDetails';
import { UnlockHeadline } from './UnlockHeadline';

export function UnlockedView({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { content, entitlements, purchase } = useStores();
  const { catalog, download } = useStore(content);
  const isOffline = useStore(purchase, ({ offer }) => offer.status === 'offline');
  const isInstalled = catalog.tier === 'FULL';

  const footer = isInstalled ? (
    <Button label={t('unlock.startLearning')} onPress={() => openTab('Home')} />
  ) : (
    <Button
      icon="cloud-download-outline"
      label={t(download.status === 'failed' ? 'common.retry' : 'download.start')}
      isBusy={download.status === 'running'}
      onPress={entitlements.downloadFullPack}
    />
  );

  return (
    <Screen header={<BackButton kind="close" />} footer={footer}>
      <ScrollArea>
        <UnlockHeadline {...t('unlock.unlocked', { returnObjects: true })} />
        {isInstalled ? (
          <Notice
            tone="success"
            isAnnounced
            title={t('download.installed', { fullCount: catalog.questions.length })}
            message={t('download.installedNote')}
          />
        ) : (
          <DownloadStatus download={download} />
        )}
        {isInstalled && isOffline && (
          <Notice
            icon="cloud-offline-outline"
            title={t('unlock.offline.title')}
            message={t('unlock.offlineWhenUnlocked')}
          />
        )}
        <RestoreDetails entitlement={entitlement} />
      </ScrollArea>
    </Screen>
  );
}
