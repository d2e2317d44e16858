import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';

/** Closes a sheet and looks up the lesson of its content. */
export function LessonButton({
  lessonId,
  onLeave,
}: {
  lessonId: string;
  onLeave(): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      icon="book-outline"
      label={t('lesson.open')}
      onPress={() => {
        onLeave();
        navigation.push('Lesson', { lessonId, isLookup: true });
      }}
    />
  );
}
