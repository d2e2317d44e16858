import { act, renderHook } from '@testing-library/react-native';
import { startTransition } from 'react';

import { useKeyedState } from './useKeyedState';

test('a new key resets the value, also after a repeated update of lower priority', () => {
  const { result, rerender } = renderHook((key) => useKeyedState(key, 0), { initialProps: 'a' });
  const [, setValue] = result.current;
  for (const value of [1, 1, 1]) act(() => startTransition(() => setValue(value)));
  expect(result.current[0]).toBe(1);

  rerender('b');

  expect(result.current[0]).toBe(0);
});
