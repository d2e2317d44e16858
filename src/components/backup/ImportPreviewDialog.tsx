import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '../../utils/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useProgress } from '../../hooks/useStores';
import type { Backup } from '../../storage/backupFile';
import { Badge } from '../ui/Badge';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface ImportPreviewDialogProps {
  backup: Backup;
  onConfirm(): void;
  onCancel(): void;
}

export function ImportPreviewDialog({ backup, ...handlers }: ImportPreviewDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const currentAttemptCount = useProgress(({ summary }) => summary.attemptCount);
  const date = formatFullDate(toLocalDate(new Date(backup.exportedAt)));
  const lessonCount = Object.keys(backup.finishedLessons).length;
  const cardCount = new Set(backup.cardReviews.map(({ cardId }) => cardId)).size;
  return (
    <Dialog
      {...handlers}
      title={t('backup.preview.title')}
      message={t('backup.preview.message', { date })}
      confirmLabel={t('backup.preview.confirm')}
    >
      <Row gap="xs" isWrapping>
        <Badge
          tone="primary"
          label={t('backup.preview.answers', { count: backup.attempts.length })}
        />
        <Badge
          tone="primary"
          label={t('backup.preview.simulations', { count: backup.simulations.length })}
        />
        <Badge
          tone="primary"
          label={t('backup.preview.bookmarks', { count: backup.bookmarks.length })}
        />
        {lessonCount > 0 && (
          <Badge tone="primary" label={t('course.lessons', { count: lessonCount })} />
        )}
        {cardCount > 0 && <Badge tone="primary" label={t('cards.count', { count: cardCount })} />}
        {backup.concepts.length > 0 && (
          <Badge tone="primary" label={t('concept.count', { count: backup.concepts.length })} />
        )}
      </Row>
      {currentAttemptCount > 0 && (
        <Notice message={t('backup.preview.merge', { count: currentAttemptCount })} />
      )}
      <Text color="textSubdued">{t('backup.preview.deletedItems')}</Text>
    </Dialog>
  );
}
