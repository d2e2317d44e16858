import { useMemo } from 'react';

import {
  calculateDailyPlan,
  countDaysUntilExam,
  type DailyPlan,
  type PlanInput,
} from '../domain/studyPlan';
import { useCatalog, useProgress } from './useStores';
import { useToday } from './useToday';

export interface TodayPlan extends DailyPlan {
  input: PlanInput;
  daysUntilExam: number | null;
}

export function useDailyPlan(): TodayPlan {
  const { questions } = useCatalog();
  const questionStates = useProgress((progress) => progress.summary.questionStates);
  const studyGoal = useProgress((progress) => progress.studyGoal);
  const today = useToday();
  return useMemo(() => {
    const input = { questions, questionStates, studyGoal, today };
    const daysUntilExam = countDaysUntilExam(studyGoal, today);
    return { ...calculateDailyPlan(input), input, daysUntilExam };
  }, [questions, questionStates, studyGoal, today]);
}
