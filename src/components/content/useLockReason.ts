import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../ui/Icon';

interface LockReason {
  icon: IconName;
  message: string;
  /** Absent if the content has left the full version. */
  action?: { label: string; onPress(): void };
}

/** Says why content is not in the installed pack, and how to get it. */
export function useLockReason(onLeave?: () => void): LockReason {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useContentAccess();
  if (access === 'complete') {
    return { icon: 'document-outline', message: t('common.unavailable.message') };
  }
  return {
    icon: access === 'locked' ? 'lock-closed-outline' : 'cloud-download-outline',
    message: t(`lockedContent.${access}`),
    action: {
      label: t(`missingContent.${access}.action`),
      onPress() {
        onLeave?.();
        navigation.navigate('Unlock');
      },
    },
  };
}
