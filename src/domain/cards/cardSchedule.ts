import { Rating } from 'ts-fsrs';

import type { CardRating } from '../../schemas/courseProgress';
import { scheduler, type Memory } from '../progress/reviewSchedule';

const FSRS_GRADES = { again: Rating.Again, hard: Rating.Hard, good: Rating.Good } as const;

/** The `…Day` values are day numbers (see `toDayNumber`). */
export interface CardSchedule {
  memory: Memory;
  lastDay: number;
  dueDay: number;
}

/**
 * Applies `rating` on `day`; `schedule` is undefined for a new card. After `again` the card stays
 * due, and `good` always gives a longer interval than `hard`.
 */
export function scheduleCard(
  schedule: CardSchedule | undefined,
  rating: CardRating,
  day: number,
): CardSchedule {
  const elapsedDays = Math.max(0, day - (schedule?.lastDay ?? day));
  const memory = scheduler.next_state(schedule?.memory ?? null, elapsedDays, FSRS_GRADES[rating]);
  if (rating === 'again') return { memory, lastDay: day, dueDay: day };
  const dueDay = day + scheduler.next_interval(memory.stability, elapsedDays);
  const minDueDay = rating === 'good' ? scheduleCard(schedule, 'hard', day).dueDay + 1 : day;
  return { memory, lastDay: day, dueDay: Math.max(dueDay, minDueDay) };
}

export function getIntervalDays(
  schedule: CardSchedule | undefined,
  rating: CardRating,
  day: number,
): number {
  return scheduleCard(schedule, rating, day).dueDay - day;
}
