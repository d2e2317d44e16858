import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCourseLessons } from '../../domain/content/catalog';
import { countLockedLessons } from '../../domain/course/lessonProgress';
import { useCatalog } from '../../hooks/useStores';
import { MissingContentNotice } from '../purchase/MissingContentNotice';

export function LockedLessonsNotice(): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const count = countLockedLessons(catalog, getCourseLessons(catalog));
  return count > 0 && <MissingContentNotice title={t('course.moreLessons', { count })} />;
}
