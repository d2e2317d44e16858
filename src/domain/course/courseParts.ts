import { groupBy } from 'es-toolkit/array/groupBy';
import { clamp } from 'es-toolkit/math/clamp';

import type { Chapter, LessonOutline } from '../../schemas/course';
import type { Field } from '../../schemas/question';

const NEARBY_CHAPTER_COUNT = 5;

/** A field with its topics, or a chapter that belongs to no field. */
export interface CoursePart {
  id: string;
  field: Field | null;
  chapters: Chapter[];
  lessons: LessonOutline[];
}

/** Keeps the course order, and omits chapters without lessons. */
export function getCourseParts(allChapters: Chapter[]): CoursePart[] {
  const chaptersByPart = groupBy(
    allChapters.filter(({ lessons }) => lessons.length > 0),
    ({ field, id }): string => field ?? id,
  );
  return Object.entries(chaptersByPart).map(([id, chapters]) => ({
    id,
    field: chapters[0]?.field ?? null,
    chapters,
    lessons: chapters.flatMap(({ lessons }) => lessons),
  }));
}

/** Returns the five of `chapters` around `chapterId`, or all if that would hide only one. */
export function selectNearbyChapters(chapters: Chapter[], chapterId: string): Chapter[] {
  const hiddenCount = chapters.length - NEARBY_CHAPTER_COUNT;
  if (hiddenCount <= 1) return chapters;
  const index = chapters.findIndex(({ id }) => id === chapterId);
  const start = clamp(index - Math.floor(NEARBY_CHAPTER_COUNT / 2), 0, hiddenCount);
  return chapters.slice(start, start + NEARBY_CHAPTER_COUNT);
}
