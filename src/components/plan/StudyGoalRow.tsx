import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { useStudyGoal } from './useStudyGoal';

/** Sums up the user's study time below `title`. */
export function StudyGoalRow({ title, onPress }: { title: string; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const [{ dailyMinutes, weekdays }] = useStudyGoal();
  return (
    <ListRow
      title={title}
      subtitle={t('plan.studyTime', { minutes: dailyMinutes, count: weekdays.length })}
      leading={<IconTile icon="calendar-outline" />}
      onPress={onPress}
    />
  );
}
