import type { ReactNode } from 'react';

import { useProgress, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../ui/IconButton';
import { ProgressHeader } from '../ui/ProgressHeader';

interface QuestionHeaderProps {
  questionId: string;
  title: string;
  fraction?: number;
  kind: 'back' | 'close';
}

/** The header of practice and review: close, position and the bookmark toggle. */
export function QuestionHeader({ questionId, ...headerProps }: QuestionHeaderProps): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const { progress } = useStores();
  const isBookmarked = useProgress(({ bookmarks }) => bookmarks.includes(questionId));
  return (
    <ProgressHeader
      {...headerProps}
      accessory={
        <IconButton
          icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
          color={isBookmarked ? 'warning' : 'text'}
          label={t(isBookmarked ? 'bookmarks.remove' : 'bookmarks.add')}
          onPress={() =>
            isBookmarked ? progress.removeBookmark(questionId) : progress.addBookmark(questionId)
          }
        />
      }
    />
  );
}
