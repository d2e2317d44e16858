import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';

/** For progress on questions that are not installed: offers the restore, download or update. */
export function FullPackNotice({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const access = useContentAccess();
  if (access === 'complete') return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-download-outline"
      title={title}
      message={t(`fullPackNotice.${access}.message`)}
      action={{
        label: t(`fullPackNotice.${access}.action`),
        onPress: () => navigation.navigate(access === 'locked' ? 'Restore' : 'Unlock'),
      }}
    />
  );
}
