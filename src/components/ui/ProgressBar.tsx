import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: a text beside it states the value. */
export function ProgressBar({ fraction, color = 'primaryText' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, alignSelf: 'stretch', borderRadius: RADIUS.full },
});
