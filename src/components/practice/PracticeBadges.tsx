import type { ReactNode } from 'react';

import { useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { PracticeItem } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { QuestionBadges } from '../question/QuestionBadges';
import { Badge } from '../ui/Badge';

/** Adds why the plan chose the question, and whether it was skipped last time. */
export function PracticeBadges({
  question,
  reason,
}: {
  question: Question;
  reason: PracticeItem['reason'];
}): ReactNode {
  const { t } = useTranslation();
  const wasSkipped = useProgress(({ skippedIds }) => skippedIds.includes(question.id));
  return (
    <QuestionBadges question={question}>
      {reason && (
        <Badge
          tone={reason === 'mistake' ? 'error' : 'primary'}
          label={t(`plan.reasons.${reason}.badge`)}
        />
      )}
      {wasSkipped && <Badge label={t('question.previouslySkipped')} />}
    </QuestionBadges>
  );
}
