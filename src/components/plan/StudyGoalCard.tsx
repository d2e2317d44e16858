import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DAILY_LIMIT_RANGE } from '../../domain/plan/studyPlan';
import { useProgress, useStores } from '../../hooks/useStores';
import { ListCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { NumberStepper } from '../ui/NumberStepper';
import { ExamDateRow } from './ExamDateRow';

export function StudyGoalCard(): ReactNode {
  const { t } = useTranslation();
  const { progress } = useStores();
  const studyGoal = useProgress((state) => state.studyGoal);
  return (
    <ListCard>
      <Row>
        <Column isFlexible>
          <ExamDateRow />
        </Column>
        {studyGoal.examDate !== null && (
          <IconButton
            icon="trash-outline"
            label={t('plan.removeExamDate')}
            onPress={() => progress.saveValue('studyGoal', { ...studyGoal, examDate: null })}
          />
        )}
      </Row>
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
