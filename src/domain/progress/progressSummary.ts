import type { Attempt, StudyReason } from '../../schemas/progress';
import type { Field } from '../../schemas/question';
import { toDayNumber } from '../../utils/localDate';
import { createObservation, MAX_OBSERVATIONS, type Observation } from '../forecast/observations';
import { scheduleReview, type Memory } from './reviewSchedule';

const ACCURACY_WINDOW = 200;
export const TREND_LENGTH = 10;

/** The `…Day` values are day numbers (see `toDayNumber`). */
export interface QuestionState {
  firstCorrect: boolean;
  lastCorrect: boolean;
  timesSeen: number;
  timesCorrect: number;
  /** A review is the first attempt of a later day, when the solution has not just been seen. */
  reviewCount: number;
  correctReviewCount: number;
  /** Position in the log, which orders attempts even if the device's clock was changed. */
  lastAttemptIndex: number;
  firstDay: number;
  lastDay: number;
  dueDay: number;
  memory: Memory;
}

/** Keyed by question ID; a question without an attempt has no entry. */
export type QuestionStates = Record<string, QuestionState>;

interface TrendEntry {
  sessionId: string;
  answeredCount: number;
  correctCount: number;
}

/** The distinct questions practised on one day, by what they were before. */
interface DayCounts extends Record<StudyReason, number> {
  day: number;
}

/** Everything that screens read from the attempt log. Its size does not grow per attempt. */
export interface ProgressSummary {
  attemptCount: number;
  questionStates: QuestionStates;
  /** The results of the last `ACCURACY_WINDOW` attempts. */
  recentResults: boolean[];
  /** Per field, the last `TREND_LENGTH` sessions that contained it, oldest first. */
  trends: Record<Field, TrendEntry[]>;
  studyDays: number[];
  /** The last `MAX_OBSERVATIONS`, oldest first. */
  observations: Observation[];
  /** Of the day of the last counted attempt; read it with `getDayCounts`. */
  latestDayCounts: DayCounts;
}

export const EMPTY_SUMMARY: ProgressSummary = {
  attemptCount: 0,
  questionStates: {},
  recentResults: [],
  trends: { HF1: [], HF2: [], HF3: [], HF4: [], CROSS: [] },
  studyDays: [],
  observations: [],
  latestDayCounts: { day: 0, new: 0, mistake: 0, review: 0 },
};

function updateQuestionState(
  state: QuestionState | undefined,
  attempt: Attempt,
  attemptIndex: number,
): QuestionState {
  const day = toDayNumber(attempt.localDate);
  const elapsedDays = Math.max(0, day - (state?.lastDay ?? day));
  const review = scheduleReview(state?.memory ?? null, elapsedDays, attempt.correct);
  const isReview = elapsedDays > 0;
  return {
    firstCorrect: state?.firstCorrect ?? attempt.correct,
    lastCorrect: attempt.correct,
    timesSeen: (state?.timesSeen ?? 0) + 1,
    timesCorrect: (state?.timesCorrect ?? 0) + Number(attempt.correct),
    reviewCount: (state?.reviewCount ?? 0) + Number(isReview),
    correctReviewCount: (state?.correctReviewCount ?? 0) + Number(isReview && attempt.correct),
    lastAttemptIndex: attemptIndex,
    firstDay: state?.firstDay ?? day,
    lastDay: day,
    dueDay: day + review.intervalDays,
    memory: review.memory,
  };
}

function updateTrend(trend: TrendEntry[], { sessionId, correct }: Attempt): TrendEntry[] {
  const previous = trend.find((entry) => entry.sessionId === sessionId);
  const updated = {
    sessionId,
    answeredCount: (previous?.answeredCount ?? 0) + 1,
    correctCount: (previous?.correctCount ?? 0) + Number(correct),
  };
  return [...trend.filter((entry) => entry !== previous), updated].slice(-TREND_LENGTH);
}

export function getDayCounts(latestDayCounts: DayCounts, day: number): DayCounts {
  return latestDayCounts.day === day ? latestDayCounts : { day, new: 0, mistake: 0, review: 0 };
}

export function getStudyReason(state: QuestionState | undefined): StudyReason {
  if (!state) return 'new';
  return state.lastCorrect ? 'review' : 'mistake';
}

/** Leaves out simulations and closing questions, which the plan accounts for by themselves. */
function updateDayCounts(
  latestDayCounts: DayCounts,
  attempt: Attempt,
  day: number,
  previousState: QuestionState | undefined,
): DayCounts {
  if (attempt.source === 'SIMULATION' || attempt.isAfterLesson) return latestDayCounts;
  if (previousState?.lastDay === day) return latestDayCounts;
  const counts = getDayCounts(latestDayCounts, day);
  const reason = getStudyReason(previousState);
  return { ...counts, [reason]: counts[reason] + 1 };
}

/** Folds `attempts` into a copy of `summary`. */
export function applyAttempts(summary: ProgressSummary, attempts: Attempt[]): ProgressSummary {
  if (attempts.length === 0) return summary;
  const questionStates = { ...summary.questionStates };
  const trends = { ...summary.trends };
  const observations = summary.observations.slice();
  let { attemptCount, studyDays, latestDayCounts } = summary;

  for (const attempt of attempts) {
    const previousState = questionStates[attempt.questionId];
    const state = updateQuestionState(previousState, attempt, attemptCount);
    questionStates[attempt.questionId] = state;
    const observation = createObservation(attempt, state.lastDay, previousState);
    if (observation) observations.push(observation);
    latestDayCounts = updateDayCounts(latestDayCounts, attempt, state.lastDay, previousState);
    if (!attempt.isLookup) trends[attempt.field] = updateTrend(trends[attempt.field], attempt);
    // The day is nearly always the last one, so searching from the end keeps a replay linear.
    if (studyDays.lastIndexOf(state.lastDay) === -1) studyDays = [...studyDays, state.lastDay];
    attemptCount += 1;
  }

  const recentResults = summary.recentResults
    .concat(attempts.map((attempt) => attempt.correct))
    .slice(-ACCURACY_WINDOW);
  return {
    attemptCount,
    questionStates,
    recentResults,
    trends,
    studyDays,
    observations: observations.slice(-MAX_OBSERVATIONS),
    latestDayCounts,
  };
}
