import type { Lesson, LessonOutline } from '../../schemas/course';
import type { FinishedLessons, ReadingPosition } from '../../schemas/courseProgress';
import type { LocalDate } from '../../utils/localDate';
import { mergeRecords } from '../backup/mergeRules';
import { findLesson, getCourseLessons, type Catalog } from '../content/catalog';

export type PathStatus = 'finished' | 'current' | 'open' | 'locked';

/** Keeps the earlier date of a lesson that both sides have finished. */
export const mergeFinishedLessons = mergeRecords<LocalDate>((device, incoming) =>
  incoming < device ? incoming : device,
);

export function countFinishedLessons(
  lessons: LessonOutline[],
  finishedLessons: FinishedLessons,
): number {
  return lessons.filter(({ id }) => finishedLessons[id]).length;
}

export function countLockedLessons(catalog: Catalog, lessons: LessonOutline[]): number {
  return lessons.filter(({ id }) => !findLesson(catalog, id)).length;
}

/** Returns the status of the lesson, chapter or field that consists of `lessons`. */
export function getPathStatus(
  catalog: Catalog,
  lessons: LessonOutline[],
  finishedLessons: FinishedLessons,
  nextLessonId: string | undefined,
): PathStatus {
  if (countLockedLessons(catalog, lessons) === lessons.length) return 'locked';
  if (countFinishedLessons(lessons, finishedLessons) === lessons.length) return 'finished';
  return lessons.some(({ id }) => id === nextLessonId) ? 'current' : 'open';
}

/** Returns the installed lessons for the written exam that are not finished, in course order. */
export function findUnfinishedLessons(
  catalog: Catalog,
  finishedLessons: FinishedLessons,
): Lesson[] {
  return getCourseLessons(catalog)
    .filter(({ id }) => !finishedLessons[id])
    .flatMap(({ id }) => findLesson(catalog, id) ?? []);
}

/** Returns the unfinished lesson that was read last or, if none is begun, the first one. */
export function findNextLesson(
  catalog: Catalog,
  finishedLessons: FinishedLessons,
  readingPositions: ReadingPosition[],
): Lesson | undefined {
  const lessons = findUnfinishedLessons(catalog, finishedLessons);
  const position = readingPositions.find(({ id }) => lessons.some((lesson) => lesson.id === id));
  return position ? findLesson(catalog, position.id) : lessons[0];
}

/** Returns the lessons for the part of the exam, written or practical, that has `lessonId`. */
export function getExamPartLessons(catalog: Catalog, lessonId: string): LessonOutline[] {
  const isPractical = catalog.practicalExamLessons.some(({ id }) => id === lessonId);
  return isPractical ? catalog.practicalExamLessons : getCourseLessons(catalog);
}

/** Returns the first installed, unfinished lesson after `lessonId` in the same part of the exam. */
export function findFollowingLesson(
  catalog: Catalog,
  finishedLessons: FinishedLessons,
  lessonId: string,
): LessonOutline | undefined {
  const lessons = getExamPartLessons(catalog, lessonId);
  return lessons
    .slice(lessons.findIndex(({ id }) => id === lessonId) + 1)
    .find(({ id }) => !finishedLessons[id] && findLesson(catalog, id));
}

export function getStoredPageIndex(readingPositions: ReadingPosition[], lessonId: string): number {
  return readingPositions.find(({ id }) => id === lessonId)?.pageIndex ?? 0;
}

/** Moves the lesson to the front of the list. The first page needs no entry. */
export function updateReadingPositions(
  readingPositions: ReadingPosition[],
  position: ReadingPosition,
): ReadingPosition[] {
  const others = readingPositions.filter(({ id }) => id !== position.id);
  return position.pageIndex === 0 ? others : [position, ...others];
}
