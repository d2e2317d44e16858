import { useState, type ReactNode } from 'react';

import { ReviewProgress } from '../../components/simulation/ReviewProgress';
import { TaskPreview } from '../../components/simulation/TaskPreview';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { ItemList } from '../../components/ui/ItemList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { findQuestions } from '../../domain/content/catalog';
import {
  filterTaskIds,
  TASK_FILTERS,
  type TaskFilter,
} from '../../domain/simulation/simulationResult';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import type { Question } from '../../schemas/question';

/** Lists the tasks of a finished simulation. */
export function TaskListScreen({ route, navigation }: ScreenProps<'TaskList'>): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [filter, setFilter] = useState<TaskFilter>('all');
  const { session } = route.params;
  const getTasks = (taskFilter: TaskFilter): Question[] =>
    findQuestions(catalog, filterTaskIds(session, taskFilter));
  const tasks = getTasks(filter);

  const header = (
    <>
      <ScreenHeader
        title={t('taskList.title')}
        subtitle={<ReviewProgress session={session} tasks={tasks} />}
      />
      <ChipGroup
        label={t('taskList.title')}
        values={TASK_FILTERS}
        selectedValue={filter}
        getLabel={(value) => t(`taskList.filters.${value}`, { taskCount: getTasks(value).length })}
        onSelect={setFilter}
      />
    </>
  );

  if (filter !== 'all' && tasks.length === 0) {
    return (
      <Screen header={header}>
        <ScrollArea>
          <EmptyState
            icon={filter === 'wrong' ? 'checkmark-done' : 'flag-outline'}
            color={filter === 'wrong' ? 'success' : 'warning'}
            {...t(`taskList.empty.${filter}`, { returnObjects: true })}
            action={{ label: t('taskList.showAll'), onPress: () => setFilter('all') }}
          />
        </ScrollArea>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ItemList
        // Another filter starts scrolled to the top.
        key={filter}
        items={tasks}
        getKey={(task) => task.id}
        renderItem={(task) => (
          <TaskPreview
            session={session}
            task={task}
            onPress={() =>
              navigation.navigate('TaskReview', { session, filter, questionId: task.id })
            }
          />
        )}
      />
    </Screen>
  );
}
