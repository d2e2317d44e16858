import type { ReactNode } from 'react';

import { BookmarkRow } from '../../components/practice/BookmarkRow';
import { MissingBookmarksNotice } from '../../components/practice/MissingBookmarksNotice';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ItemList } from '../../components/ui/ItemList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { findQuestions } from '../../domain/content/catalog';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog, useProgress, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export function BookmarksScreen(): ReactNode {
  const { t } = useTranslation();
  const { startQuestions, openSetup } = usePracticeLauncher();
  const { progress, toasts } = useStores();
  const bookmarks = useProgress((state) => state.bookmarks);
  const questions = findQuestions(useCatalog(), bookmarks);

  function removeWithUndo(questionId: string): void {
    const index = bookmarks.indexOf(questionId);
    progress.removeBookmark(questionId);
    toasts.showToast({
      message: t('bookmarks.removed'),
      action: { label: t('common.undo'), onPress: () => progress.addBookmark(questionId, index) },
    });
  }

  if (questions.length === 0) {
    const action = { label: t('practice.open'), onPress: openSetup };
    const textKey = bookmarks.length === 0 ? 'bookmarks.empty' : 'bookmarks.noneAvailable';
    return (
      <Screen header={<ScreenHeader title={t('bookmarks.title')} />}>
        <ScrollArea>
          <MissingBookmarksNotice bookmarks={bookmarks} />
          <EmptyState
            icon="bookmark-outline"
            color="warning"
            {...t(textKey, { returnObjects: true })}
            action={action}
          />
        </ScrollArea>
      </Screen>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('bookmarks.title')} subtitle={t('bookmarks.swipeHint')} />}
      footer={
        <Button
          label={t('practice.start', { count: questions.length })}
          onPress={() => startQuestions(questions)}
        />
      }
    >
      <ItemList
        items={questions}
        getKey={(question) => question.id}
        header={<MissingBookmarksNotice bookmarks={bookmarks} />}
        renderItem={(question) => (
          <BookmarkRow question={question} onRemove={() => removeWithUndo(question.id)} />
        )}
      />
    </Screen>
  );
}
