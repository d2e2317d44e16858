import * as z from 'zod/mini';

import { parseJson } from '../utils/json';
import type { Services } from '../services/services';
import { APP_KEYS, UNREADABLE_KEY_PREFIX } from './keys';
import { createWriteQueue } from './writeQueue';

const STORAGE_VERSION = 1;

export class NewerStorageVersionError extends Error {}

export type StorageServices = Pick<Services, 'keyValueStorage' | 'cryptography'>;

export interface StorageListeners {
  onFlushResult(isStored: boolean): void;
  onUnreadableValue(): void;
}

/** Validated JSON values on top of the write queue. */
export interface DeviceStorage {
  /** Returns null for a missing value, and for an unreadable one after preserving it. */
  readValue<T>(key: string, schema: z.ZodMiniType<T>): Promise<T | null>;
  writeValue(key: string, value: unknown): void;
  deleteValue(key: string): void;
  /** Resolves to whether all writes so far are stored. */
  flushWrites(): Promise<boolean>;
}

/** Rejects with `NewerStorageVersionError`, without writing, if a newer app wrote the data. */
export async function openDeviceStorage(
  { keyValueStorage, cryptography }: StorageServices,
  listeners: StorageListeners,
): Promise<DeviceStorage> {
  const queue = createWriteQueue(keyValueStorage, listeners.onFlushResult);

  /** iOS rejects the read of a value whose bytes are damaged; such a value cannot be copied. */
  async function readText(key: string): Promise<string | null> {
    try {
      return await queue.readLatest(key).catch(() => queue.readLatest(key));
    } catch {
      // Rejects if the whole storage is failing, and not only this value.
      await keyValueStorage.getAllKeys();
      listeners.onUnreadableValue();
      return null;
    }
  }

  const storage: DeviceStorage = {
    async readValue(key, schema) {
      const text = await readText(key);
      if (text === null) return null;
      const result = schema.safeParse(parseJson(text));
      if (result.success) return result.data;
      queue.enqueueWrite(`${UNREADABLE_KEY_PREFIX}${cryptography.createUuid()}:${key}`, text);
      queue.enqueueWrite(key, null);
      listeners.onUnreadableValue();
      return null;
    },
    writeValue: (key, value) => queue.enqueueWrite(key, JSON.stringify(value)),
    deleteValue: (key) => queue.enqueueWrite(key, null),
    flushWrites: queue.flushWrites,
  };

  const version = await storage.readValue(APP_KEYS.version, z.int());
  if (version === null) storage.writeValue(APP_KEYS.version, STORAGE_VERSION);
  else if (version > STORAGE_VERSION) {
    throw new NewerStorageVersionError(`Storage version ${version} exceeds ${STORAGE_VERSION}`);
  }
  return storage;
}
