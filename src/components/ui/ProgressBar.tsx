import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressFill({ fraction, color = 'primaryText' }: ProgressBarProps): ReactNode {
  const backgroundColor = useColors()[color];
  return <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor }]} />;
}

/** Decorative: a text beside it states the value. */
export function ProgressTrack({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: useColors().border }]}>
      {children}
    </View>
  );
}

export function ProgressBar(props: ProgressBarProps): ReactNode {
  return (
    <ProgressTrack>
      <ProgressFill {...props} />
    </ProgressTrack>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, alignSelf: 'stretch', borderRadius: RADIUS.full },
});
