import * as z from 'zod/mini';

import { splitIntoChunks } from '../domain/collections';
import type { ProgressData } from '../schemas/backup';
import type { KeyValueStore } from '../services/services';
import { ATTEMPTS_PER_CHUNK } from './attemptLog';
import type { DeviceStorage } from './deviceStorage';
import { APP_KEYS, getProgressKeys, parseGeneration } from './keys';

/** Without a readable pointer, the oldest stored generation is the complete one. */
export async function readActiveGeneration(
  storage: DeviceStorage,
  storedKeys: readonly string[],
): Promise<number> {
  const pointer = await storage.readValue(APP_KEYS.generation, z.int());
  const generations = storedKeys.flatMap((key) => parseGeneration(key) ?? []);
  if (pointer !== null && generations.includes(pointer)) return pointer;
  return generations.length === 0 ? 0 : Math.min(...generations);
}

export async function deleteOtherGenerations(
  keyValueStore: KeyValueStore,
  storedKeys: readonly string[],
  activeGeneration: number,
): Promise<void> {
  const staleKeys = storedKeys.filter(
    (key) => (parseGeneration(key) ?? activeGeneration) !== activeGeneration,
  );
  if (staleKeys.length > 0) await keyValueStore.multiRemove(staleKeys);
}

/**
 * Writes `data` as the generation after `activeGeneration`, then switches the pointer to it.
 * If any write fails, this rejects and `activeGeneration` stays active and complete.
 */
export async function writeNextGeneration(
  keyValueStore: KeyValueStore,
  activeGeneration: number,
  data: ProgressData,
): Promise<void> {
  const generation = activeGeneration + 1;
  const keys = getProgressKeys(generation);
  const writeValue = (key: string, value: unknown): Promise<void> =>
    keyValueStore.setItem(key, JSON.stringify(value));
  const deleteIncompleteGenerations = async (): Promise<void> =>
    deleteOtherGenerations(keyValueStore, await keyValueStore.getAllKeys(), activeGeneration);

  await deleteIncompleteGenerations();
  try {
    await writeValue(keys.studyGoal, data.studyGoal);
    await writeValue(keys.bookmarks, data.bookmarks);
    for (const session of data.simulations) {
      await writeValue(`${keys.simulationPrefix}${session.id}`, session);
    }
    for (const [index, chunk] of splitIntoChunks(data.attempts, ATTEMPTS_PER_CHUNK).entries()) {
      await writeValue(`${keys.attemptChunkPrefix}${index}`, chunk);
    }
    await writeValue(APP_KEYS.generation, generation);
  } catch (error) {
    // The usual cause is a full disk, so release the space at once.
    await deleteIncompleteGenerations();
    throw error;
  }
}
