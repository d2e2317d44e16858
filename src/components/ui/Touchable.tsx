import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { ignoreSecondTap } from './DoubleTapShield';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What the screen reader says. */
  label: string;
  /** Every tap counts, as on a stepper. By default, a double tap acts once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  label,
  isRepeatable,
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      onPress={onPress && !isRepeatable ? ignoreSecondTap(onPress) : onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.99 }] },
});
