import { useLayoutEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS } from '../../constants/theme';

interface SlideInProps extends Pick<ViewProps, 'children' | 'onLayout' | 'style'> {
  /** How far below its position the view starts; 0 only fades it in. */
  distance?: number;
  /** A change repeats the animation. */
  animationKey?: string;
}

/** Animates in on mount. Reanimated skips the animation when the system asks for reduced motion. */
export function SlideIn(props: SlideInProps): ReactNode {
  'use memo';
  const { distance = 16, animationKey, onLayout, style, children } = props;
  const progress = useSharedValue(0);
  useLayoutEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration: DURATION_MS.short, easing: Easing.out(Easing.cubic) }));
  }, [progress, animationKey]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: distance * (1 - progress.get()) }],
  }));
  return (
    <Animated.View onLayout={onLayout} style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
