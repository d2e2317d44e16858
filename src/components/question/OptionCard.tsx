import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '../../constants/theme';
import { useSurfaceStyle } from '../ui/Card';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface OptionCardProps {
  tone: Tone;
  isDashed?: boolean;
  leading: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
  /** Makes the card a control. */
  control?: TouchableProps;
  /** Attached only to a card without `control`. */
  ref?: Ref<View>;
}

export function OptionCard({
  tone,
  isDashed,
  leading,
  trailing,
  children,
  control,
  ref,
}: OptionCardProps): ReactNode {
  const style = [useSurfaceStyle(tone), styles.card, isDashed && styles.dashed];
  const content = (
    <>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </>
  );
  return control ? (
    <Touchable {...control} style={style}>
      {content}
    </Touchable>
  ) : (
    <View ref={ref} accessible style={style}>
      {content}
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
