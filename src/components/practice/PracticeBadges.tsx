import type { ReactNode } from 'react';

import { useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { PracticeItem } from '../../schemas/progress';
import { QuestionBadges } from '../question/QuestionBadges';
import { useQuestion } from '../question/useQuestion';
import { Badge } from '../ui/Badge';

/** Adds why the plan chose the question, and whether it was skipped last time. */
export function PracticeBadges({ reason }: Pick<PracticeItem, 'reason'>): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const question = useQuestion();
  const wasSkipped = useProgress(({ skippedIds }) => skippedIds.includes(question.id));
  return (
    <QuestionBadges>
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
