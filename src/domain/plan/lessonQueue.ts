import { countBy } from 'es-toolkit/array/countBy';
import { difference } from 'es-toolkit/array/difference';

import type { Lesson } from '../../schemas/course';
import type { Question } from '../../schemas/question';
import { toDayNumber } from '../../utils/localDate';
import {
  findLesson,
  getCourseLessons,
  getTopicQuestions,
  memoizeByCatalog,
  type Catalog,
} from '../content/catalog';
import { weightTopics } from '../forecast/examWeights';
import { ACCURACY_GOAL } from '../progress/readiness';
import { calculateLessonPoints } from './lessonPoints';
import type { PlanInput } from './planInput';

/** The assumed worth of a lesson without questions of its own: the primer and exam technique. */
const GENERAL_LESSON_POINTS = 1;
const MIN_MISSES_OF_WEAK_TOPIC = 2;

const getLessonPoints = memoizeByCatalog((catalog) =>
  calculateLessonPoints(catalog, weightTopics(catalog.topics)),
);

/** Returns the installed course lessons that were unread when today began, in course order. */
export function findUnreadLessons({ catalog, finishedLessons, today }: PlanInput): Lesson[] {
  return getCourseLessons(catalog)
    .filter(({ id }) => (finishedLessons[id] ?? today) === today)
    .flatMap(({ id }) => findLesson(catalog, id) ?? []);
}

/**
 * Puts first, in their order, the `capacity` lessons that stand for the most exam points. The others
 * follow by their points.
 */
export function prioritizeLessons(catalog: Catalog, lessons: Lesson[], capacity: number): Lesson[] {
  if (lessons.length <= capacity) return lessons;
  const points = getLessonPoints(catalog);
  const getPoints = ({ id }: Lesson): number => points[id] ?? GENERAL_LESSON_POINTS;
  const omitted = [...lessons]
    .sort((left, right) => getPoints(right) - getPoints(left))
    .slice(capacity);
  return [...difference(lessons, omitted), ...omitted];
}

/** Returns the exam-level questions of weak topics that were missed at first sight before today. */
function findWeakTopicMisses({ catalog, summary, today }: PlanInput): Question[] {
  const { questionStates } = summary;
  const todayNumber = toDayNumber(today);
  return catalog.topics.flatMap((topic) => {
    const answered = getTopicQuestions(catalog, topic.id).filter(
      ({ id, difficulty }) =>
        difficulty === 'NORMAL' && (questionStates[id]?.firstDay ?? todayNumber) < todayNumber,
    );
    const misses = answered.filter(({ id }) => !questionStates[id]?.firstCorrect);
    const isWeak =
      misses.length >= MIN_MISSES_OF_WEAK_TOPIC &&
      1 - misses.length / answered.length < ACCURACY_GOAL;
    return isWeak ? misses : [];
  });
}

/** Keeps the lessons that teach a missed question of a weak topic, most misses first. */
export function selectWeakLessons(input: PlanInput, lessons: Lesson[]): Lesson[] {
  const missCounts = countBy(findWeakTopicMisses(input), ({ lessonIds }) => lessonIds[0] ?? '');
  const countMisses = ({ id }: Lesson): number => missCounts[id] ?? 0;
  return lessons
    .filter((lesson) => countMisses(lesson) > 0)
    .sort((left, right) => countMisses(right) - countMisses(left));
}
