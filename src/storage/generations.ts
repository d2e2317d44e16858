import { chunk } from 'es-toolkit/array/chunk';

import type { KeyValueStorage } from '../services/services';
import { ENTRIES_PER_CHUNK } from './chunkedLog';
import { COMMIT_MARKER_NAME, getProgressKeys, parseGeneration } from './keys';
import type { ProgressData } from './progressData';
import { LOG_NAMES } from './progressLogs';
import { VALUE_NAMES } from './progressValues';

/** Returns the newest committed generation. It reads no value, so a corrupt one has no effect. */
export function findActiveGeneration(storedKeys: readonly string[]): number {
  const markerKeys = storedKeys.filter((key) => key.endsWith(COMMIT_MARKER_NAME));
  const committed = markerKeys
    .flatMap((key) => parseGeneration(key) ?? [])
    .filter((generation) => markerKeys.includes(getProgressKeys(generation).commitMarker));
  return Math.max(0, ...committed);
}

/** Lists the keys itself if `storedKeys` is omitted. */
export async function deleteOtherGenerations(
  keyValueStorage: KeyValueStorage,
  activeGeneration: number,
  storedKeys?: readonly string[],
): Promise<void> {
  const { prefix } = getProgressKeys(activeGeneration);
  const staleKeys = (storedKeys ?? (await keyValueStorage.getAllKeys())).filter(
    (key) => !key.startsWith(prefix) && parseGeneration(key) !== null,
  );
  if (staleKeys.length > 0) await keyValueStorage.multiRemove(staleKeys);
}

/**
 * Bypasses the write queue, and rejects unless each value reads back unchanged. The data has no
 * effect until the commit marker is written.
 */
export async function writeGeneration(
  keyValueStorage: KeyValueStorage,
  generation: number,
  data: ProgressData,
): Promise<void> {
  const keys = getProgressKeys(generation);

  async function writeValue(key: string, value: unknown): Promise<void> {
    const text = JSON.stringify(value);
    await keyValueStorage.setItem(key, text);
    if ((await keyValueStorage.getItem(key)) !== text) {
      throw new Error(`The key ${key} does not hold the value that was written`);
    }
  }

  for (const name of VALUE_NAMES) await writeValue(`${keys.prefix}${name}`, data[name]);
  for (const session of data.simulations) {
    await writeValue(`${keys.simulationPrefix}${session.id}`, session);
  }
  for (const name of LOG_NAMES) {
    for (const [index, entries] of chunk<unknown>(data[name], ENTRIES_PER_CHUNK).entries()) {
      await writeValue(`${keys.prefix}${name}:${index}`, entries);
    }
  }
}
