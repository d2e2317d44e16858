import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getStemPreview } from '../../domain/question/presentation';
import { getTaskOutcome } from '../../domain/simulation/simulationResult';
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
  const outcome = getTaskOutcome(session, task);
  const captionParts = [
    t('runner.task', { number: session.questionIds.indexOf(task.id) + 1 }),
    t(`question.${outcome}`),
    session.flagged.includes(task.id) && t('result.filters.flagged'),
  ];
  return (
    <PreviewCard
      caption={captionParts.filter(Boolean).join(' · ')}
      captionColor={TILES[outcome].color}
      text={getStemPreview(task)}
      leading={<IconTile {...TILES[outcome]} />}
      onPress={onPress}
    />
  );
}
