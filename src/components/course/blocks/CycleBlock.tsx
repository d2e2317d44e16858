import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '../../../constants/theme';
import { useColors } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { Icon } from '../../ui/Icon';
import { layout, Row } from '../../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { BlockProps } from './blockProps';
import { calculateCycleLayout, NODE_HEIGHT, type CycleLayout } from './cycleLayout';
import { DiagramCard } from './DiagramCard';
import { DiagramList, MARKER_SIZE, NumberMarker } from './DiagramList';
import { SelectableDiagram, type FigureProps } from './SelectableDiagram';
import { estimateTextWidth } from './textWidth';
import { useBlockWidth } from './useBlockWidth';

const NODE_PADDING = 11;
const ARROWHEAD_PATH = 'M -6 -4.5 L 0 0 L -6 5';

function CycleFigure(props: FigureProps & { cycleLayout: CycleLayout }): ReactNode {
  const { items, color, selectedIndex, onSelect } = props;
  const { width, height, radius, nodes, arrows } = props.cycleLayout;
  const colors = useColors();
  return (
    <View style={{ width, height }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height} fill="none">
          <Circle
            cx={width / 2}
            cy={height / 2}
            r={radius}
            stroke={colors[color]}
            strokeOpacity={0.08}
            strokeWidth={NODE_HEIGHT - SPACING.sm}
          />
          {arrows.map(({ start, end, endRotation }, index) => (
            <G
              key={index}
              stroke={colors[index === selectedIndex ? color : 'controlBorder']}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path d={`M ${start.x} ${start.y} A ${radius} ${radius} 0 0 1 ${end.x} ${end.y}`} />
              <Path
                d={ARROWHEAD_PATH}
                transform={`translate(${end.x} ${end.y}) rotate(${endRotation})`}
              />
            </G>
          ))}
        </Svg>
      </View>
      {items.map(({ label, text }, index) => {
        const node = nodes[index];
        const isSelected = index === selectedIndex;
        const fill = {
          backgroundColor: colors[isSelected ? color : 'surfaceRaised'],
          borderColor: colors[isSelected ? color : 'border'],
        };
        return (
          node && (
            <Touchable
              key={index}
              label={`${index + 1}. ${label}: ${text.text}`}
              accessibilityLanguage="de"
              onPress={() => onSelect(index)}
              style={[
                styles.target,
                {
                  left: node.x - node.width / 2,
                  top: node.y - MIN_TOUCH_SIZE / 2,
                  width: node.width,
                },
              ]}
            >
              <View style={[layout.centered, styles.node, fill]}>
                <Text variant="smallStrong" color={isSelected ? 'surface' : 'text'}>
                  <Text variant="smallStrong" color={isSelected ? 'surface' : color}>
                    {index + 1}
                  </Text>
                  {` ${label}`}
                </Text>
              </View>
            </Touchable>
          )
        );
      })}
    </View>
  );
}

export function CycleBlock({ block: { title, items }, color }: BlockProps<'cycle'>): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useBlockWidth(SPACING.lg);
  const fontSize = TYPOGRAPHY.smallStrong.fontSize * fontScale;
  const nodeWidths = items.map(
    ({ label }, index) => estimateTextWidth(`${index + 1} ${label}`) * fontSize + 2 * NODE_PADDING,
  );
  const cycleLayout = fontScale <= COMPACT_FONT_SCALE && calculateCycleLayout(nodeWidths, width);

  const list = (
    <>
      <DiagramList
        items={items}
        color={color}
        isSequence
        renderMarker={(index) => <NumberMarker index={index} color={color} />}
      />
      <Row gap="md">
        <Icon name="repeat" color={color} size={MARKER_SIZE} />
        <Text variant="small" color="textSubdued">
          {t('lesson.cycleRestart')}
        </Text>
      </Row>
    </>
  );
  return (
    <DiagramCard title={title}>
      {cycleLayout ? (
        <SelectableDiagram
          items={items}
          color={color}
          hint={t('lesson.cycleHint')}
          list={list}
          renderFigure={(props) => <CycleFigure {...props} cycleLayout={cycleLayout} />}
        />
      ) : (
        list
      )}
    </DiagramCard>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  node: { height: NODE_HEIGHT, borderWidth: 1, borderRadius: RADIUS.full },
});
