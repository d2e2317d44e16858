import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { toggleWeekday } from '../../domain/plan/studyGoal';
import { useEffectiveWidth } from '../../hooks/useFontScale';
import { useFormatter } from '../../hooks/useFormatter';
import { WEEKDAYS, type Weekday } from '../../schemas/studyGoal';
import { useSurfaceStyle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Below this effective width, the days form rows of four. */
const SINGLE_ROW_WIDTH = 364;

interface WeekdayPickerProps {
  label: string;
  weekdays: Weekday[];
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayPicker({ label, weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const { formatWeekday } = useFormatter();
  const sizeStyle = useEffectiveWidth() >= SINGLE_ROW_WIDTH ? layout.flexible : styles.quarterWidth;
  const selectedSurface = useSurfaceStyle('primary');
  const unselectedSurface = useSurfaceStyle();
  return (
    <Row role="group" aria-label={label} gap="xs" isWrapping>
      {WEEKDAYS.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected}
            onPress={() => onChange(toggleWeekday(weekdays, weekday))}
            style={[
              layout.centered,
              styles.day,
              sizeStyle,
              isSelected ? selectedSurface : unselectedSurface,
            ]}
          >
            <Text variant="smallStrong" color={isSelected ? 'text' : 'textSubdued'}>
              {formatWeekday(weekday, 'short')}
            </Text>
            <Icon
              name={isSelected ? 'checkmark' : 'remove'}
              color={isSelected ? 'primaryText' : 'textHint'}
              size={16}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: MIN_TOUCH_SIZE, paddingVertical: SPACING.sm, borderRadius: RADIUS.option },
  quarterWidth: { width: '23.5%' },
});
