import { useMemo } from 'react';

import { findDueCards, type CourseCard } from '../../domain/cards/cards';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useStudyDate } from '../../hooks/useToday';

export function useDueCards(): CourseCard[] {
  const catalog = useCatalog();
  const today = useStudyDate();
  const finishedLessons = useProgress((progress) => progress.finishedLessons);
  const cardStates = useProgress(({ cardSummary }) => cardSummary.cardStates);
  return useMemo(
    () => findDueCards(catalog, finishedLessons, cardStates, today),
    [catalog, finishedLessons, cardStates, today],
  );
}
