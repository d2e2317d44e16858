import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DAILY_LIMIT_RANGE } from '../../domain/plan/studyPlan';
import { useProgress, useStores } from '../../hooks/useStores';
import { ListCard } from '../ui/Card';
import { NumberStepper } from '../ui/NumberStepper';
import { ExamDateRow } from './ExamDateRow';

export function StudyGoalCard(): ReactNode {
  const { t } = useTranslation();
  const { progress } = useStores();
  const studyGoal = useProgress((state) => state.studyGoal);
  return (
    <ListCard>
      <ExamDateRow part="written" />
      <NumberStepper
        label={t('plan.dailyLimit')}
        value={studyGoal.dailyLimit}
        range={DAILY_LIMIT_RANGE}
        step={10}
        onChange={(dailyLimit) => progress.saveValue('studyGoal', { ...studyGoal, dailyLimit })}
      />
    </ListCard>
  );
}
