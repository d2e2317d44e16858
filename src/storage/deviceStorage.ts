import type { Services } from '../services/services';
import { parseJson } from '../utils/json';
import { getFallbackKey, getSkipMarkerKey, UNREADABLE_KEY_PREFIX } from './keys';
import type { StoredValue } from './storedValue';
import { createWriteQueue } from './writeQueue';

export class StorageReadError extends Error {
  readonly keys: string[];

  constructor(keys: string[], cause: unknown) {
    super(`Reading failed for the keys ${keys.join(', ')}`, { cause });
    this.keys = keys;
  }
}

export type StorageServices = Pick<Services, 'keyValueStorage' | 'cryptography'>;

interface StorageOptions {
  /** The user has chosen to continue without the values that cannot be read. */
  skipsFailedReads?: boolean;
  /** `error` is null if all writes are stored. */
  onFlushResult(error: Error | null): void;
  onInvalidValue(): void;
}

type ReadResult = { status: 'found'; text: string } | { status: 'missing' | 'failed' };

/** Validated JSON values on top of the write queue. */
export interface DeviceStorage {
  /**
   * Returns the default for a missing value. An invalid one is first copied to another key. After a
   * failed read, the value's fallback key takes its reads and writes, until a later read succeeds
   * and merges the two.
   */
  readValue<T>(declaration: StoredValue<T>): Promise<T>;
  /** Null deletes the value. */
  writeValue<T>(declaration: StoredValue<T>, value: NoInfer<T>): void;
  readText(key: string): Promise<ReadResult>;
  /** Null deletes the key. */
  writeText(key: string, text: string | null): void;
  /** Returns an error for the keys that start with `keyPrefix` and whose last read failed. */
  findReadError(keyPrefix: string): StorageReadError | null;
  /** Lists the keys whose last read failed, without those that the user has chosen to skip. */
  listFailedKeys(): Promise<string[]>;
  /** Rejects with `StorageReadError` if a read has failed that the user has not chosen to skip. */
  assertNoFailedRead(): Promise<void>;
  /** Resolves to whether all writes so far are stored. */
  flushWrites(): Promise<boolean>;
}

export function createDeviceStorage(
  { keyValueStorage, cryptography }: StorageServices,
  options: StorageOptions,
): DeviceStorage {
  const queue = createWriteQueue(keyValueStorage, options.onFlushResult);
  /** The keys whose last read failed, each with its cause. */
  const readFailures = new Map<string, unknown>();

  async function readText(key: string, isRequired = false): Promise<ReadResult> {
    try {
      const text = await queue.readLatest(key).catch(() => queue.readLatest(key));
      if (text === null && isRequired) throw new Error(`Required key ${key} is missing`);
      readFailures.delete(key);
      return text === null ? { status: 'missing' } : { status: 'found', text };
    } catch (error) {
      readFailures.set(key, error);
      return { status: 'failed' };
    }
  }

  function writeText(key: string, text: string | null): void {
    if (!readFailures.has(key)) return queue.enqueueWrite(key, text);
    writeText(getFallbackKey(key), text);
    if (text !== null) return;
    readFailures.delete(key);
    queue.enqueueWrite(key, null);
  }

  /** A marker whose own read fails exists too. */
  function hasSkipMarker(key: string): Promise<boolean> {
    return queue.readLatest(getSkipMarkerKey(key)).then(Boolean, () => true);
  }

  function writeValue<T>({ key }: StoredValue<T>, value: T): void {
    writeText(key, value === null ? null : JSON.stringify(value));
  }

  async function parseValue<T>(declaration: StoredValue<T>, text: string): Promise<T> {
    const json = parseJson(text);
    if (await declaration.isKnownValid?.(text)) return json as T;
    const result = declaration.schema.safeParse(json);
    if (result.success) return result.data;
    const value = declaration.salvage?.(json) ?? declaration.defaultValue;
    writeText(`${UNREADABLE_KEY_PREFIX}${cryptography.createUuid()}:${declaration.key}`, text);
    writeValue(declaration, value);
    options.onInvalidValue();
    return value;
  }

  async function readValue<T>(declaration: StoredValue<T>): Promise<T> {
    const { key, defaultValue, isRequired } = declaration;
    const fallback = { ...declaration, key: getFallbackKey(key), isRequired: false };
    const result = await readText(key, isRequired);
    if (result.status === 'failed') return readValue(fallback);

    const value =
      result.status === 'found' ? await parseValue(declaration, result.text) : defaultValue;
    if (await hasSkipMarker(key)) writeText(getSkipMarkerKey(key), null);
    if ((await readText(fallback.key)).status === 'missing') return value;
    const mergedValue = declaration.merge(await readValue(fallback), value);
    writeValue(declaration, mergedValue);
    if (!readFailures.has(fallback.key)) writeText(fallback.key, null);
    return mergedValue;
  }

  function findReadError(keyPrefix: string): StorageReadError | null {
    const keys = [...readFailures.keys()].filter((key) => key.startsWith(keyPrefix));
    return keys[0] ? new StorageReadError(keys, readFailures.get(keys[0])) : null;
  }

  async function listFailedKeys(): Promise<string[]> {
    const keys: string[] = [];
    for (const key of readFailures.keys()) {
      if (!(await hasSkipMarker(key))) keys.push(key);
    }
    return keys;
  }

  return {
    readValue,
    writeValue,
    readText,
    writeText,
    findReadError,
    listFailedKeys,
    async assertNoFailedRead() {
      for (const key of await listFailedKeys()) {
        if (!options.skipsFailedReads) throw new StorageReadError([key], readFailures.get(key));
        writeText(getSkipMarkerKey(key), 'true');
      }
    },
    flushWrites: queue.flushWrites,
  };
}
