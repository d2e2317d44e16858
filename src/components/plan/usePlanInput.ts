import { pick } from 'es-toolkit/object/pick';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { TodayInput } from '../../domain/plan/todayPlan';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useStudyDate, useToday } from '../../hooks/useToday';

const PROGRESS_FIELDS = [
  'studyGoal',
  'summary',
  'cardSummary',
  'finishedLessons',
  'history',
  'concepts',
  'rehearsals',
] as const;

export function usePlanInput(): TodayInput {
  const catalog = useCatalog();
  const progress = useProgress(useShallow((state) => pick(state, PROGRESS_FIELDS)));
  const today = useStudyDate();
  const calendarDate = useToday();
  return useMemo(
    () => ({ ...progress, catalog, today, calendarDate }),
    [progress, catalog, today, calendarDate],
  );
}
