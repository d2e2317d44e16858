import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProgress, useStores } from '../../hooks/useStores';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';

interface QuestionHeaderProps {
  questionId: string;
  title: string;
  fraction: number;
  closeButton: ReactNode;
}

/** The header of practice and review: close, position and the bookmark toggle. */
export function QuestionHeader({
  questionId,
  title,
  fraction,
  closeButton,
}: QuestionHeaderProps): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const { progress } = useStores();
  const isBookmarked = useProgress(({ bookmarks }) => bookmarks.includes(questionId));
  return (
    <Row gap="md">
      {closeButton}
      <Column gap="xs" isFlexible>
        <Text
          variant="smallStrong"
          color="textSubdued"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        <ProgressBar fraction={fraction} />
      </Column>
      <IconButton
        icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        color={isBookmarked ? 'warning' : 'text'}
        label={t(isBookmarked ? 'bookmarks.remove' : 'bookmarks.add')}
        onPress={() =>
          isBookmarked ? progress.removeBookmark(questionId) : progress.addBookmark(questionId)
        }
      />
    </Row>
  );
}
