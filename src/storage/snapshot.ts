import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { DeviceStorage, StorageServices } from './deviceStorage';

const CHECKSUM_LENGTH = 64;

/** A checksummed cache of something that the launch could also compute from the stored data. */
interface Snapshot<T> {
  /** Returns null if the snapshot is missing, unreadable, damaged or of another revision. */
  readContent(): Promise<T | null>;
  /** Does nothing if an earlier write is not stored, because `content` may describe it. */
  saveContent(content: T): Promise<void>;
}

/** Converts a snapshot's content to the JSON value that is stored, and back. */
export interface SnapshotCodec<T, Stored = unknown> {
  encode(content: T): Stored;
  decode(stored: Stored): T;
}

interface SnapshotOptions<T> {
  key: string;
  revision: number;
  /** Without it, the content is stored as it is. */
  codec?: SnapshotCodec<T>;
}

/** A native checksum is several times faster than validating `text` with a schema. */
export function calculateChecksum(
  { cryptography }: StorageServices,
  text: string,
): Promise<string> {
  return cryptography.calculateSha256(new TextEncoder().encode(text));
}

export function createSnapshot<T>(
  services: StorageServices,
  storage: DeviceStorage,
  { key, revision, codec }: SnapshotOptions<T>,
): Snapshot<T> {
  const { keyValueStorage } = services;
  /** The app saves after each launch, when the content is mostly unchanged. */
  let storedContent: T | null = null;

  return {
    async readContent() {
      const text = await keyValueStorage.getItem(key).catch(() => null);
      if (text === null) return null;
      const json = text.slice(CHECKSUM_LENGTH);
      if (!text.startsWith(await calculateChecksum(services, `${revision}${json}`))) return null;
      const stored: unknown = JSON.parse(json);
      storedContent = codec ? codec.decode(stored) : (stored as T);
      return storedContent;
    },
    async saveContent(content) {
      if (!(await storage.flushWrites()) || isEqual(content, storedContent)) return;
      // On iOS, a write after a failed read keeps a restart from bringing the value back.
      if ((await storage.listFailedKeys()).length > 0) return;
      const json = JSON.stringify(codec ? codec.encode(content) : content);
      const checksum = await calculateChecksum(services, `${revision}${json}`);
      try {
        await keyValueStorage.setItem(key, `${checksum}${json}`);
        storedContent = content;
      } catch {
        // This only slows the next launch. In the write queue, it would block the answers.
      }
    },
  };
}
