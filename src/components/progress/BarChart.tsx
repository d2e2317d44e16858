import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SPACING, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { layout, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const AXIS_WIDTH = 36;
const GUIDE_HEIGHT = 16;

interface Bar {
  fraction: number;
  color: ColorName;
  isOutlined?: boolean;
  caption?: string;
}

/** Each `fraction` is a height from 0 to 1. */
interface BarChartProps {
  /** What the screen reader says in place of the chart. */
  label: string;
  height: number;
  slotCount: number;
  bars: Bar[];
  guides: { fraction: number; label: string }[];
}

export function BarChart({ label, height, slotCount, bars, guides }: BarChartProps): ReactNode {
  const colors = useColors();
  const slots = Array.from({ length: slotCount }, (_, index) => bars[index]);
  return (
    <View accessible role="img" aria-label={label}>
      <View style={styles.slots}>
        {slots.map((bar, index) => (
          <View key={index} style={styles.slot}>
            <View style={[styles.barArea, { height }]}>
              <View
                style={[
                  styles.bar,
                  {
                    height: height * (bar?.fraction ?? 0),
                    borderColor: colors[bar?.color ?? 'border'],
                    backgroundColor: bar?.isOutlined ? undefined : colors[bar?.color ?? 'border'],
                  },
                  bar?.isOutlined && styles.outlinedBar,
                  index < bars.length - 1 && styles.earlierBar,
                ]}
              />
            </View>
            {bar?.caption !== undefined && (
              <Text
                variant="tab"
                color="textSubdued"
                allowFontScaling={false}
                isCentered
                style={styles.caption}
              >
                {bar.caption}
              </Text>
            )}
          </View>
        ))}
      </View>
      {guides.map((guide) => (
        <Row
          key={guide.label}
          gap="xs"
          style={[styles.guide, { top: height * (1 - guide.fraction) - GUIDE_HEIGHT / 2 }]}
        >
          <View style={layout.flexible}>
            <Svg width="100%" height={2}>
              <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.textHint} strokeDasharray="3 3" />
            </Svg>
          </View>
          <Text variant="tab" color="textHint" allowFontScaling={false} style={styles.guideLabel}>
            {guide.label}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', gap: 6, marginRight: AXIS_WIDTH },
  slot: { flex: 1, gap: SPACING.xs },
  barArea: { justifyContent: 'flex-end' },
  bar: { minHeight: 3, borderRadius: 4 },
  outlinedBar: { borderWidth: 2 },
  earlierBar: { opacity: 0.55 },
  caption: { maxWidth: 40, marginHorizontal: -3, alignSelf: 'center' },
  guide: { position: 'absolute', left: 0, right: 0, height: GUIDE_HEIGHT },
  guideLabel: { width: AXIS_WIDTH - SPACING.xs, textAlign: 'right' },
});
