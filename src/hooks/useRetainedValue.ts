import { useState } from 'react';

/** Returns the last non-null `value`, so that a screen keeps its content while it animates out. */
export function useRetainedValue<T>(value: T | null): T | null {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}
