import { useState } from 'react';

/** State that resets to `initialValue` when `key` changes. Unlike a `key` prop, it remounts nothing. */
export function useKeyedState<T>(key: string, initialValue: T): [T, (value: T) => void] {
  const [value, setValue] = useState(initialValue);
  const [previousKey, setPreviousKey] = useState(key);
  if (key === previousKey) return [value, setValue];
  setPreviousKey(key);
  setValue(initialValue);
  return [initialValue, setValue];
}
