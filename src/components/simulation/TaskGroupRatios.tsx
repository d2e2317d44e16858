import type { ReactNode } from 'react';

import {
  calculateDisplayedRatio,
  countCorrectTasks,
} from '../../domain/simulation/simulationResult';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import type { FinishedSimulation } from '../../schemas/progress';
import { ListCard } from '../ui/Card';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** The correct ratio among the exam-level tasks, and among the tasks never seen before. */
export function TaskGroupRatios({ session }: { session: FinishedSimulation }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();

  function renderRow(group: 'examLevel' | 'unseen', taskIds: string[]): ReactNode {
    const totalCount = taskIds.length;
    const correctCount = countCorrectTasks(session, taskIds);
    const isEmpty = totalCount === 0;
    return (
      <ListRow
        title={t(`result.${group}.title`)}
        subtitle={
          isEmpty
            ? t(`result.${group}.empty`)
            : t('result.correctCount', { correctCount, totalCount })
        }
        trailing={
          <Text variant="metric">
            {formatPercent(isEmpty ? null : calculateDisplayedRatio(correctCount, totalCount))}
          </Text>
        }
      />
    );
  }

  const hasHardTasks = session.examLevelIds?.length !== session.questionIds.length;
  return (
    <Column gap="sm">
      <ListCard>
        {renderRow('unseen', session.unseenIds)}
        {session.examLevelIds && renderRow('examLevel', session.examLevelIds)}
      </ListCard>
      {hasHardTasks && (
        <Text variant="small" color="textHint">
          {t('result.difficultyNote')}
        </Text>
      )}
    </Column>
  );
}
