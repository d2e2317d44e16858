import { useState, type ReactNode } from 'react';

import { HistoryCard } from '../../components/progress/HistoryCard';
import { ResetProgressButton } from '../../components/progress/ResetProgressButton';
import { StatisticsOverview } from '../../components/progress/StatisticsOverview';
import { DeleteResultDialog } from '../../components/simulation/DeleteResultDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { ItemList } from '../../components/ui/ItemList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import type { HistoryEntry } from '../../domain/simulation/simulationResult';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openSetup } = usePracticeLauncher();
  const history = useProgress((state) => state.history);
  const hasAttempts = useProgress(({ summary }) => summary.attemptCount > 0);
  const hasBookmarks = useProgress(({ bookmarks }) => bookmarks.length > 0);
  const hasCourseProgress = useProgress(
    ({ finishedLessons, readingPositions, cardSummary }) =>
      Object.keys(finishedLessons).length > 0 ||
      readingPositions.length > 0 ||
      cardSummary.studyDays.length > 0,
  );
  const [entryToDelete, setEntryToDelete] = useState<HistoryEntry | null>(null);
  const header = <ScreenHeader title={t('statistics.title')} />;

  if (!hasAttempts && history.length === 0) {
    const action = { label: t('practice.open'), onPress: openSetup };
    return (
      <Screen header={header}>
        <ScrollArea>
          <EmptyState
            icon="bar-chart-outline"
            {...t('statistics.empty', { returnObjects: true })}
            action={action}
          />
          {(hasBookmarks || hasCourseProgress) && <ResetProgressButton />}
        </ScrollArea>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ItemList
        items={history}
        getKey={(entry) => entry.id}
        header={<StatisticsOverview />}
        footer={<ResetProgressButton />}
        renderItem={(entry) => (
          <HistoryCard entry={entry} onDelete={() => setEntryToDelete(entry)} />
        )}
      />
      {entryToDelete && (
        <DeleteResultDialog entry={entryToDelete} onClose={() => setEntryToDelete(null)} />
      )}
    </Screen>
  );
}
