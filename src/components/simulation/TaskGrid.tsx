import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import type { TaskOverview } from '../../domain/simulation/simulationTasks';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { layout, Row } from '../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TEXT_COLORS = { empty: 'textSubdued', incomplete: 'text', complete: 'onPrimary' } as const;

/** Returns the size at which the most touch-sized cells fill a row. */
function calculateCellSize(windowWidth: number): number {
  const rowWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg + SPACING.sm;
  const columnCount = Math.floor(rowWidth / (MIN_TOUCH_SIZE + SPACING.sm));
  return Math.floor(rowWidth / columnCount) - SPACING.sm;
}

interface TaskGridProps {
  overviews: TaskOverview[];
  currentIndex: number;
  onSelect(taskIndex: number): void;
}

export function TaskGrid({ overviews, currentIndex, onSelect }: TaskGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = calculateCellSize(useWindowDimensions().width);
  return (
    <Row isWrapping>
      {overviews.map(({ status, isFlagged }, index) => {
        const label = `${t('runner.task', { number: index + 1 })}, ${t(`runner.status.${status}`)}`;
        return (
          <Touchable
            key={index}
            label={isFlagged ? `${label}, ${t('runner.status.flagged')}` : label}
            onPress={() => onSelect(index)}
            style={[
              layout.centered,
              styles.cell,
              { width: size, height: size },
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
              <View style={[layout.centered, styles.flag]}>
                <Icon name="flag" color="surface" size={10} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { borderRadius: RADIUS.option, borderWidth: 1 },
  empty: { borderColor: colors.border },
  incomplete: {
    borderColor: colors.primaryText,
    borderStyle: 'dashed',
    backgroundColor: colors.primaryBackground,
  },
  complete: { borderColor: colors.primary, backgroundColor: colors.primary },
  current: { borderWidth: 2, borderColor: colors.text },
  flag: {
    position: 'absolute',
    top: -5,
    right: -5,
    width: 18,
    height: 18,
    borderRadius: RADIUS.full,
    backgroundColor: colors.warning,
  },
}));
