import type { KeyValueStorage } from '../services/services';

/**
 * Makes a null from `getItem` reliably mean "missing". After a failed read, AsyncStorage on iOS
 * stops listing the key and returns null for it, so the wrapper remembers each key in `knownKeys`
 * until the app deletes it.
 */
export async function trackStoredKeys(
  storage: KeyValueStorage,
  knownKeys = new Set<string>(),
): Promise<KeyValueStorage> {
  async function getAllKeys(): Promise<string[]> {
    for (const key of await storage.getAllKeys()) knownKeys.add(key);
    return [...knownKeys];
  }

  await getAllKeys();
  return {
    getAllKeys,
    async getItem(key) {
      if (!knownKeys.has(key)) return null;
      const text = await storage.getItem(key);
      if (text === null && knownKeys.has(key)) throw new Error(`Listed key ${key} has no value`);
      return text;
    },
    async setItem(key, value) {
      await storage.setItem(key, value);
      knownKeys.add(key);
    },
    multiRemove(keys) {
      for (const key of keys) knownKeys.delete(key);
      return storage.multiRemove(keys);
    },
  };
}
