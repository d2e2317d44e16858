import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TINT_ALPHA, TYPOGRAPHY, type ColorName } from '../../../constants/theme';
import { useColors } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { layout } from '../../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import type { BlockProps } from './blockProps';
import { DiagramCard } from './DiagramCard';
import { DiagramList, MARKER_SIZE } from './DiagramList';
import { estimateTextWidth } from './textWidth';
import { useBlockWidth } from './useBlockWidth';

const SEGMENT_GAP = 2;

/** Draws the items' durations to scale. Decorative: the list below states them. */
function DurationBar({ block: { items }, color }: BlockProps<'timeline'>): ReactNode {
  const { t } = useTranslation();
  const accent = useColors()[color];
  const { width, fontScale } = useBlockWidth(SPACING.lg);
  const totalMinutes = sumBy(items, ({ minutes }) => minutes ?? 0);
  if (totalMinutes === 0) return null;
  const widthPerMinute = (width - SEGMENT_GAP * (items.length - 1)) / totalMinutes;
  const fontSize = TYPOGRAPHY.caption.fontSize * Math.min(fontScale, COMPACT_FONT_SCALE);
  return (
    <View aria-hidden style={styles.bar}>
      {items.map((item, index) => {
        const minutes = item.minutes ?? 0;
        const label =
          minutes >= 60 && minutes % 30 === 0
            ? t('course.hours', { hours: minutes / 60 })
            : t('course.minutes', { minutes });
        const labelWidth = estimateTextWidth(label) * fontSize;
        const segmentWidth = minutes * widthPerMinute;
        const backgroundColor = item.highlight ? accent : `${accent}${TINT_ALPHA}`;
        return (
          <View
            key={index}
            style={[layout.centered, styles.segment, { width: segmentWidth, backgroundColor }]}
          >
            {labelWidth + SPACING.xs <= segmentWidth && (
              <Text
                variant="caption"
                color={item.highlight ? 'surface' : color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

function TimeMarker({
  color,
  isHighlighted,
}: {
  color: ColorName;
  isHighlighted: boolean;
}): ReactNode {
  const accent = useColors()[color];
  return (
    <View
      style={[
        layout.centered,
        styles.halo,
        isHighlighted && { backgroundColor: `${accent}${TINT_ALPHA}` },
      ]}
    >
      <View
        style={[styles.dot, { borderColor: accent }, isHighlighted && { backgroundColor: accent }]}
      />
    </View>
  );
}

export function TimelineBlock({ block, color }: BlockProps<'timeline'>): ReactNode {
  return (
    <DiagramCard title={block.title}>
      <DurationBar block={block} color={color} />
      <DiagramList
        items={block.items}
        color={color}
        isSequence
        renderMarker={(_, item) => <TimeMarker color={color} isHighlighted={item.highlight} />}
      />
    </DiagramCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SEGMENT_GAP },
  segment: { minHeight: 36, borderRadius: RADIUS.mark },
  halo: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADIUS.full },
  dot: { width: 14, height: 14, borderWidth: 2, borderRadius: RADIUS.full },
});
