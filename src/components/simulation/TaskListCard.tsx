import type { ReactNode } from 'react';

import { findQuestions } from '../../domain/content/catalog';
import { filterTaskIds, type TaskFilter } from '../../domain/simulation/simulationResult';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { FinishedSimulation } from '../../schemas/progress';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Leads to the list of the installed tasks of `session`, if there are any. */
export function TaskListCard({ session }: { session: FinishedSimulation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const countTasks = (filter: TaskFilter): number =>
    findQuestions(catalog, filterTaskIds(session, filter)).length;
  const taskCount = countTasks('all');
  if (taskCount === 0) return null;

  const wrongCount = countTasks('wrong');
  // The outcomes of a part of the tasks would contradict the score.
  const subtitle =
    taskCount < session.questionIds.length
      ? t('taskList.availableCount', { taskCount, totalCount: session.questionIds.length })
      : t('taskList.counts', { correctCount: taskCount - wrongCount, wrongCount });
  return (
    <ListCard tone="primary">
      <ListRow
        title={t('taskList.open')}
        subtitle={subtitle}
        leading={<IconTile icon="eye-outline" />}
        onPress={() => navigation.navigate('TaskList', { session })}
      />
    </ListCard>
  );
}
