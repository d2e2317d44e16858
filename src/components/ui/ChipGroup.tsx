import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useSurfaceStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  getIcon?(value: Value): IconName;
  onSelect(value: NoInfer<Value>): void;
  /** Set when the parent is a row, where the group is only as wide as its chips. */
  isInRow?: boolean;
}

/** A single choice among a few short values. */
export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>): ReactNode {
  const { label, values, selectedValue, getLabel, getIcon, onSelect, isInRow } = props;
  const selectedSurface = useSurfaceStyle('primary');
  const unselectedSurface = useSurfaceStyle();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      isWrapping
      style={[styles.group, isInRow && styles.groupInRow]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'text' : 'textSubdued';
        return (
          <Touchable
            key={value}
            role="radio"
            label={getLabel(value)}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[layout.centered, styles.chip, isSelected ? selectedSurface : unselectedSurface]}
          >
            {getIcon && <Icon name={getIcon(value)} color={color} size={16} />}
            <Text variant="smallStrong" color={color}>
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%' },
  // Without spare width, Yoga's floating-point error can wrap the last chip although it fits.
  groupInRow: { flexGrow: 0.01 },
  chip: {
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
  },
});
