import type { KeyValueStorage } from '../services/services';
import { DROP_MARKER_PREFIX } from './keys';

/**
 * Makes a null from `getItem` reliably mean "missing". After a failed read, AsyncStorage on iOS
 * drops the key from its index and returns null for it, so the wrapper adds each stored key to
 * `knownKeys`, where it stays until the app deletes it. Any later write can store that index, so a
 * marker that names the key for later launches is written first.
 */
export async function trackStoredKeys(
  storage: KeyValueStorage,
  knownKeys: Set<string>,
): Promise<KeyValueStorage> {
  /** Their markers wait for the next write, because until then a restart brings the keys back. */
  const droppedKeys = new Set<string>();

  async function getAllKeys(): Promise<string[]> {
    for (const key of await storage.getAllKeys()) {
      knownKeys.add(key);
      if (key.startsWith(DROP_MARKER_PREFIX)) knownKeys.add(key.slice(DROP_MARKER_PREFIX.length));
    }
    return [...knownKeys];
  }

  async function writeItem(key: string, value: string): Promise<void> {
    await storage.setItem(key, value);
    knownKeys.add(key);
  }

  async function writeDropMarkers(): Promise<void> {
    for (const key of droppedKeys) {
      await writeItem(`${DROP_MARKER_PREFIX}${key}`, 'true');
      droppedKeys.delete(key);
    }
  }

  await getAllKeys();
  return {
    getAllKeys,
    async getItem(key) {
      if (!knownKeys.has(key)) return null;
      const text = await storage.getItem(key);
      if (text !== null || !knownKeys.has(key)) return text;
      droppedKeys.add(key);
      throw new Error(`Listed key ${key} has no value`);
    },
    async setItem(key, value) {
      await writeDropMarkers();
      await writeItem(key, value);
    },
    async multiRemove(keys) {
      await writeDropMarkers();
      const markerKeys = keys.map((key) => `${DROP_MARKER_PREFIX}${key}`);
      const removedKeys = [...markerKeys.filter((key) => knownKeys.has(key)), ...keys];
      for (const key of removedKeys) knownKeys.delete(key);
      await storage.multiRemove(removedKeys);
    },
  };
}
