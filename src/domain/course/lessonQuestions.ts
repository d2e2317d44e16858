import { sortBy } from 'es-toolkit/array/sortBy';

import type { Lesson } from '../../schemas/course';
import type { Question } from '../../schemas/question';
import { findLesson, getCourseLessons, getLessonQuestions, type Catalog } from '../content/catalog';
import type { QuestionState } from '../progress/progressSummary';

/** The lesson's other questions are left for later days, when they are a test of recall. */
const CLOSING_QUESTION_COUNT = 3;
const FAILURES_BEFORE_LESSON_OFFER = 3;

/** Returns the easiest questions of a lesson. One that also needs a later lesson comes last. */
export function selectClosingQuestions(catalog: Catalog, lessonId: string): Question[] {
  const courseIds = getCourseLessons(catalog).map(({ id }) => id);
  const laterIds = new Set(courseIds.slice(courseIds.indexOf(lessonId) + 1));
  const needsLaterLesson = ({ lessonIds }: Question): boolean =>
    lessonIds.some((id) => laterIds.has(id));

  return sortBy(getLessonQuestions(catalog, lessonId), [
    (question) => Number(needsLaterLesson(question)),
    (question) => question.points,
    (question) => question.lessonIds.indexOf(lessonId),
  ]).slice(0, CLOSING_QUESTION_COUNT);
}

export function countClosingQuestions(catalog: Catalog, lessonId: string): number {
  return Math.min(CLOSING_QUESTION_COUNT, getLessonQuestions(catalog, lessonId).length);
}

/** Returns the installed lesson to read before a question that was failed three times and is still wrong. */
export function findLessonToOffer(
  catalog: Catalog,
  question: Question,
  state: Pick<QuestionState, 'lastCorrect' | 'timesSeen' | 'timesCorrect'> | undefined,
): Lesson | undefined {
  if (!state || state.lastCorrect) return undefined;
  if (state.timesSeen - state.timesCorrect < FAILURES_BEFORE_LESSON_OFFER) return undefined;
  return question.lessonIds.flatMap((id) => findLesson(catalog, id) ?? [])[0];
}
