import { useEffect } from 'react';
import { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '../../constants/theme';

/** Returns the animated props that draw `fraction` of a stroke whose dash has `length`. */
export function useStrokeAnimation(
  length: number,
  fraction: number,
): { strokeDashoffset?: number } {
  const drawnFraction = useSharedValue(0);
  useEffect(() => {
    drawnFraction.set(withTiming(fraction, { duration: DURATION_MS.long }));
  }, [drawnFraction, fraction]);
  return useAnimatedProps(() => ({ strokeDashoffset: length * (1 - drawnFraction.get()) }));
}
