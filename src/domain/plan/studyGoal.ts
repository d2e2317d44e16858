import { range } from 'es-toolkit/math/range';

import { WEEKDAYS, type StudyGoal, type Weekday } from '../../schemas/studyGoal';
import { MS_PER_DAY, toDayNumber, type LocalDate } from '../../utils/localDate';

export const DEFAULT_STUDY_GOAL: StudyGoal = {
  examDate: null,
  practicalExamDate: null,
  hasCourse: null,
  dailyMinutes: 30,
  weekdays: [...WEEKDAYS],
};

export const FINAL_DAY_COUNT = 3;
export const EXAM_DATE_FIELDS = { written: 'examDate', practical: 'practicalExamDate' } as const;

export type ExamPart = keyof typeof EXAM_DATE_FIELDS;

interface UpcomingExam {
  part: ExamPart;
  date: LocalDate;
  /** 0 on the day itself. */
  daysLeft: number;
}

function findUpcomingPart(
  goal: StudyGoal,
  part: ExamPart,
  calendarDate: LocalDate,
): UpcomingExam | null {
  const date = goal[EXAM_DATE_FIELDS[part]];
  if (date === null || date < calendarDate) return null;
  return { part, date, daysLeft: toDayNumber(date) - toDayNumber(calendarDate) };
}

/**
 * Returns the written exam until its date has passed, and then the practical one. A practical exam
 * that comes first takes over `FINAL_DAY_COUNT` days before its date.
 */
export function findUpcomingExam(goal: StudyGoal, calendarDate: LocalDate): UpcomingExam | null {
  const written = findUpcomingPart(goal, 'written', calendarDate);
  const practical = findUpcomingPart(goal, 'practical', calendarDate);
  if (!written || !practical) return written ?? practical;
  return practical.date < written.date && practical.daysLeft <= FINAL_DAY_COUNT
    ? practical
    : written;
}

export function haveExamDatesPassed(goal: StudyGoal, calendarDate: LocalDate): boolean {
  const hasDate = goal.examDate !== null || goal.practicalExamDate !== null;
  return hasDate && findUpcomingExam(goal, calendarDate) === null;
}

/** Also true while there is no date at all. */
export function isWrittenExamAhead(goal: StudyGoal, calendarDate: LocalDate): boolean {
  return goal.examDate === null ? goal.practicalExamDate === null : goal.examDate > calendarDate;
}

/** `day` is a day number, here and below; see `toDayNumber`. */
export function getWeekday(day: number): Weekday {
  return new Date(day * MS_PER_DAY).getUTCDay() as Weekday;
}

export function isStudyDay({ weekdays }: StudyGoal, day: number): boolean {
  return weekdays.includes(getWeekday(day));
}

/** Counts the study days from `firstDay` up to, but not including, `endDay`. */
export function countStudyDays(goal: StudyGoal, firstDay: number, endDay: number): number {
  const dayCount = Math.max(0, endDay - firstDay);
  const partialWeek = range(dayCount % 7).filter((offset) => isStudyDay(goal, firstDay + offset));
  return Math.floor(dayCount / 7) * goal.weekdays.length + partialWeek.length;
}

/** The last remaining weekday cannot be removed. */
export function toggleWeekday(weekdays: Weekday[], weekday: Weekday): Weekday[] {
  const toggled = WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === weekday));
  return toggled.length > 0 ? toggled : weekdays;
}
