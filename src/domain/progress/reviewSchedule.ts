import { fsrs, Rating } from 'ts-fsrs';

export interface Memory {
  stability: number;
  difficulty: number;
}

/** Schedules both questions and cards. */
export const scheduler = fsrs({ enable_fuzz: false });

/** Applies one answer to the FSRS memory state; `memory` is null for a first answer. */
export function scheduleReview(
  memory: Memory | null,
  elapsedDays: number,
  isCorrect: boolean,
): { memory: Memory; intervalDays: number } {
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const nextMemory = scheduler.next_state(memory, elapsedDays, rating);
  return {
    memory: nextMemory,
    intervalDays: scheduler.next_interval(nextMemory.stability, elapsedDays),
  };
}
