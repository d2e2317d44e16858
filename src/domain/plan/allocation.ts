import { sumBy } from 'es-toolkit/math/sumBy';
import { mapValues } from 'es-toolkit/object/mapValues';

export type Activity = 'mistakes' | 'lessons' | 'newQuestions' | 'reviews' | 'cards';

export interface Demand {
  /** What today has already spent on the activity. */
  spentMinutes: number;
  /** Returns the duration of the open item at `index`, or undefined past the last one. */
  getItemMinutes(index: number): number | undefined;
}

/** Lets an activity grow to `maxRatio` of the day, or without a limit of its own. */
export interface Round {
  activity: Activity;
  /** It does not apply to the activity's first item of the day. */
  maxRatio?: number;
}

interface Allotment {
  count: number;
  minutes: number;
}

/**
 * Divides what is left of `dailyMinutes` among the open items, round by round. Spent time counts
 * toward the limits, so doing an allotted item changes no other allotment.
 */
export function allocateMinutes(
  dailyMinutes: number,
  demands: Record<Activity, Demand>,
  rounds: Round[],
): Record<Activity, Allotment> {
  const allotments = mapValues(demands, (): Allotment => ({ count: 0, minutes: 0 }));
  let freeMinutes = dailyMinutes - sumBy(Object.values(demands), (demand) => demand.spentMinutes);
  for (const { activity, maxRatio = 1 } of rounds) {
    const { spentMinutes, getItemMinutes } = demands[activity];
    const allotment = allotments[activity];
    while (true) {
      const itemMinutes = getItemMinutes(allotment.count);
      if (itemMinutes === undefined || itemMinutes > freeMinutes) break;
      const usedMinutes = spentMinutes + allotment.minutes;
      if (usedMinutes > 0 && usedMinutes + itemMinutes > maxRatio * dailyMinutes) break;
      allotment.count += 1;
      allotment.minutes += itemMinutes;
      freeMinutes -= itemMinutes;
    }
  }
  return allotments;
}
