import { chunk } from 'es-toolkit/array/chunk';

import type { KeyValueStorage } from '../services/services';
import { ENTRIES_PER_CHUNK } from './chunkedLog';
import { getProgressKeys, parseGeneration } from './keys';
import type { ProgressData } from './progressData';
import { LOG_NAMES } from './progressLogs';
import { VALUE_NAMES } from './progressValues';

/** Returns the newest committed generation. It reads no value, so a corrupt one has no effect. */
export function findActiveGeneration(storedKeys: readonly string[]): number {
  const generations = new Set(storedKeys.flatMap((key) => parseGeneration(key) ?? []));
  const committed = [...generations].filter((generation) =>
    storedKeys.includes(getProgressKeys(generation).commitMarker),
  );
  return Math.max(0, ...committed);
}

export async function deleteOtherGenerations(
  keyValueStorage: KeyValueStorage,
  activeGeneration: number,
): Promise<void> {
  const staleKeys = (await keyValueStorage.getAllKeys()).filter((key) => {
    const generation = parseGeneration(key);
    return generation !== null && generation !== activeGeneration;
  });
  if (staleKeys.length > 0) await keyValueStorage.multiRemove(staleKeys);
}

/** Bypasses the write queue. The data has no effect until the commit marker is written. */
export async function writeGeneration(
  keyValueStorage: KeyValueStorage,
  generation: number,
  data: ProgressData,
): Promise<void> {
  const keys = getProgressKeys(generation);
  const writeValue = (key: string, value: unknown): Promise<void> =>
    keyValueStorage.setItem(key, JSON.stringify(value));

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
