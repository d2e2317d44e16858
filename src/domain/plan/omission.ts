import { DAILY_MINUTES_OPTIONS } from '../../schemas/studyGoal';
import { findUnreadLessons } from './lessonQueue';
import type { PlanInput } from './planInput';
import { countDailyLessons, countDailyQuestions } from './priorities';
import { createSchedule } from './schedule';
import { findUpcomingExam } from './studyGoal';

const MAX_MINUTES_FACTOR = 2;
/** A smaller shortfall is within the error of `countDailyQuestions`. */
const SUFFICIENT_QUESTION_RATIO = 0.85;

export interface Omission {
  /** `finalDays`: no day is left for new material. */
  kind: 'lessons' | 'questions' | 'finalDays';
  /** The unread lessons of a beginner, or the unanswered exam-level questions of a graduate. */
  openCount: number;
  /** About how many of them the plan will reach. */
  plannedCount: number;
  /** The least daily minutes that would reach all lessons, if that is a reasonable increase. */
  sufficientMinutes?: number;
}

function countOpenQuestions({ catalog, summary }: PlanInput): number {
  return catalog.questions.filter(
    ({ id, difficulty }) => difficulty === 'NORMAL' && !summary.questionStates[id],
  ).length;
}

/** Returns what does not fit into the time before the written exam, if anything. */
export function findOmission(input: PlanInput): Omission | null {
  const { catalog, studyGoal, calendarDate } = input;
  const exam = findUpcomingExam(studyGoal, calendarDate);
  if (exam?.part !== 'written' || exam.daysLeft === 0 || catalog.tier === 'FREE') return null;

  const { learningDayCount } = createSchedule(input);
  const openCount = studyGoal.hasCourse
    ? countOpenQuestions(input)
    : findUnreadLessons(input).length;
  const countPerDay = studyGoal.hasCourse ? countDailyQuestions : countDailyLessons;
  const plannedCount = learningDayCount * countPerDay(studyGoal.dailyMinutes);
  const sufficientCount = studyGoal.hasCourse ? SUFFICIENT_QUESTION_RATIO * openCount : openCount;
  if (plannedCount >= sufficientCount) return null;
  if (learningDayCount === 0) return { kind: 'finalDays', openCount, plannedCount };
  // Nobody needs every question, so a graduate is not asked for more time.
  if (studyGoal.hasCourse) return { kind: 'questions', openCount, plannedCount };

  const sufficientMinutes = DAILY_MINUTES_OPTIONS.find(
    (minutes) =>
      minutes <= MAX_MINUTES_FACTOR * studyGoal.dailyMinutes &&
      learningDayCount * countDailyLessons(minutes) >= openCount,
  );
  return { kind: 'lessons', openCount, plannedCount, sufficientMinutes };
}
