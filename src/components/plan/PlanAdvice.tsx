import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { lacksOnlySimulation } from '../../domain/progress/readiness';
import { isSimulationAvailable } from '../../domain/purchase/contentAccess';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import type { TodayPlan } from './useDailyPlan';
import { useReadiness } from '../progress/useReadiness';
import { useContentAccess } from '../../hooks/useContentAccess';
import { Notice } from '../ui/Notice';

interface PlanAdviceProps {
  plan: TodayPlan;
  /** Opens the plan's settings; omitted where they are already on screen. */
  onAdjust?(): void;
}

/** Shows the notice with the highest priority that applies to `plan`, if any. */
export function PlanAdvice({ plan, onAdjust }: PlanAdviceProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const access = useContentAccess();
  const readiness = useReadiness();
  const adjustAction = onAdjust && { label: t('plan.adjust'), onPress: onAdjust };

  if (plan.daysUntilExam === 0) {
    return (
      <Notice
        tone="primary"
        icon="school-outline"
        {...t('plan.examToday', { returnObjects: true })}
      />
    );
  }
  if (plan.daysUntilExam !== null && plan.daysUntilExam < 0) {
    return (
      <Notice
        icon="calendar-outline"
        {...t('plan.examPassed', { returnObjects: true })}
        action={adjustAction}
      />
    );
  }
  if (!plan.isGoalReachable) {
    const counts = {
      requiredCount: plan.requiredDailyCount,
      limit: plan.input.studyGoal.dailyLimit,
    };
    return (
      <Notice
        tone="warning"
        title={t('plan.unreachable.title')}
        message={t('plan.unreachable.message', counts)}
        action={adjustAction}
      />
    );
  }
  if (access === 'locked' && plan.unseenCount === 0) {
    const action = { label: t('unlock.action'), onPress: () => navigation.navigate('Unlock') };
    return (
      <Notice
        tone="primary"
        icon="lock-open-outline"
        {...t('plan.freeExhausted', { returnObjects: true })}
        action={action}
      />
    );
  }
  if (isSimulationAvailable('STANDARD', access) && lacksOnlySimulation(readiness)) {
    const action = { label: t('plan.openSimulation'), onPress: () => openTab('SimulationSetup') };
    return (
      <Notice
        tone="primary"
        icon="stopwatch-outline"
        {...t('plan.simulationDue', { returnObjects: true })}
        action={action}
      />
    );
  }
  return null;
}
