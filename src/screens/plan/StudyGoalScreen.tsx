import { useState, type ReactNode } from 'react';

import { CoursePicker } from '../../components/plan/CoursePicker';
import { ExamDateRow } from '../../components/plan/ExamDateRow';
import { OmissionNotice } from '../../components/plan/OmissionNotice';
import { ReminderCard } from '../../components/plan/ReminderCard';
import { usePlanInput } from '../../components/plan/usePlanInput';
import { useStudyGoal } from '../../components/plan/useStudyGoal';
import { WeekdayPicker } from '../../components/plan/WeekdayPicker';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Section } from '../../components/ui/Section';
import { findOmission } from '../../domain/plan/omission';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { DAILY_MINUTES_OPTIONS } from '../../schemas/studyGoal';

/** Every choice is stored at once. */
export function StudyGoalScreen({ navigation }: ScreenProps<'StudyGoal'>): ReactNode {
  const { t } = useTranslation();
  const [{ hasCourse, dailyMinutes, weekdays }, updateGoal] = useStudyGoal();
  const [isFirstSetup] = useState(hasCourse === null);
  const omission = findOmission(usePlanInput());

  function finishSetup(): void {
    updateGoal({ hasCourse: hasCourse ?? false });
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t(isFirstSetup ? 'advice.setup.action' : 'plan.adjust')} />}
      footer={<Button label={t('studyGoal.finish')} onPress={finishSetup} />}
    >
      <ScrollArea>
        <Section title={t('studyGoal.dates')}>
          <ListCard>
            <ExamDateRow part="written" />
            <ExamDateRow part="practical" />
          </ListCard>
        </Section>
        <Section title={t('studyGoal.course')}>
          <CoursePicker
            label={t('studyGoal.course')}
            hasCourse={hasCourse}
            onChange={(value) => updateGoal({ hasCourse: value })}
          />
        </Section>
        <Section title={t('studyGoal.minutes')}>
          <ChipGroup
            label={t('studyGoal.minutes')}
            values={DAILY_MINUTES_OPTIONS}
            selectedValue={dailyMinutes}
            getLabel={(minutes) => t('plan.minutes', { minutes })}
            onSelect={(value) => updateGoal({ dailyMinutes: value })}
          />
        </Section>
        <Section title={t('studyGoal.weekdays')}>
          <WeekdayPicker
            label={t('studyGoal.weekdays')}
            weekdays={weekdays}
            onChange={(value) => updateGoal({ weekdays: value })}
          />
        </Section>
        {omission && <OmissionNotice omission={omission} />}
        <ReminderCard />
      </ScrollArea>
    </Screen>
  );
}
