import type { ReactNode } from 'react';

import { useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { FinishedSimulation } from '../../schemas/progress';
import type { Question } from '../../schemas/question';

interface ReviewProgressProps {
  session: FinishedSimulation;
  tasks: Question[];
}

/** Says how many of `tasks` were reviewed. It renders a string, so its parent must be a `Text`. */
export function ReviewProgress({ session, tasks }: ReviewProgressProps): ReactNode {
  const { t } = useTranslation();
  const reviewedIndexes = useProgress((progress) => progress.reviewedTaskIndexes[session.id]);
  const reviewedTasks = tasks.filter(({ id }) =>
    reviewedIndexes?.includes(session.questionIds.indexOf(id)),
  );
  if (tasks.length === 0) return t('taskList.nothingToReview');
  return t('taskList.progress', { reviewedCount: reviewedTasks.length, totalCount: tasks.length });
}
