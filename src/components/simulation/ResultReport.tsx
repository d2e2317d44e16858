import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findQuestions } from '../../domain/content/catalog';
import { findSessionWeakTopics } from '../../domain/progress/statistics';
import {
  filterTaskIds,
  getTaskOutcome,
  TASK_FILTERS,
  type TaskFilter,
} from '../../domain/simulation/simulationResult';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog, useProgress } from '../../hooks/useStores';
import type { FinishedSimulation } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { WeakTopicList } from '../content/WeakTopicList';
import { ChipGroup } from '../ui/ChipGroup';
import { ItemList } from '../ui/ItemList';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ResultSummary } from './ResultSummary';
import { TaskPreview } from './TaskPreview';

function ReviewProgress({
  session,
  tasks,
}: {
  session: FinishedSimulation;
  tasks: Question[];
}): ReactNode {
  const { t } = useTranslation();
  const reviewedIndexes = useProgress((progress) => progress.reviewedTaskIndexes[session.id]);
  const reviewedTasks = tasks.filter(({ id }) =>
    reviewedIndexes?.includes(session.questionIds.indexOf(id)),
  );
  return (
    <Text variant="small" color="textSubdued">
      {t('result.reviewProgress', {
        reviewedCount: reviewedTasks.length,
        totalCount: tasks.length,
      })}
    </Text>
  );
}

interface ResultReportProps {
  session: FinishedSimulation;
  withdrawnCount: number;
}

/** A result's metrics, followed by the list of its tasks. */
export function ResultReport({ session, withdrawnCount }: ResultReportProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const [filter, setFilter] = useState<TaskFilter>('all');

  const getTasks = (taskFilter: TaskFilter): Question[] =>
    findQuestions(catalog, filterTaskIds(session, taskFilter));
  const allTasks = getTasks('all');
  const listedTasks = getTasks(filter);
  const answeredTasks = allTasks.filter((task) => getTaskOutcome(session, task) !== 'unanswered');

  const header = (
    <>
      <ResultSummary session={session} />
      <WeakTopicList weakTopics={findSessionWeakTopics(answeredTasks, session.correctIds)} />
      {withdrawnCount > 0 && (
        <Notice
          title={t('result.withdrawn', { count: withdrawnCount })}
          message={t(`result.withdrawnNote.${catalog.tier}`)}
        />
      )}
      {allTasks.length > 0 && (
        <Section title={t('result.review')}>
          <ChipGroup
            label={t('result.review')}
            values={TASK_FILTERS}
            selectedValue={filter}
            getLabel={(value) => `${t(`result.filters.${value}`)} ${getTasks(value).length}`}
            onSelect={setFilter}
          />
          {listedTasks.length > 0 ? (
            <ReviewProgress session={session} tasks={listedTasks} />
          ) : (
            <Notice message={t('result.noTasks')} />
          )}
        </Section>
      )}
    </>
  );

  return (
    <ItemList
      items={listedTasks}
      getKey={(task) => task.id}
      header={header}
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
  );
}
