import type { OpenSimulation } from '../../schemas/progress';
import type { UpdateCheck } from '../../schemas/purchase';
import { MS_PER_DAY } from '../../utils/localDate';
import { hasAllQuestions, type Catalog } from '../content/catalog';

const MS_PER_WEEK = 7 * MS_PER_DAY;

interface UpdateSchedule {
  /** When the backend last confirmed the order. */
  verifiedAt: string;
  lastCheck: UpdateCheck | null;
  installedVersion: number;
  /** The version of the free pack in the app's bundle. */
  bundledVersion: number;
}

/** The absolute value keeps a clock that was set back from extending the week. */
function isWithinWeek(timestamp: string, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(timestamp)) < MS_PER_WEEK;
}

export function isUpdateCheckDue(schedule: UpdateSchedule, now: Date): boolean {
  const { verifiedAt, lastCheck, installedVersion, bundledVersion } = schedule;
  const knownVersion = Math.max(installedVersion, lastCheck?.latestPack?.version ?? 0);
  if (knownVersion < bundledVersion) return true;
  return !isWithinWeek(verifiedAt, now) && !(lastCheck && isWithinWeek(lastCheck.checkedAt, now));
}

/**
 * An update could change the tasks of `simulation`, so it waits. It does not wait for one that has
 * been unused for a week, or that lacks questions which the update may bring.
 */
export function isUpdateBlocked(
  simulation: OpenSimulation | null,
  catalog: Catalog,
  now: Date,
): boolean {
  if (!simulation || !hasAllQuestions(catalog, simulation.questionIds)) return false;
  const lastUsedAt = simulation.updatedAt ?? simulation.startedAt;
  return simulation.status === 'IN_PROGRESS' || isWithinWeek(lastUsedAt, now);
}
