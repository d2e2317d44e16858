import type { ReactNode } from 'react';

import { findNextStep } from '../../domain/plan/agenda';
import type { PlanInput } from '../../domain/plan/planInput';
import type { TodayPlan } from '../../domain/plan/todayPlan';
import { useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { usePracticalExamLauncher } from '../practicalExam/usePracticalExamLauncher';
import { Button } from '../ui/Button';
import { useStepLauncher } from './useStepLauncher';

/** Starts today's next step. It belongs in the screen's footer, where no agenda can push it away. */
export function NextStepButton({ input, plan }: { input: PlanInput; plan: TodayPlan }): ReactNode {
  const { t } = useTranslation();
  const startStep = useStepLauncher(input);
  const startTask = usePracticalExamLauncher();
  const hasOpenSession = useProgress((state) => Boolean(state.practiceSet ?? state.openSimulation));

  const task = plan.kind === 'practical' && plan.tasks.find(({ isDone }) => !isDone);
  if (task) return <Button icon="play" label={t('agenda.start')} onPress={() => startTask(task)} />;
  const step = plan.kind === 'written' && findNextStep(plan.steps);
  if (!step) return null;
  const starterKey = hasOpenSession ? 'agenda.startStarterSet' : 'home.startFirstQuestion';
  const label = t(step.kind === 'starter' ? starterKey : 'agenda.start');
  return <Button icon="play" label={label} onPress={() => startStep(step)} />;
}
