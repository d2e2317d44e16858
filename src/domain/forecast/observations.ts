import type { Attempt } from '../../schemas/progress';

/** An earlier repeat mostly shows that the solution is remembered. */
export const MIN_REPEAT_INTERVAL_DAYS = 21;
/** Older observations would have less than 1 % of a new one's weight. */
export const MAX_OBSERVATIONS = 1500;

/** An attempt that the forecast rests on. */
export interface Observation extends Pick<Attempt, 'questionId' | 'correct' | 'isAfterLesson'> {
  /** A day number; see `toDayNumber`. */
  day: number;
  /** 1 for the question's first attempt. */
  attemptNumber: number;
}

/** Returns null unless `attempt` is a question's first, or a repeat after weeks. */
export function createObservation(
  { questionId, correct, isAfterLesson }: Attempt,
  day: number,
  previousState: { lastDay: number; timesSeen: number } | undefined,
): Observation | null {
  if (previousState && day - previousState.lastDay < MIN_REPEAT_INTERVAL_DAYS) return null;
  const attemptNumber = (previousState?.timesSeen ?? 0) + 1;
  return { questionId, correct, day, attemptNumber, ...(isAfterLesson && { isAfterLesson }) };
}
