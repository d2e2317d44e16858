import { useState, type ReactNode } from 'react';

import { EXAM_DATE_FIELDS, type ExamPart } from '../../domain/plan/studyGoal';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { parseLocalDate, toLocalDate, type LocalDate } from '../../utils/localDate';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { useStudyGoal } from './useStudyGoal';

/** Sets, shows and removes the date of one part of the exam, with the platform's date picker. */
export function ExamDateRow({ part }: { part: ExamPart }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const { DateTimePicker } = useServices();
  const [studyGoal, updateGoal] = useStudyGoal();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = studyGoal[EXAM_DATE_FIELDS[part]];

  function saveDate(newDate: LocalDate | null): void {
    setIsPickerOpen(false);
    updateGoal({ [EXAM_DATE_FIELDS[part]]: newDate });
  }

  return (
    <Row>
      <Column isFlexible>
        <ListRow
          title={t(`examDates.${part}.title`)}
          subtitle={date ? formatFullDate(date) : t(`examDates.${part}.set`)}
          leading={<IconTile icon="calendar-outline" />}
          trailing={date ? null : undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      </Column>
      {date && (
        <IconButton
          icon="trash-outline"
          color="textSubdued"
          label={t(`examDates.${part}.remove`)}
          onPress={() => saveDate(null)}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t(`examDates.${part}.title`)}
          initialValue={parseLocalDate(date && date > today ? date : today)}
          minimumDate={parseLocalDate(today)}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(pickedDate) => saveDate(toLocalDate(pickedDate))}
        />
      )}
    </Row>
  );
}
