import { useCallback, useState } from 'react';

/** State that resets to `initialValue` when `key` changes. Unlike a `key` prop, it remounts nothing. */
export function useKeyedState<T>(key: string, initialValue: T): [T, (value: T) => void] {
  // One state for both: when React replays an earlier update over the reset, the reset repeats.
  const [entry, setEntry] = useState({ key, value: initialValue });
  const setValue = useCallback((value: T) => setEntry((previous) => ({ ...previous, value })), []);
  if (key === entry.key) return [entry.value, setValue];
  setEntry({ key, value: initialValue });
  return [initialValue, setValue];
}
