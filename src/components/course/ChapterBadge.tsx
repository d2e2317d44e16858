import type { ReactNode } from 'react';

import type { ColorName } from '../../constants/theme';
import { findChapter, findLessonOutline } from '../../domain/content/catalog';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Chapter } from '../../schemas/course';
import { Badge } from '../ui/Badge';

/** Returns undefined for a lesson of the practical exam. */
export function useLessonChapter(lessonId: string): Chapter | undefined {
  const catalog = useCatalog();
  const outline = findLessonOutline(catalog, lessonId);
  return outline && findChapter(catalog, outline.chapterId);
}

export function getChapterColor(chapter: Pick<Chapter, 'field'> | undefined): ColorName {
  return chapter?.field ?? 'primaryText';
}

export function useChapterTitle(chapter: Chapter | undefined): string {
  const { t } = useTranslation();
  return chapter?.title ?? t('practicalExam.title');
}

/** Names the field and the chapter of a lesson. */
export function ChapterBadge({ lessonId }: { lessonId: string }): ReactNode {
  const { t } = useTranslation();
  const chapter = useLessonChapter(lessonId);
  const title = useChapterTitle(chapter);
  const label = chapter?.field ? `${t(`fields.${chapter.field}.short`)} · ${title}` : title;
  return <Badge color={getChapterColor(chapter)} label={label} />;
}
