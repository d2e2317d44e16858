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
  { key, revision }: { key: string; revision: number },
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
      storedContent = JSON.parse(json) as T;
      return storedContent;
    },
    async saveContent(content) {
      if (!(await storage.flushWrites()) || isEqual(content, storedContent)) return;
      // On iOS, a write after a failed read keeps a restart from bringing the value back.
      if ((await storage.listFailedKeys()).length > 0) return;
      const json = JSON.stringify(content);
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
