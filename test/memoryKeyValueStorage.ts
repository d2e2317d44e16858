export function createMemoryKeyValueStorage(values = new Map<string, string>()) {
  const storage = {
    values,
    /** While true, writes reject as they do on a full disk. */
    isFull: false,
    getItem: async (key: string) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    async setItem(key: string, value: string) {
      if (storage.isFull) throw new Error('database or disk is full');
      values.set(key, value);
    },
    async multiRemove(keys: readonly string[]) {
      keys.forEach((key) => values.delete(key));
    },
  };
  return storage;
}
