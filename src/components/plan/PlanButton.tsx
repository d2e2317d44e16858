import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDailyItems, selectExtraItems } from '../../domain/plan/studySelection';
import type { TodayPlan } from './useDailyPlan';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { Button } from '../ui/Button';

/** Starts what is left of today's plan or, once that is done, an extra set. */
export function PlanButton({
  plan,
  isFirstUse,
}: {
  plan: TodayPlan;
  isFirstUse?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { startItems } = usePracticeLauncher();
  if (plan.remainingCount === 0) {
    return (
      <Button
        variant="secondary"
        icon="add"
        label={t('plan.startExtraSet')}
        onPress={() => startItems(selectExtraItems(plan.input))}
      />
    );
  }
  return (
    <Button
      icon="play"
      label={
        isFirstUse ? t('home.startFirstQuestion') : t('plan.start', { count: plan.remainingCount })
      }
      onPress={() => startItems(selectDailyItems(plan.input))}
    />
  );
}
