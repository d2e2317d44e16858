import { memoize } from 'es-toolkit/function/memoize';

/** A calendar day as `YYYY-MM-DD`, independent of time zone. Sorts as a string. */
export type LocalDate = string;

export const MS_PER_DAY = 86_400_000;

const STUDY_DAY_START_HOUR = 4;

export function toLocalDate(date: Date): LocalDate {
  const utcMidnight = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcMidnight).toISOString().slice(0, 10);
}

/** Returns the study day of `date`, which runs from 04:00 to 04:00 local time. */
export function toStudyDate(date: Date): LocalDate {
  const dayOffset = date.getHours() < STUDY_DAY_START_HOUR ? -1 : 0;
  return toLocalDate(new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset, 12));
}

/** Returns noon of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  const utc = new Date(localDate);
  return new Date(utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate(), 12);
}

/**
 * Returns the number of days since 1970-01-01, for day arithmetic without daylight saving.
 * Memoised, because the folds and the plan call it for every attempt and every simulation.
 */
export const toDayNumber = memoize(
  (localDate: LocalDate): number => Date.parse(localDate) / MS_PER_DAY,
);

export function fromDayNumber(day: number): LocalDate {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}
