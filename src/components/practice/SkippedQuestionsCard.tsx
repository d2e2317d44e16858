import type { ReactNode } from 'react';

import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useTranslation } from '../../hooks/useTranslation';
import type { Question } from '../../schemas/question';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Offers the skipped `questions` of a set as a new set. */
export function SkippedQuestionsCard({ questions }: { questions: Question[] }): ReactNode {
  const { t } = useTranslation();
  const { startQuestions } = usePracticeLauncher();
  if (questions.length === 0) return null;
  return (
    <ListCard tone="primary">
      <ListRow
        title={t('summary.answerSkipped')}
        subtitle={t('common.questions', { count: questions.length })}
        leading={<IconTile icon="play" />}
        onPress={() => startQuestions(questions)}
      />
    </ListCard>
  );
}
