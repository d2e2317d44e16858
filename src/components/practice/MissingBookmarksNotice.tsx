import type { ReactNode } from 'react';

import { countMissingQuestionIds } from '../../domain/content/missingQuestions';
import { useCatalog, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { FullPackNotice } from '../progress/FullPackNotice';
import { Notice } from '../ui/Notice';

/** Says how many of `bookmarks` are not listed, and why. */
export function MissingBookmarksNotice({ bookmarks }: { bookmarks: string[] }): ReactNode {
  const { t } = useTranslation();
  const { progress } = useStores();
  const catalog = useCatalog();
  const { withdrawnCount, notInstalledCount } = countMissingQuestionIds(catalog, bookmarks);

  function removeWithdrawnBookmarks(): void {
    const installedIds = bookmarks.filter((id) => catalog.questionsById.has(id));
    progress.saveValue('bookmarks', installedIds);
  }

  if (notInstalledCount > 0) {
    return <FullPackNotice title={t('bookmarks.notInstalled', { count: notInstalledCount })} />;
  }
  if (withdrawnCount === 0) return null;
  return (
    <Notice
      message={t(`bookmarks.withdrawn.${catalog.tier}`, { count: withdrawnCount })}
      action={{
        label: t('bookmarks.removeWithdrawn', { count: withdrawnCount }),
        onPress: removeWithdrawnBookmarks,
      }}
    />
  );
}
