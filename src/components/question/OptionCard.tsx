import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, type Tone } from '../../constants/theme';
import { useSurfaceStyle } from '../ui/Card';

export function useOptionStyle(tone: Tone): StyleProp<ViewStyle> {
  return [useSurfaceStyle(tone), styles.card];
}

interface OptionCardProps {
  tone: Tone;
  isDashed?: boolean;
  leading: ReactNode;
  children: ReactNode;
  ref?: Ref<View>;
}

/** An option or item of a solution, with its verdict. */
export function OptionCard({ tone, isDashed, leading, children, ref }: OptionCardProps): ReactNode {
  return (
    <View ref={ref} accessible style={[useOptionStyle(tone), isDashed && styles.dashed]}>
      {leading}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: 13,
    borderRadius: RADIUS.option,
  },
  content: { flex: 1, gap: 2 },
  dashed: { borderStyle: 'dashed' },
});
