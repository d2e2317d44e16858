import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useTranslation } from '../../hooks/useTranslation';
import { useIsRevoked } from '../content/useLockReason';
import { Notice } from '../ui/Notice';

/** For progress on missing questions: offers the restore, purchase, download or update. */
export function FullPackNotice({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useContentAccess();
  const isRevoked = useIsRevoked();
  if (access === 'complete') return null;
  const reason = isRevoked ? 'revoked' : access;
  return (
    <Notice
      tone="warning"
      icon={isRevoked ? 'lock-closed-outline' : 'cloud-download-outline'}
      title={title}
      message={t(`fullPackNotice.${reason}.message`)}
      action={{
        label: t(`fullPackNotice.${reason}.action`),
        onPress: () => navigation.navigate(reason === 'locked' ? 'Restore' : 'Unlock'),
      }}
    />
  );
}
