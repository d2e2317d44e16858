import type { ReactNode } from 'react';

import { countLockedLessons } from '../../domain/course/lessonProgress';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { LessonOutline } from '../../schemas/course';
import { MissingContentNotice } from '../purchase/MissingContentNotice';

export function LockedLessonsNotice({ lessons }: { lessons: LessonOutline[] }): ReactNode {
  const { t } = useTranslation();
  const count = countLockedLessons(useCatalog(), lessons);
  return count > 0 && <MissingContentNotice title={t('course.moreLessons', { count })} />;
}
