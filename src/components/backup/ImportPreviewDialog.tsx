import type { ReactNode } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Backup } from '../../storage/backupFile';
import { toLocalDate } from '../../utils/localDate';
import { Badge } from '../ui/Badge';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Layout';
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
  const otherCounts = [
    ['backup.preview.simulations', backup.simulations.length],
    ['backup.preview.bookmarks', backup.bookmarks.length],
    ['course.lessons', Object.keys(backup.finishedLessons).length],
    ['cards.count', new Set(backup.cardReviews.map(({ cardId }) => cardId)).size],
    ['concept.count', backup.concepts.length],
  ] as const;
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
        {otherCounts.map(
          ([key, count]) =>
            count > 0 && <Badge key={key} tone="primary" label={t(key, { count })} />,
        )}
      </Row>
      {currentAttemptCount > 0 && (
        <Text variant="small" color="textSubdued">
          {t('backup.preview.merge', { count: currentAttemptCount })}
        </Text>
      )}
      <Text variant="small" color="textSubdued">
        {t('backup.preview.deletedItems')}
      </Text>
    </Dialog>
  );
}
