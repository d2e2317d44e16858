import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import type { TaskOverview } from '../../domain/simulation/simulationTasks';
import { createStylesHook } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowSize } from '../../hooks/useWindowSize';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TEXT_COLORS = {
  empty: 'textSubdued',
  incomplete: 'text',
  complete: 'onPrimary',
  excess: 'text',
} as const;
const VISIBLE_PRECEDING_ROW_COUNT = 2;

/** Fills a row with as many touch-sized cells as fit. */
function calculateGridLayout(windowWidth: number): { columnCount: number; cellSize: number } {
  const rowWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg + SPACING.sm;
  const columnCount = Math.floor(rowWidth / (MIN_TOUCH_SIZE + SPACING.sm));
  return { columnCount, cellSize: Math.floor(rowWidth / columnCount) - SPACING.sm };
}

interface TaskGridProps {
  overviews: TaskOverview[];
  currentIndex: number;
  onSelect(taskIndex: number): void;
  /** Receives the offset in the parent's content at which the current task is visible. */
  onScrollRequest(offsetY: number): void;
}

export function TaskGrid(props: TaskGridProps): ReactNode {
  const { overviews, currentIndex, onSelect, onScrollRequest } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { columnCount, cellSize } = calculateGridLayout(useWindowSize().width);
  // Translated once, not for each of up to 120 cells.
  const taskLabel = t('runner.taskLabel');
  const statusLabels = t('runner.status', { returnObjects: true });
  const sizeStyle = { width: cellSize, height: cellSize };

  function revealCurrentTask({ nativeEvent }: LayoutChangeEvent): void {
    const topRowIndex = Math.floor(currentIndex / columnCount) - VISIBLE_PRECEDING_ROW_COUNT;
    if (topRowIndex <= 0) return;
    onScrollRequest(nativeEvent.layout.y + topRowIndex * (cellSize + SPACING.sm) - SPACING.sm);
  }

  return (
    <View style={styles.grid} onLayout={revealCurrentTask}>
      {overviews.map(({ status, isFlagged }, index) => {
        const label = `${taskLabel} ${index + 1}, ${statusLabels[status]}`;
        return (
          <Touchable
            key={index}
            label={isFlagged ? `${label}, ${statusLabels.flagged}` : label}
            onPress={() => onSelect(index)}
            style={[
              styles.cell,
              sizeStyle,
              styles[status],
              index === currentIndex && styles.current,
            ]}
          >
            <Text
              variant="bodyStrong"
              color={TEXT_COLORS[status]}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {index + 1}
            </Text>
            {isFlagged && (
              <View style={[styles.marker, styles.flagMarker]}>
                <Icon name="flag" color="surface" size={10} />
              </View>
            )}
            {status === 'excess' && (
              <View style={[styles.marker, styles.excessMarker]}>
                <Icon name="alert-circle" color="error" size={18} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { ...layout.centered, borderRadius: RADIUS.option, borderWidth: 1 },
  empty: { borderColor: colors.border },
  incomplete: {
    borderColor: colors.primaryText,
    borderStyle: 'dashed',
    backgroundColor: colors.primaryBackground,
  },
  complete: { borderColor: colors.primary, backgroundColor: colors.primary },
  excess: {
    borderColor: colors.error,
    borderStyle: 'dashed',
    backgroundColor: colors.errorBackground,
  },
  current: { borderWidth: 2, borderColor: colors.text },
  marker: {
    ...layout.centered,
    position: 'absolute',
    right: -5,
    width: 18,
    height: 18,
    borderRadius: RADIUS.full,
  },
  flagMarker: { top: -5, backgroundColor: colors.warning },
  excessMarker: { bottom: -5, backgroundColor: colors.surface },
}));
