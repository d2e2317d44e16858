import { chunk } from 'es-toolkit/array/chunk';
import * as z from 'zod/mini';

import { attemptSchema, type Attempt } from '../schemas/progress';
import type { DeviceStorage } from './deviceStorage';
import { listKeySuffixes } from './keys';

export const ATTEMPTS_PER_CHUNK = 50;

const chunkSchema = z.array(attemptSchema);

/** Identifies an attempt in the log. */
export interface LogPosition {
  chunkIndex: number;
  attemptId: string;
}

/** An append-only log in fixed-size chunks, so that an append rewrites only the last chunk. */
export interface AttemptLog {
  appendAttempts(attempts: Attempt[]): void;
  readAllAttempts(): Promise<Attempt[]>;
  /** Returns null if the log does not contain `position`. */
  readAttemptsAfter(position: LogPosition): Promise<Attempt[] | null>;
  /** Returns null for an empty log. */
  getEndPosition(): LogPosition | null;
}

export async function openAttemptLog(
  storage: DeviceStorage,
  keyPrefix: string,
  storedKeys: readonly string[],
): Promise<AttemptLog> {
  const readStoredChunk = async (index: number): Promise<Attempt[]> =>
    (await storage.readValue(`${keyPrefix}${index}`, chunkSchema)) ?? [];

  let lastIndex = Math.max(0, ...listKeySuffixes(storedKeys, keyPrefix).map(Number));
  let lastChunk = await readStoredChunk(lastIndex);
  // An unreadable last chunk is not written to.
  if (lastChunk.length === 0 && storedKeys.includes(`${keyPrefix}${lastIndex}`)) lastIndex += 1;

  async function readFromChunk(firstIndex: number): Promise<Attempt[]> {
    const chunks: Attempt[][] = [];
    for (let index = firstIndex; index < lastIndex; index += 1) {
      chunks.push(await readStoredChunk(index));
    }
    return [...chunks, lastChunk].flat();
  }

  return {
    appendAttempts(attempts) {
      const firstIndex = lastIndex;
      chunk([...lastChunk, ...attempts], ATTEMPTS_PER_CHUNK).forEach((chunk, offset) => {
        const isUnchanged = offset === 0 && chunk.length === lastChunk.length;
        lastIndex = firstIndex + offset;
        lastChunk = chunk;
        if (!isUnchanged) storage.writeValue(`${keyPrefix}${lastIndex}`, chunk);
      });
    },
    readAllAttempts: () => readFromChunk(0),
    async readAttemptsAfter({ chunkIndex, attemptId }) {
      const attempts = await readFromChunk(chunkIndex);
      const index = attempts.findIndex((attempt) => attempt.id === attemptId);
      return index === -1 ? null : attempts.slice(index + 1);
    },
    getEndPosition() {
      const lastAttempt = lastChunk[lastChunk.length - 1];
      return lastAttempt ? { chunkIndex: lastIndex, attemptId: lastAttempt.id } : null;
    },
  };
}
