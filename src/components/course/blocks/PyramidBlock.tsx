import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polygon } from 'react-native-svg';

import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '../../../constants/theme';
import { useColors } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { BlockProps } from './blockProps';
import { DiagramCard } from './DiagramCard';
import { DiagramList, MARKER_SIZE } from './DiagramList';
import { SelectableDiagram, type FigureProps } from './SelectableDiagram';
import { useBlockWidth } from './useBlockWidth';

const LAYER_HEIGHT = MIN_TOUCH_SIZE;
const LAYER_GAP = 3;
const BAND_RADIUS = 8;
/** The room for the lowest layer's label, beside the base. */
const MIN_BAND_WIDTH = 136;
const MAX_BASE_FRACTION = 0.52;
/** Base to height, as in an equilateral triangle. */
const MAX_ASPECT_RATIO = 1.15;
/** Above this scale, two lines of a label are higher than a layer. */
const MAX_FONT_SCALE = 1.15;

function PyramidFigure(props: FigureProps & { width: number }): ReactNode {
  const { items, color, selectedIndex, onSelect, width } = props;
  const colors = useColors();
  const height = items.length * LAYER_HEIGHT - LAYER_GAP;
  const centerX =
    Math.min(width - MIN_BAND_WIDTH, width * MAX_BASE_FRACTION, height * MAX_ASPECT_RATIO) / 2;
  const getHalfWidth = (y: number): number => (centerX * y) / height;
  const bottom = LAYER_HEIGHT - LAYER_GAP;

  return (
    <View>
      {items.map(({ label, text }, index) => {
        const isSelected = index === selectedIndex;
        const topHalfWidth = getHalfWidth(index * LAYER_HEIGHT);
        const bottomHalfWidth = getHalfWidth(index * LAYER_HEIGHT + bottom);
        const layerPoints = [
          [centerX - topHalfWidth, 0],
          [centerX + topHalfWidth, 0],
          [centerX + bottomHalfWidth, bottom],
          [centerX - bottomHalfWidth, bottom],
        ];
        // The band behind the label follows the slope on the left, and has round corners on the right.
        const bandPath = [
          `M ${centerX + topHalfWidth + LAYER_GAP} 0`,
          `H ${width - BAND_RADIUS} Q ${width} 0 ${width} ${BAND_RADIUS}`,
          `V ${bottom - BAND_RADIUS} Q ${width} ${bottom} ${width - BAND_RADIUS} ${bottom}`,
          `H ${centerX + bottomHalfWidth + LAYER_GAP} Z`,
        ];
        return (
          <Touchable
            key={index}
            label={`${label}: ${text.text}`}
            accessibilityLanguage="de"
            onPress={() => onSelect(index)}
            style={styles.layer}
          >
            <View aria-hidden style={StyleSheet.absoluteFill}>
              <Svg width={width} height={LAYER_HEIGHT}>
                <Polygon
                  points={layerPoints.join(' ')}
                  fill={colors[color]}
                  fillOpacity={isSelected ? 1 : 0.65 - (0.45 * index) / items.length}
                />
                <Path
                  d={bandPath.join(' ')}
                  fill={colors[isSelected ? color : 'surfaceRaised']}
                  fillOpacity={isSelected ? 0.12 : 1}
                />
              </Svg>
            </View>
            <Text
              variant="smallStrong"
              color={isSelected ? color : 'text'}
              style={{ marginLeft: centerX + bottomHalfWidth + SPACING.sm }}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A small pyramid that shows a layer's position. */
function LayerMarker(props: { index: number; layerCount: number; color: ColorName }): ReactNode {
  const { index, layerCount, color } = props;
  const colors = useColors();
  return (
    <View style={styles.marker}>
      {Array.from({ length: layerCount }, (_, layerIndex) => {
        const width = (MARKER_SIZE * (layerIndex + 1)) / layerCount;
        const backgroundColor = colors[layerIndex === index ? color : 'border'];
        return <View key={layerIndex} style={[styles.markerLayer, { width, backgroundColor }]} />;
      })}
    </View>
  );
}

export function PyramidBlock({ block: { title, items }, color }: BlockProps<'pyramid'>): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useBlockWidth(SPACING.lg);
  const list = (
    <DiagramList
      items={items}
      color={color}
      renderMarker={(index) => (
        <LayerMarker index={index} layerCount={items.length} color={color} />
      )}
    />
  );
  return (
    <DiagramCard title={title}>
      {fontScale <= MAX_FONT_SCALE ? (
        <SelectableDiagram
          items={items}
          color={color}
          hint={t('lesson.pyramidHint')}
          list={list}
          renderFigure={(props) => <PyramidFigure {...props} width={width} />}
        />
      ) : (
        list
      )}
    </DiagramCard>
  );
}

const styles = StyleSheet.create({
  layer: {
    height: LAYER_HEIGHT,
    justifyContent: 'center',
    paddingRight: SPACING.xs,
    paddingBottom: LAYER_GAP,
  },
  marker: { height: MARKER_SIZE, alignItems: 'center', gap: 1 },
  markerLayer: { flex: 1, borderRadius: 2 },
});
