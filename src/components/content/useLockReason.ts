import { useStore } from 'zustand';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../ui/Icon';

interface LockReason {
  icon: IconName;
  message: string;
  /** Absent if the content has left the full version. */
  action?: { label: string; onPress(): void };
}

/** Whether a refund has locked the app, and its notice on Home is not dismissed yet. */
export function useIsRevoked(): boolean {
  return useStore(useStores().entitlements, ({ revokedOrderId }) => revokedOrderId !== null);
}

/** Says why content is not in the installed pack, and how to get it. */
export function useLockReason(onLeave?: () => void): LockReason {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useContentAccess();
  const isRevoked = useIsRevoked();
  if (access === 'complete') {
    return { icon: 'document-outline', message: t('common.unavailable.message') };
  }
  return {
    icon: access === 'locked' ? 'lock-closed-outline' : 'cloud-download-outline',
    message: t(`lockedContent.${isRevoked ? 'revoked' : access}`),
    action: {
      label: t(`missingContent.${access}.action`),
      onPress() {
        onLeave?.();
        navigation.navigate('Unlock');
      },
    },
  };
}
