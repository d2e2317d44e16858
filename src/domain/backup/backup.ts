import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
  type Backup,
  type ProgressData,
} from '../../schemas/backup';
import { parseJson } from '../../utils/json';
import { isFinished } from '../simulation/simulationResult';

export const MAX_BACKUP_BYTES = 50_000_000;

export type BackupProblem = 'tooLarge' | 'truncated' | 'unknownFormat' | 'newer' | 'damaged';
export type BackupParseResult = { backup: Backup } | { problem: BackupProblem };

export function serializeBackup(data: ProgressData, exportDate: Date): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: exportDate.toISOString(),
    ...data,
  };
  return JSON.stringify(backup);
}

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}

function isConsistent({ attempts, simulations, bookmarks }: Backup): boolean {
  return (
    !hasDuplicates(attempts.map(({ id }) => id)) &&
    !hasDuplicates(simulations.map(({ id }) => id)) &&
    !hasDuplicates(bookmarks) &&
    simulations.filter((session) => !isFinished(session)).length <= 1
  );
}

export function parseBackup(fileText: string): BackupParseResult {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  const json = parseJson(text);
  if (json === undefined) {
    return { problem: text === '' || text.includes(BACKUP_FORMAT) ? 'truncated' : 'unknownFormat' };
  }
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) return { problem: 'unknownFormat' };
  if (header.data.version > BACKUP_VERSION) return { problem: 'newer' };
  const { data: backup } = backupSchema.safeParse(json);
  return backup && isConsistent(backup) ? { backup } : { problem: 'damaged' };
}
