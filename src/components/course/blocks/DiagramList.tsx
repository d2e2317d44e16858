import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TYPOGRAPHY, type ColorName } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { useColors } from '../../../hooks/useTheme';
import type { DiagramItem } from '../../../schemas/course';
import { Column, layout } from '../../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { LinkedText } from '../LinkedText';

export const MARKER_SIZE = 28;

export function NumberMarker({ index, color }: { index: number; color: ColorName }): ReactNode {
  const backgroundColor = useColors()[color];
  return (
    <View style={[layout.centered, styles.number, { backgroundColor }]}>
      <Text variant="smallStrong" color="surface" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {index + 1}
      </Text>
    </View>
  );
}

interface DiagramListProps<Item> {
  items: Item[];
  color: ColorName;
  /** The marker must fit into a square of `MARKER_SIZE`. */
  renderMarker(index: number, item: Item): ReactNode;
  /** Joins the markers with a line. */
  isSequence?: boolean;
}

/** The items of a diagram from top to bottom. It fits any width and font scale. */
export function DiagramList<Item extends DiagramItem>(props: DiagramListProps<Item>): ReactNode {
  const { items, color, renderMarker, isSequence } = props;
  const backgroundColor = useColors()[color];
  const labelHeight = TYPOGRAPHY.bodyStrong.lineHeight * useFontScale();
  const markerHeight = Math.max(MARKER_SIZE, labelHeight);
  return (
    <View role="list">
      {items.map((item, index) => {
        const isLast = index === items.length - 1;
        return (
          <View key={index} role="listitem" style={styles.item}>
            <View style={styles.rail}>
              <View style={[layout.centered, { height: markerHeight }]}>
                {renderMarker(index, item)}
              </View>
              {isSequence && !isLast && <View style={[styles.line, { backgroundColor }]} />}
            </View>
            <Column
              isFlexible
              style={[{ paddingTop: (markerHeight - labelHeight) / 2 }, !isLast && styles.spaced]}
            >
              <Text variant="bodyStrong" accessibilityLanguage="de">
                {item.label}
              </Text>
              <LinkedText richText={item.text} color="textSubdued" />
            </Column>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  rail: { width: MARKER_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: RADIUS.full, opacity: 0.35 },
  spaced: { paddingBottom: SPACING.lg },
  number: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADIUS.full },
});
