import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

export const MAX_TWO_COLUMN_WIDTH = 1.8 * MAX_CONTENT_WIDTH;

const GAP_STYLES = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
  ref?: Ref<View>;
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
  isSpread?: boolean;
  isTopAligned?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: ColumnProps): ReactNode {
  return <View {...props} style={[gap && GAP_STYLES[gap], isFlexible && layout.flexible, style]} />;
}

export function Row({
  gap = 'sm',
  isFlexible,
  isWrapping,
  isSpread,
  isTopAligned,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        GAP_STYLES[gap],
        isFlexible && layout.flexible,
        styles.row,
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        isTopAligned && styles.topAligned,
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

export const layout = StyleSheet.create({
  flexible: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** The screen's content column: padded on phones, centred on tablets. */
  contentColumn: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  topAligned: { alignItems: 'flex-start' },
  divider: { height: 1 },
});
