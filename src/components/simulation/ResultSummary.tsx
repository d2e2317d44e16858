import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FinishedSimulation } from '../../schemas/progress';
import { Notice } from '../ui/Notice';
import { FieldScoreTable } from './FieldScoreTable';
import { ScoreCard } from './ScoreCard';
import { TaskGroupRatios } from './TaskGroupRatios';

/** The stored metrics of a result, which need none of its questions. */
export function ResultSummary({ session }: { session: FinishedSimulation }): ReactNode {
  const { t } = useTranslation();
  const hasHardTasks = session.examLevelIds?.length !== session.questionIds.length;
  return (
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
      <TaskGroupRatios session={session} />
      {hasHardTasks && <Notice message={t('result.difficultyNote')} />}
    </>
  );
}
