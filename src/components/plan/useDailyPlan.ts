import { useMemo } from 'react';

import {
  calculateDailyPlan,
  countDaysUntilExam,
  type DailyPlan,
  type PlanInput,
} from '../../domain/plan/studyPlan';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useStudyDate, useToday } from '../../hooks/useToday';

export interface TodayPlan extends DailyPlan {
  input: PlanInput;
  daysUntilExam: number | null;
}

export function useDailyPlan(): TodayPlan {
  const { questions } = useCatalog();
  const questionStates = useProgress((progress) => progress.summary.questionStates);
  const studyGoal = useProgress((progress) => progress.studyGoal);
  const today = useStudyDate();
  const calendarDate = useToday();
  return useMemo(() => {
    const input = { questions, questionStates, studyGoal, today };
    const daysUntilExam = countDaysUntilExam(studyGoal, calendarDate);
    return { ...calculateDailyPlan(input), input, daysUntilExam };
  }, [calendarDate, questions, questionStates, studyGoal, today]);
}
