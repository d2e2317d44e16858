import { useMemo, type ReactNode } from 'react';

import { findAdvice } from '../../domain/plan/advice';
import { isWrittenExamAhead } from '../../domain/plan/studyGoal';
import { createTodayPlan } from '../../domain/plan/todayPlan';
import { useProgress } from '../../hooks/useStores';
import { PlanAdvice } from '../plan/PlanAdvice';
import { TodaySection } from '../plan/TodaySection';
import { usePlanInput } from '../plan/usePlanInput';
import { ContinuePracticeCard } from '../practice/ContinuePracticeCard';
import { useReadiness } from '../progress/useReadiness';
import { ContinueSimulationCard } from '../simulation/ContinueSimulationCard';
import { HomeForecast } from './HomeForecast';
import { ReadinessCard } from './ReadinessCard';

/** Where the user stands and what to do today. From the written exam on, the gauge moves down. */
export function HomeOverview(): ReactNode {
  const input = usePlanInput();
  const readiness = useReadiness();
  const omissionNotice = useProgress((progress) => progress.omissionNotice);
  const plan = useMemo(() => createTodayPlan(input), [input]);
  const advice = useMemo(
    () => findAdvice(input, readiness, omissionNotice),
    [input, readiness, omissionNotice],
  );
  const isExamAhead = isWrittenExamAhead(input.studyGoal, input.calendarDate);
  const hasForecast = input.summary.attemptCount > 0 && !readiness.isFullPackMissing;
  return (
    <>
      {isExamAhead && (
        <ReadinessCard readiness={readiness}>{hasForecast && <HomeForecast />}</ReadinessCard>
      )}
      <ContinueSimulationCard />
      <ContinuePracticeCard />
      {advice && <PlanAdvice advice={advice} />}
      <TodaySection input={input} plan={plan} />
      {!isExamAhead && <ReadinessCard readiness={readiness} isFinal />}
    </>
  );
}
