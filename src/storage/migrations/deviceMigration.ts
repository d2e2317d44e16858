import { union } from 'es-toolkit/array/union';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import * as z from '../../schemas/zod';
import { parseJson } from '../../utils/json';
import type { DeviceStorage } from '../deviceStorage';
import { findActiveGeneration } from '../generations';
import {
  getProgressKeys,
  listKeySuffixes,
  MIGRATION_JOURNAL_KEY,
  VERSION_KEY,
  type ProgressKeys,
} from '../keys';
import { declareNullableValue } from '../storedValue';
import { FORMAT_VERSION, migrateProgress } from './migrations';
import type { RawProgress } from './rawProgress';

export class NewerStorageVersionError extends Error {}

/** The text that each key has after a migration; null deletes the key. */
type Journal = Record<string, string | null>;

const VERSION = declareNullableValue(VERSION_KEY, z.int().check(z.positive()));
const JOURNAL = declareNullableValue<Journal>(
  MIGRATION_JOURNAL_KEY,
  z.record(z.string(), z.nullable(z.string())),
);

async function readRawProgress(
  storage: DeviceStorage,
  keys: ProgressKeys,
  storedKeys: readonly string[],
): Promise<RawProgress> {
  async function readJson(name: string): Promise<unknown> {
    const result = await storage.readText(`${keys.prefix}${name}`);
    return result.status === 'found' ? parseJson(result.text) : undefined;
  }

  const chunkIndexes = listKeySuffixes(storedKeys, `${keys.prefix}attempts:`).map(Number);
  chunkIndexes.sort((first, second) => first - second);
  const chunks = await Promise.all(chunkIndexes.map((index) => readJson(`attempts:${index}`)));
  const progress: RawProgress = { attempts: chunks.filter(Array.isArray).flat() };

  const dataKeys = storedKeys.filter(
    (key) => key !== keys.historySnapshot && key !== keys.commitMarker,
  );
  const valueNames = listKeySuffixes(dataKeys, keys.prefix).filter((name) => !name.includes(':'));
  for (const name of valueNames) progress[name] = await readJson(name);
  return progress;
}

async function createJournal(
  storage: DeviceStorage,
  storedKeys: readonly string[],
  version: number,
): Promise<Journal> {
  const keys = getProgressKeys(findActiveGeneration(storedKeys));
  const progress = await readRawProgress(storage, keys, storedKeys);
  await storage.assertNoFailedRead();
  const migrated = migrateProgress(progress, version);
  const journal: Journal = {};
  for (const name of union(Object.keys(progress), Object.keys(migrated))) {
    if (isEqual(migrated[name], progress[name])) continue;
    journal[`${keys.prefix}${name}`] = JSON.stringify(migrated[name]) ?? null;
  }
  // The version stays while a value is unreadable, so that a later launch migrates that value.
  if (storage.findReadError(keys.prefix) ?? storage.findReadError(VERSION.key)) return journal;
  return { ...journal, [VERSION.key]: String(FORMAT_VERSION) };
}

function applyJournal(storage: DeviceStorage, journal: Journal): void {
  for (const [key, text] of Object.entries(journal)) storage.writeText(key, text);
  storage.writeValue(JOURNAL, null);
}

/**
 * Brings the stored data to the current version. All changes are first stored as one value, the
 * journal, so the launch after a kill completes them. Rejects with `NewerStorageVersionError`,
 * without writing, if a newer app wrote the data.
 */
export async function migrateDeviceStorage(
  storage: DeviceStorage,
  storedKeys: readonly string[],
): Promise<void> {
  const storedVersion = await storage.readValue(VERSION);
  // An unreadable version may be the first one, and a migration leaves newer values unchanged.
  const version = storage.findReadError(VERSION.key) ? 1 : storedVersion;
  if (version !== null && version > FORMAT_VERSION) {
    throw new NewerStorageVersionError(`Storage version ${version} exceeds ${FORMAT_VERSION}`);
  }
  const interruptedJournal = await storage.readValue(JOURNAL);
  await storage.assertNoFailedRead();
  // A later launch completes an unreadable journal.
  if (storage.findReadError(JOURNAL.key)) return;

  if (interruptedJournal) {
    applyJournal(storage, interruptedJournal);
    // An older app may have written the journal, so further migrations may follow.
    await migrateDeviceStorage(storage, union(storedKeys, Object.keys(interruptedJournal)));
  } else if (version === null) {
    storage.writeValue(VERSION, FORMAT_VERSION);
  } else if (version < FORMAT_VERSION) {
    const journal = await createJournal(storage, storedKeys, version);
    storage.writeValue(JOURNAL, journal);
    applyJournal(storage, journal);
  }
}
