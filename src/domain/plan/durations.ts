import type { LessonOutline } from '../../schemas/course';
import type { Catalog } from '../content/catalog';
import { countClosingQuestions } from '../course/lessonQuestions';

/** Includes reading the explanation. */
export const QUESTION_MINUTES = 1.25;
export const CARD_MINUTES = 0.25;

/** Includes the closing questions. */
export function calculateLessonMinutes(catalog: Catalog, lesson: LessonOutline): number {
  const questionCount = countClosingQuestions(catalog, lesson.id);
  return lesson.readingMinutes + questionCount * QUESTION_MINUTES;
}

/** Rounds a step's duration for display, so that the steps add up to no more than the day has. */
export function roundMinutes(minutes: number): number {
  return minutes < 1 ? Math.ceil(minutes) : Math.floor(minutes);
}
