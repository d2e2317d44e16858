import { chunk } from 'es-toolkit/array/chunk';

import type { ProgressData } from '../schemas/backup';
import type { KeyValueStorage } from '../services/services';
import { ATTEMPTS_PER_CHUNK } from './attemptLog';
import { getProgressKeys, parseGeneration } from './keys';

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

/** The data has no effect until `commitGeneration`. */
export async function writeGeneration(
  keyValueStorage: KeyValueStorage,
  generation: number,
  data: ProgressData,
): Promise<void> {
  const keys = getProgressKeys(generation);
  const writeValue = (key: string, value: unknown): Promise<void> =>
    keyValueStorage.setItem(key, JSON.stringify(value));

  await writeValue(keys.studyGoal, data.studyGoal);
  await writeValue(keys.bookmarks, data.bookmarks);
  for (const session of data.simulations) {
    await writeValue(`${keys.simulationPrefix}${session.id}`, session);
  }
  for (const [index, attempts] of chunk(data.attempts, ATTEMPTS_PER_CHUNK).entries()) {
    await writeValue(`${keys.attemptChunkPrefix}${index}`, attempts);
  }
}

export function commitGeneration(
  keyValueStorage: KeyValueStorage,
  generation: number,
): Promise<void> {
  return keyValueStorage.setItem(getProgressKeys(generation).commitMarker, 'true');
}
