import type { ReactNode } from 'react';

import { assessReadiness } from '../../domain/progress/statistics';
import type { HistoryEntry } from '../../domain/simulation/simulationResult';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog, useProgress, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';

interface DeleteResultDialogProps {
  entry: HistoryEntry;
  onClose(): void;
}

export function DeleteResultDialog({ entry, onClose }: DeleteResultDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatPercent, formatScore } = useFormatter();
  const { simulation } = useStores();
  const catalog = useCatalog();
  const summary = useProgress((progress) => progress.summary);
  const history = useProgress((progress) => progress.history);
  const formatReadiness = (entries: HistoryEntry[]): string =>
    formatPercent(assessReadiness(catalog, summary, entries).percentage / 100);
  const before = formatReadiness(history);
  const after = formatReadiness(history.filter(({ id }) => id !== entry.id));

  function deleteResult(): void {
    simulation.deleteResult(entry.id);
    onClose();
  }

  return (
    <Dialog
      title={t('history.deleteTitle')}
      message={t('history.deleteMessage', {
        kind: t(`simulation.kinds.${entry.kind}`),
        day: formatDay(entry.localDate),
        score: formatScore(entry.score),
      })}
      confirmLabel={t('history.confirmDelete')}
      isDestructive
      onConfirm={deleteResult}
      onCancel={onClose}
    >
      {before !== after && (
        <Notice
          tone="warning"
          title={t('history.readinessChange', { before, after })}
          message={t('history.readinessReason')}
        />
      )}
    </Dialog>
  );
}
