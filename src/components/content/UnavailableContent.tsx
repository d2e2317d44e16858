import type { ReactNode } from 'react';

import { useOpenTab } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { BackButton } from '../ui/ScreenHeader';
import { ScrollArea } from '../ui/ScrollArea';
import { useIsRevoked } from './useLockReason';

/** Replaces a screen whose content a pack change removed while it was open. */
export function UnavailableContent(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isRevoked = useIsRevoked();
  return (
    <Screen header={<BackButton />}>
      <ScrollArea>
        <EmptyState
          icon="document-outline"
          title={t('common.unavailable.title')}
          message={t(isRevoked ? 'lockedContent.revoked' : 'common.unavailable.message')}
          action={{ label: t('common.home'), onPress: () => openTab('Home') }}
        />
      </ScrollArea>
    </Screen>
  );
}
