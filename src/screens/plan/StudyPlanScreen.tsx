import { useMemo, type ReactNode } from 'react';

import { NextStepButton } from '../../components/plan/NextStepButton';
import { OmissionNotice } from '../../components/plan/OmissionNotice';
import { Outlook } from '../../components/plan/Outlook';
import { PlanAdvice } from '../../components/plan/PlanAdvice';
import { StudyGoalRow } from '../../components/plan/StudyGoalRow';
import { TodaySection } from '../../components/plan/TodaySection';
import { usePlanInput } from '../../components/plan/usePlanInput';
import { MissingContentNotice } from '../../components/purchase/MissingContentNotice';
import { ListCard } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { findDateAdvice } from '../../domain/plan/advice';
import { findOmission } from '../../domain/plan/omission';
import { createOutlook } from '../../domain/plan/outlook';
import { findUpcomingExam } from '../../domain/plan/studyGoal';
import { countOpenMinutes, createTodayPlan } from '../../domain/plan/todayPlan';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function StudyPlanScreen({ navigation }: ScreenProps<'StudyPlan'>): ReactNode {
  const { t } = useTranslation();
  const input = usePlanInput();
  const plan = useMemo(() => createTodayPlan(input), [input]);
  const days = useMemo(() => createOutlook(input, plan), [input, plan]);
  const exam = findUpcomingExam(input.studyGoal, input.calendarDate);
  const advice = findDateAdvice(input);
  const omission = advice ? null : findOmission(input);
  const countdown =
    exam && exam.daysLeft > 0
      ? `${t('home.daysLeft', { count: exam.daysLeft })} ${t(`home.untilExam.${exam.part}`)}`
      : undefined;

  return (
    <Screen
      header={<ScreenHeader title={t('plan.title')} subtitle={countdown} />}
      footer={countOpenMinutes(plan) > 0 && <NextStepButton input={input} plan={plan} />}
    >
      <ScrollArea>
        <ListCard>
          <StudyGoalRow title={t('plan.adjust')} onPress={() => navigation.navigate('StudyGoal')} />
        </ListCard>
        {advice && <PlanAdvice advice={advice} />}
        {omission && <OmissionNotice omission={omission} />}
        <TodaySection input={input} plan={plan} />
        {days.length > 0 && (
          <Section title={t(exam ? 'plan.daysToExam' : 'plan.nextDays')}>
            <MissingContentNotice title={t('plan.installedContentOnly')} />
            <Outlook days={days} />
          </Section>
        )}
      </ScrollArea>
    </Screen>
  );
}
