import type { ReactNode } from 'react';

import { findQuestions } from '../../domain/content/catalog';
import { countMissingQuestionIds } from '../../domain/content/missingQuestions';
import { findSessionWeakTopics } from '../../domain/progress/statistics';
import { getTaskOutcome } from '../../domain/simulation/simulationResult';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { FinishedSimulation } from '../../schemas/progress';
import { WeakTopicList } from '../content/WeakTopicList';
import { FullPackNotice } from '../progress/FullPackNotice';
import { Notice } from '../ui/Notice';
import { FieldScoreTable } from './FieldScoreTable';
import { ScoreCard } from './ScoreCard';
import { TaskGroupRatios } from './TaskGroupRatios';
import { TaskListCard } from './TaskListCard';

/** A result's stored metrics, and what follows from its tasks if those are installed. */
export function ResultReport({ session }: { session: FinishedSimulation }): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { withdrawnCount, notInstalledCount } = countMissingQuestionIds(
    catalog,
    session.questionIds,
  );
  const isInstalled = notInstalledCount === 0;
  const answeredTasks = findQuestions(catalog, session.questionIds).filter(
    (task) => getTaskOutcome(session, task) !== 'unanswered',
  );
  return (
    <>
      {!isInstalled && <FullPackNotice title={t('result.notInstalled')} />}
      {session.status === 'EXPIRED' && (
        <Notice
          tone="warning"
          icon="alarm-outline"
          isAnnounced
          {...t('result.expired', { returnObjects: true })}
        />
      )}
      <ScoreCard session={session} />
      {isInstalled && <TaskListCard session={session} />}
      {withdrawnCount > 0 && (
        <Notice
          title={t('result.withdrawn', { count: withdrawnCount })}
          message={t(`result.withdrawnNote.${catalog.tier}`)}
        />
      )}
      <FieldScoreTable fieldScores={session.fieldScores} />
      <TaskGroupRatios session={session} />
      {isInstalled && (
        <WeakTopicList weakTopics={findSessionWeakTopics(answeredTasks, session.correctIds)} />
      )}
    </>
  );
}
