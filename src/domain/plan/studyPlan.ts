import type { StudyGoal } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { toDayNumber, type LocalDate } from '../../utils/localDate';
import type { QuestionState, QuestionStates } from '../progress/progressSummary';
import { countMissingQuestions } from '../progress/readiness';

export const DEFAULT_STUDY_GOAL: StudyGoal = {
  examDate: null,
  practicalExamDate: null,
  dailyLimit: 60,
};
export const DAILY_LIMIT_RANGE = { min: 10, max: 200 };
const BASE_DAILY_COUNT = 20;
const MINUTES_PER_QUESTION = 1.5;

export interface PlanInput {
  questions: Question[];
  questionStates: QuestionStates;
  studyGoal: StudyGoal;
  today: LocalDate;
}

export interface PlanCounts {
  mistakeCount: number;
  reviewCount: number;
  newCount: number;
}

export interface DailyPlan extends PlanCounts {
  /** Distinct questions answered today, in any set or simulation. */
  doneCount: number;
  /** The sum of the mistakes, reviews and new questions left for today. */
  remainingCount: number;
  estimatedMinutes: number;
  unseenCount: number;
  /** New questions per day that reach the coverage goal before the exam; 0 without an exam. */
  requiredDailyCount: number;
  isGoalReachable: boolean;
}

/** Negative after the exam; null without an exam date. */
export function countDaysUntilExam({ examDate }: StudyGoal, today: LocalDate): number | null {
  return examDate === null ? null : toDayNumber(examDate) - toDayNumber(today);
}

/** Returns the last day on which a review can fall due: the eve of an upcoming exam. */
function getLatestDueDay({ studyGoal: { examDate }, today }: PlanInput): number {
  return examDate !== null && examDate >= today ? toDayNumber(examDate) - 1 : Infinity;
}

/** A last answer in the future means that the clock was wrong, so its due date is void. */
function isReviewDue(state: QuestionState, todayNumber: number, latestDueDay: number): boolean {
  return state.lastDay > todayNumber || Math.min(state.dueDay, latestDueDay) <= todayNumber;
}

export interface QuestionPools {
  unseen: Question[];
  mistakes: Question[];
  dueReviews: Question[];
  doneToday: Question[];
}

export function partitionQuestions(input: PlanInput): QuestionPools {
  const todayNumber = toDayNumber(input.today);
  const latestDueDay = getLatestDueDay(input);
  const pools: QuestionPools = { unseen: [], mistakes: [], dueReviews: [], doneToday: [] };
  for (const question of input.questions) {
    const state = input.questionStates[question.id];
    if (!state) pools.unseen.push(question);
    else if (state.lastDay === todayNumber) pools.doneToday.push(question);
    else if (!state.lastCorrect) pools.mistakes.push(question);
    else if (isReviewDue(state, todayNumber, latestDueDay)) pools.dueReviews.push(question);
  }
  return pools;
}

/** Splits a set of up to `setSize`. New questions get at least half, and at least `minNewCount`. */
export function allocateSet(pools: QuestionPools, setSize: number, minNewCount = 0): PlanCounts {
  const requestedNewCount = Math.max(minNewCount, Math.ceil(setSize / 2));
  const repeatSlots = setSize - Math.min(requestedNewCount, pools.unseen.length, setSize);
  const mistakeCount = Math.min(pools.mistakes.length, repeatSlots);
  const reviewCount = Math.min(pools.dueReviews.length, repeatSlots - mistakeCount);
  const newCount = Math.min(pools.unseen.length, setSize - mistakeCount - reviewCount);
  return { mistakeCount, reviewCount, newCount };
}

/** `backlog` is that of the start of the day, so the target stays fixed during the day. */
function calculateDailyTarget(
  { questions, studyGoal, today }: PlanInput,
  backlog: { unseenCount: number; repetitionCount: number },
): { targetCount: number; requiredDailyCount: number } {
  const daysLeft = countDaysUntilExam(studyGoal, today) ?? 0;
  const calculateDailyCount = (count: number): number =>
    daysLeft > 0 ? Math.ceil(count / daysLeft) : 0;
  const seenCount = questions.length - backlog.unseenCount;
  const requiredDailyCount = calculateDailyCount(
    countMissingQuestions(seenCount, questions.length),
  );
  // Each new question is matched by at least one repetition.
  const repetitionCount = Math.max(
    requiredDailyCount,
    calculateDailyCount(backlog.repetitionCount),
  );
  const neededCount = Math.max(BASE_DAILY_COUNT, requiredDailyCount + repetitionCount);
  return { targetCount: Math.min(neededCount, studyGoal.dailyLimit), requiredDailyCount };
}

export function calculateDailyPlan(input: PlanInput): DailyPlan {
  const pools = partitionQuestions(input);
  const todayNumber = toDayNumber(input.today);
  const newTodayCount = pools.doneToday.filter(
    ({ id }) => input.questionStates[id]?.firstDay === todayNumber,
  ).length;
  const unseenCount = pools.unseen.length;
  const doneCount = pools.doneToday.length;
  const { dailyLimit } = input.studyGoal;

  const { targetCount, requiredDailyCount } = calculateDailyTarget(input, {
    unseenCount: unseenCount + newTodayCount,
    repetitionCount: pools.mistakes.length + pools.dueReviews.length + doneCount - newTodayCount,
  });
  // Repetitions outside the plan count toward the target, but do not replace required new questions.
  const minNewCount = Math.min(requiredDailyCount - newTodayCount, dailyLimit - doneCount);
  const counts = allocateSet(pools, Math.max(0, targetCount - doneCount, minNewCount), minNewCount);
  const remainingCount = counts.mistakeCount + counts.reviewCount + counts.newCount;
  return {
    ...counts,
    doneCount,
    remainingCount,
    estimatedMinutes: Math.ceil(remainingCount * MINUTES_PER_QUESTION),
    unseenCount,
    requiredDailyCount,
    isGoalReachable: requiredDailyCount <= dailyLimit,
  };
}
