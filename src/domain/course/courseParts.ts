import { groupBy } from 'es-toolkit/array/groupBy';

import type { Chapter, LessonOutline } from '../../schemas/course';
import type { Field } from '../../schemas/question';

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
