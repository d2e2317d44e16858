import type { KeyValueStorage } from '../services/services';

interface Write {
  key: string;
  /** Null deletes the key. */
  value: string | null;
}

/**
 * Applies writes strictly in order. A failed write stays at the head and blocks the later ones, so
 * the stored data is always a state that the app has been in.
 */
interface WriteQueue {
  enqueueWrite(key: string, value: string | null): void;
  /** Retries a failed write, and resolves to whether all writes are stored. */
  flushWrites(): Promise<boolean>;
  /** Returns the value that `key` has once the queue is empty. */
  readLatest(key: string): Promise<string | null>;
}

export function createWriteQueue(
  keyValueStorage: KeyValueStorage,
  onFlushResult: (error: Error | null) => void,
): WriteQueue {
  const pendingWrites: Write[] = [];
  let lastFlush = Promise.resolve(true);

  async function applyPendingWrites(): Promise<Error | null> {
    try {
      for (let write = pendingWrites[0]; write; write = pendingWrites[0]) {
        if (write.value === null) await keyValueStorage.multiRemove([write.key]);
        else await keyValueStorage.setItem(write.key, write.value);
        pendingWrites.shift();
      }
      return null;
    } catch (cause) {
      return new Error(`Writing the key ${pendingWrites[0]?.key} failed`, { cause });
    }
  }

  function flushWrites(): Promise<boolean> {
    lastFlush = lastFlush.then(async () => {
      const error = await applyPendingWrites();
      onFlushResult(error);
      return error === null;
    });
    return lastFlush;
  }

  function enqueueWrite(key: string, value: string | null): void {
    // Only adjacent writes merge, which keeps the order. The head may be in flight, so it stays.
    if (pendingWrites.length > 1 && pendingWrites[pendingWrites.length - 1]?.key === key) {
      pendingWrites.pop();
    }
    pendingWrites.push({ key, value });
    void flushWrites();
  }

  async function readLatest(key: string): Promise<string | null> {
    const pendingWrite = pendingWrites.filter((write) => write.key === key).pop();
    return pendingWrite ? pendingWrite.value : keyValueStorage.getItem(key);
  }

  return { enqueueWrite, flushWrites, readLatest };
}
