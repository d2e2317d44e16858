import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLocalDate, toLocalDate } from '../../utils/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useProgress, useServices, useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Shows the exam date, or offers to set one, with the platform's date picker. */
export function ExamDateRow(): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const { DateTimePicker } = useServices();
  const { progress } = useStores();
  const studyGoal = useProgress((state) => state.studyGoal);
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { examDate } = studyGoal;
  return (
    <>
      <ListRow
        title={t(examDate ? 'plan.examDate' : 'plan.setExamDate')}
        subtitle={examDate ? formatFullDate(examDate) : t('plan.examDateBenefit')}
        leading={<IconTile icon="calendar-outline" />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('plan.examDate')}
          initialValue={parseLocalDate(examDate && examDate > today ? examDate : today)}
          minimumDate={parseLocalDate(today)}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            progress.saveValue('studyGoal', { ...studyGoal, examDate: toLocalDate(date) });
          }}
        />
      )}
    </>
  );
}
