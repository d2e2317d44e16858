import { useMemo } from 'react';

import {
  calculateDailyPlan,
  countDaysUntilExam,
  type DailyPlan,
  type PlanInput,
} from '../../domain/plan/studyPlan';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';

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
