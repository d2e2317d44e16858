import type { FakeServices } from './fakeServices';

/**
 * Makes each read of a key that matches `keyPattern` reject, until the returned function is called.
 * As in AsyncStorage, on `ios` the key then looks missing, and the next write makes that permanent.
 */
export function failReads(
  { keyValueStorage }: FakeServices,
  keyPattern: RegExp,
  platform: 'android' | 'ios' = 'android',
) {
  const { getItem, getAllKeys, setItem, multiRemove } = keyValueStorage;
  const droppedKeys = new Set<string>();
  keyValueStorage.getAllKeys = async () =>
    (await getAllKeys()).filter((key) => !droppedKeys.has(key));
  keyValueStorage.getItem = async (key) => {
    if (!keyPattern.test(key)) return getItem(key);
    if (droppedKeys.has(key)) return null;
    if (platform === 'ios') droppedKeys.add(key);
    throw new Error('I/O error');
  };
  if (platform === 'ios') {
    keyValueStorage.multiRemove = (keys) => multiRemove([...droppedKeys, ...keys]);
    keyValueStorage.setItem = async (key, value) => {
      droppedKeys.delete(key);
      await multiRemove([...droppedKeys]);
      await setItem(key, value);
    };
  }
  return () => void Object.assign(keyValueStorage, { getItem, getAllKeys, setItem, multiRemove });
}
