import { BACKUP_FORMAT, backupCoreSchema, backupHeaderSchema } from '../schemas/backup';
import { simulationSchema } from '../schemas/progress';
import * as z from '../schemas/zod';
import { parseJson } from '../utils/json';
import { FORMAT_VERSION, migrateProgress } from './migrations/migrations';
import type { RawProgress } from './migrations/rawProgress';
import type { ProgressData } from './progressData';
import { createLogEntries, getLogDeclaration, LOG_NAMES } from './progressLogs';
import { createValues, getValueDeclaration } from './progressValues';

export const MAX_BACKUP_BYTES = 50_000_000;

/** An import was refused because the merged progress would no longer fit in a backup file. */
export class BackupSizeError extends Error {}

export interface Backup extends ProgressData {
  exportedAt: string;
}

export type BackupProblem = 'tooLarge' | 'truncated' | 'unknownFormat' | 'newer' | 'damaged';
type BackupParseResult = { backup: Backup } | { problem: BackupProblem; cause?: unknown };

export function serializeBackup(data: ProgressData, exportDate: Date): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: FORMAT_VERSION,
    exportedAt: exportDate.toISOString(),
    ...data,
  });
}

export function assertBackupSize(data: ProgressData): void {
  const byteSize = new TextEncoder().encode(serializeBackup(data, new Date(0))).length;
  if (byteSize > MAX_BACKUP_BYTES) {
    throw new BackupSizeError(`A backup of ${byteSize} bytes exceeds ${MAX_BACKUP_BYTES} bytes`);
  }
}

/** Validates first, because `parse` collects every error, which can exhaust the memory. */
function parseField<T>(name: string, schema: z.ZodMiniType<T>, json: unknown): T {
  if (!z.validate(schema, json)) throw new Error(`The backup field ${name} is invalid`);
  return schema.parse(json);
}

/** The schema's input type is its output type, so the entries need no second pass with `parse`. */
function validateEntries<T>(name: string, entrySchema: z.ZodMiniType<T, T>, json: unknown): T[] {
  if (!Array.isArray(json)) throw new Error(`The backup field ${name} is not an array`);
  const isValid = json.every((entry) => z.validate(entrySchema, entry));
  if (!isValid) throw new Error(`The backup field ${name} is invalid`);
  return json;
}

/** Throws at the first error. A value or log that was declared after the export is left empty. */
function parseProgress(raw: RawProgress): ProgressData {
  const data = {
    ...createValues((name) => {
      const { schema, defaultValue } = getValueDeclaration(name);
      return name in raw ? parseField(name, schema, raw[name]) : defaultValue;
    }),
    ...createLogEntries((name) =>
      name in raw ? validateEntries(name, getLogDeclaration(name).entrySchema, raw[name]) : [],
    ),
    simulations: validateEntries('simulations', simulationSchema, raw.simulations),
  };
  for (const name of [...LOG_NAMES, 'simulations' as const]) {
    if (new Set(data[name].map(({ id }) => id)).size < data[name].length) {
      throw new Error(`The backup field ${name} repeats an ID`);
    }
  }
  return data;
}

export function parseBackup(fileText: string): BackupParseResult {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  const json = parseJson(text);
  if (json === undefined) {
    return { problem: text === '' || text.includes(BACKUP_FORMAT) ? 'truncated' : 'unknownFormat' };
  }
  const { data: file } = backupHeaderSchema.safeParse(json);
  if (!file) return { problem: 'unknownFormat' };
  if (file.version > FORMAT_VERSION) return { problem: 'newer' };
  try {
    const { exportedAt, attempts } = backupCoreSchema.parse(file);
    const data = parseProgress(migrateProgress({ ...file, attempts }, file.version));
    return { backup: { ...data, exportedAt } };
  } catch (cause) {
    return { problem: 'damaged', cause };
  }
}
