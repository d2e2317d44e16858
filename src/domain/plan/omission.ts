import { DAILY_MINUTES_OPTIONS } from '../../schemas/studyGoal';
import { findUnreadLessons } from './lessonQueue';
import type { PlanInput } from './planInput';
import { countDailyLessons, countDailyQuestions } from './priorities';
import { countExamLevelQuestions } from './questionPools';
import { createSchedule } from './schedule';
import { findUpcomingExam } from './studyGoal';

export interface Omission {
  /** `finalDays`: no day is left for new material. */
  kind: 'lessons' | 'questions' | 'finalDays';
  /** The unread lessons of a beginner, or the unanswered exam-level questions of a graduate. */
  openCount: number;
  /** About how many of them the plan will reach. */
  plannedCount: number;
  /** The least daily minutes that would reach all; undefined if none of the options does. */
  sufficientMinutes: number | undefined;
}

/** Returns what does not fit into the time before the written exam, if anything. */
export function findOmission(input: PlanInput): Omission | null {
  const { catalog, studyGoal, summary, calendarDate } = input;
  const exam = findUpcomingExam(studyGoal, calendarDate);
  if (exam?.part !== 'written' || exam.daysLeft === 0 || catalog.tier === 'FREE') return null;

  const { learningDayCount } = createSchedule(input);
  const openCount = studyGoal.hasCourse
    ? countExamLevelQuestions(catalog.questions.filter(({ id }) => !summary.questionStates[id]))
    : findUnreadLessons(input).length;
  const countPerDay = studyGoal.hasCourse ? countDailyQuestions : countDailyLessons;
  const plannedCount = learningDayCount * countPerDay(studyGoal.dailyMinutes);
  if (plannedCount >= openCount) return null;

  const sufficientMinutes = DAILY_MINUTES_OPTIONS.find(
    (minutes) => learningDayCount * countPerDay(minutes) >= openCount,
  );
  const material = studyGoal.hasCourse ? 'questions' : 'lessons';
  const kind = learningDayCount === 0 ? 'finalDays' : material;
  return { kind, openCount, plannedCount, sufficientMinutes };
}
