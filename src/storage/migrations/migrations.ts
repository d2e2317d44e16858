import type { RawProgress } from './rawProgress';
import { migrateToVersion2 } from './version2';

/**
 * The entry at index `n` converts version `n + 1` to the next. A migration is pure, passes on what
 * it cannot interpret, and reads `attempts` without changing them. It is also idempotent, because
 * it runs again on newer values when an unreadable older one has become readable.
 */
const MIGRATIONS: ((progress: RawProgress) => RawProgress)[] = [migrateToVersion2];

/** The version of both the device storage and the backup file. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateProgress(progress: RawProgress, version: number): RawProgress {
  return MIGRATIONS.slice(version - 1).reduce((current, migrate) => migrate(current), progress);
}
