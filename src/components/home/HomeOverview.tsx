import { useMemo, type ReactNode } from 'react';

import { findAdvice } from '../../domain/plan/advice';
import type { PlanInput } from '../../domain/plan/planInput';
import { haveFinalDaysBegun } from '../../domain/plan/schedule';
import { isWrittenExamAhead } from '../../domain/plan/studyGoal';
import type { TodayPlan } from '../../domain/plan/todayPlan';
import { useProgress } from '../../hooks/useStores';
import { PlanAdvice } from '../plan/PlanAdvice';
import { TodaySection } from '../plan/TodaySection';
import { ContinuePracticeCard } from '../practice/ContinuePracticeCard';
import { useReadiness } from '../progress/useReadiness';
import { ContinueSimulationCard } from '../simulation/ContinueSimulationCard';
import { HomeForecast } from './HomeForecast';
import { ReadinessCard } from './ReadinessCard';

/** Where the user stands and what to do today. From the exam's eve on, the gauge moves down. */
export function HomeOverview({ input, plan }: { input: PlanInput; plan: TodayPlan }): ReactNode {
  const readiness = useReadiness();
  const omissionNotice = useProgress((progress) => progress.omissionNotice);
  const advice = useMemo(
    () => findAdvice(input, readiness, omissionNotice),
    [input, readiness, omissionNotice],
  );
  const isExamAhead = isWrittenExamAhead(input.studyGoal, input.calendarDate);
  const isTooLateForGoals = haveFinalDaysBegun(input) && readiness.level !== 'notEnoughData';
  const hasForecast = input.summary.attemptCount > 0 && !readiness.isFullPackMissing;
  return (
    <>
      {advice?.kind === 'eve' && <PlanAdvice advice={advice} />}
      {isExamAhead && (
        <ReadinessCard readiness={readiness} isFinal={isTooLateForGoals}>
          {hasForecast && <HomeForecast />}
        </ReadinessCard>
      )}
      <ContinueSimulationCard />
      <ContinuePracticeCard />
      {advice && advice.kind !== 'eve' && <PlanAdvice advice={advice} />}
      <TodaySection input={input} plan={plan} />
      {!isExamAhead && <ReadinessCard readiness={readiness} isFinal />}
    </>
  );
}
