import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SelectionMark } from '../ui/SelectionMark';

interface CoursePickerProps {
  label: string;
  hasCourse: boolean | null;
  onChange(hasCourse: boolean): void;
}

export function CoursePicker({ label, hasCourse, onChange }: CoursePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {[false, true].map((value) => (
        <ListRow
          key={String(value)}
          {...t(value ? 'studyGoal.graduate' : 'studyGoal.beginner', { returnObjects: true })}
          role="radio"
          aria-checked={value === hasCourse}
          trailing={<SelectionMark shape="radio" isChecked={value === hasCourse} />}
          onPress={() => onChange(value)}
        />
      ))}
    </ListCard>
  );
}
