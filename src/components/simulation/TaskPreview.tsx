import type { ReactNode } from 'react';

import { findTopic } from '../../domain/content/catalog';
import { getStemPreview } from '../../domain/question/presentation';
import { getTaskOutcome } from '../../domain/simulation/simulationResult';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { FinishedSimulation } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { PreviewCard } from '../content/PreviewCard';
import { IconTile } from '../ui/IconTile';

const TILES = {
  correct: { icon: 'checkmark', color: 'success' },
  incorrect: { icon: 'close', color: 'error' },
  unanswered: { icon: 'remove', color: 'textSubdued' },
} as const;

interface TaskPreviewProps {
  session: FinishedSimulation;
  task: Question;
  onPress(): void;
}

export function TaskPreview({ session, task, onPress }: TaskPreviewProps): ReactNode {
  const { t } = useTranslation();
  const topic = findTopic(useCatalog(), task.topic);
  const taskIndex = session.questionIds.indexOf(task.id);
  const isReviewed = useProgress(({ reviewedTaskIndexes }) =>
    reviewedTaskIndexes[session.id]?.includes(taskIndex),
  );
  const outcome = getTaskOutcome(session, task);
  const captionParts = [
    t('runner.task', { number: taskIndex + 1 }),
    t(`question.${outcome}`),
    session.flagged.includes(task.id) && t('taskList.flagged'),
  ];
  return (
    <PreviewCard
      caption={captionParts.filter(Boolean).join(' · ')}
      captionColor={TILES[outcome].color}
      text={getStemPreview(task)}
      detail={topic?.title}
      badge={isReviewed ? { icon: 'eye-outline', label: t('taskList.reviewed') } : undefined}
      leading={<IconTile {...TILES[outcome]} />}
      onPress={onPress}
    />
  );
}
