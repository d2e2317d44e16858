import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findQuestions } from '../../domain/content/catalog';
import {
  calculateUnseenRatio,
  filterTaskIds,
  getTaskOutcome,
  TASK_FILTERS,
  type TaskFilter,
} from '../../domain/simulation/simulationResult';
import { findSessionWeakTopics } from '../../domain/progress/statistics';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useCatalog } from '../../hooks/useStores';
import type { FinishedSimulation } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { WeakTopicList } from '../content/WeakTopicList';
import { ChipGroup } from '../ui/ChipGroup';
import { ItemList } from '../ui/ItemList';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { FieldScoreTable } from './FieldScoreTable';
import { ScoreCard } from './ScoreCard';
import { TaskPreview } from './TaskPreview';

export function ResultReport({ session }: { session: FinishedSimulation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPercent } = useFormatter();
  const catalog = useCatalog();
  const [filter, setFilter] = useState<TaskFilter>('all');

  const getTasks = (taskFilter: TaskFilter): Question[] =>
    findQuestions(catalog, filterTaskIds(session, taskFilter));
  const listedTasks = getTasks(filter);
  const answeredTasks = getTasks('all').filter(
    (task) => getTaskOutcome(session, task) !== 'unanswered',
  );
  const unseenRatio = calculateUnseenRatio(session);
  const unseenText = t('result.unseenRatio', {
    count: session.unseenIds.length,
    ratio: formatPercent(unseenRatio),
  });

  const header = (
    <>
      {session.status === 'EXPIRED' && (
        <Notice
          tone="warning"
          icon="alarm-outline"
          isAnnounced
          {...t('result.expired', { returnObjects: true })}
        />
      )}
      <ScoreCard session={session} />
      <FieldScoreTable fieldScores={session.fieldScores} />
      <Notice title={unseenText} message={t('result.difficultyNote')} />
      <WeakTopicList weakTopics={findSessionWeakTopics(answeredTasks, session.correctIds)} />
      <Section title={t('result.review')}>
        <ChipGroup
          label={t('result.review')}
          values={TASK_FILTERS}
          selectedValue={filter}
          getLabel={(value) => `${t(`result.filters.${value}`)} ${getTasks(value).length}`}
          onSelect={setFilter}
        />
      </Section>
    </>
  );

  return (
    <ItemList
      items={listedTasks}
      getKey={(task) => task.id}
      header={header}
      footer={listedTasks.length === 0 && <Notice message={t('result.noTasks')} />}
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
