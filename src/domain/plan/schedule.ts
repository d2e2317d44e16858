import { range } from 'es-toolkit/math/range';

import type { StudyGoal, Weekday } from '../../schemas/studyGoal';
import { fromDayNumber, toDayNumber } from '../../utils/localDate';
import { getCourseLessons } from '../content/catalog';
import { getDayKind } from './dayKind';
import type { PlanInput } from './planInput';
import { countStudyDays, FINAL_DAY_COUNT, getWeekday } from './studyGoal';

/** The weeks with an earlier simulation end this many days before the last one's week does. */
const EARLIER_SIMULATION_OFFSETS = [28, 14];
export const MIN_DAYS_BETWEEN_SIMULATIONS = 10;
const MIN_DAYS_AFTER_SIMULATION = 2;
const WEEKEND: Weekday[] = [6, 0];

/** What a study day before the written exam is for. */
export type DayFocus = 'learning' | 'simulation' | 'final';

/** The days up to the written exam, as day numbers (see `toDayNumber`). Endless without a date. */
export interface Schedule {
  firstFinalDay: number;
  simulationDays: number[];
  /** The study days that are left for new material, today included. */
  learningDayCount: number;
}

/** Returns the written exam's study days in the week that ends on `lastDay`, latest first. */
function listWeekStudyDays(goal: StudyGoal, lastDay: number): number[] {
  return range(7)
    .map((offset) => lastDay - offset)
    .filter((day) => getDayKind(goal, fromDayNumber(day)) === 'written');
}

/** Three hours fit best into a weekend. */
function chooseSimulationDay(goal: StudyGoal, lastDay: number): number | undefined {
  const days = listWeekStudyDays(goal, lastDay);
  return days.find((day) => WEEKEND.includes(getWeekday(day))) ?? days[0];
}

export function listTakenSimulationDays({ history }: PlanInput): number[] {
  return history
    .filter(({ kind }) => kind === 'STANDARD')
    .map(({ localDate }) => toDayNumber(localDate));
}

function scheduleSimulations(input: PlanInput, examDay: number): number[] {
  const { catalog, studyGoal, summary, finishedLessons, today } = input;
  const todayNumber = toDayNumber(today);
  const takenDays = listTakenSimulationDays(input);
  const isNeeded = (day: number): boolean =>
    day >= todayNumber &&
    !takenDays.some((takenDay) => takenDay < day && day - takenDay < MIN_DAYS_BETWEEN_SIMULATIONS);
  // A user's first day is no simulation day, unless it is the last chance.
  const isSuitable = (day: number): boolean =>
    isNeeded(day) && day > (summary.studyDays[0] ?? todayNumber);

  const lastLearningDay = examDay - FINAL_DAY_COUNT - 1;
  const knowsWholeCourse =
    studyGoal.hasCourse ||
    getCourseLessons(catalog).every(({ id }) => (finishedLessons[id] ?? today) < today);
  const earlierDays = (knowsWholeCourse ? EARLIER_SIMULATION_OFFSETS : [])
    .flatMap((offset) => chooseSimulationDay(studyGoal, lastLearningDay - offset) ?? [])
    .filter(isSuitable);

  const lastDay = chooseSimulationDay(studyGoal, lastLearningDay);
  if (lastDay !== undefined && isSuitable(lastDay)) return [...earlierDays, lastDay];
  const lastChance = listWeekStudyDays(studyGoal, examDay - MIN_DAYS_AFTER_SIMULATION).slice(0, 1);
  return [...earlierDays, ...lastChance.filter(isNeeded)];
}

/** Like `countStudyDays`, without the days that an earlier practical exam takes. */
function countWrittenStudyDays(goal: StudyGoal, firstDay: number, endDay: number): number {
  const dayCount = countStudyDays(goal, firstDay, endDay);
  if (goal.practicalExamDate === null) return dayCount;
  const practicalDay = toDayNumber(goal.practicalExamDate);
  const firstPracticalDay = Math.max(firstDay, practicalDay - FINAL_DAY_COUNT);
  return dayCount - countStudyDays(goal, firstPracticalDay, Math.min(endDay, practicalDay + 1));
}

export function createSchedule(input: PlanInput): Schedule {
  const { catalog, studyGoal } = input;
  if (studyGoal.examDate === null) {
    return { firstFinalDay: Infinity, simulationDays: [], learningDayCount: Infinity };
  }
  const examDay = toDayNumber(studyGoal.examDate);
  const firstFinalDay = examDay - FINAL_DAY_COUNT;
  const simulationDays = catalog.tier === 'FULL' ? scheduleSimulations(input, examDay) : [];
  const learningDayCount =
    countWrittenStudyDays(studyGoal, toDayNumber(input.today), firstFinalDay) -
    simulationDays.filter((day) => day < firstFinalDay).length;
  return { firstFinalDay, simulationDays, learningDayCount };
}

export function haveFinalDaysBegun({ studyGoal: { examDate }, today }: PlanInput): boolean {
  return examDate !== null && toDayNumber(examDate) - toDayNumber(today) <= FINAL_DAY_COUNT;
}

export function getDayFocus({ simulationDays, firstFinalDay }: Schedule, day: number): DayFocus {
  if (simulationDays.includes(day)) return 'simulation';
  return day >= firstFinalDay ? 'final' : 'learning';
}
