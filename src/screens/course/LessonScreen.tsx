import type { ReactNode } from 'react';

import { LockedScreen } from '../../components/content/LockedContent';
import { UnavailableContent } from '../../components/content/UnavailableContent';
import { LessonReader } from '../../components/course/LessonReader';
import { BackButton } from '../../components/ui/ScreenHeader';
import { findLesson, findLessonOutline } from '../../domain/content/catalog';
import { useCatalog } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactNode {
  const { lessonId, ...options } = route.params;
  const catalog = useCatalog();
  const lesson = findLesson(catalog, lessonId);
  if (lesson) return <LessonReader key={lessonId} lesson={lesson} {...options} />;
  const outline = findLessonOutline(catalog, lessonId);
  if (!outline) return <UnavailableContent />;
  return <LockedScreen header={<BackButton kind="close" />} title={outline.title} />;
}
