import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface LinkChipProps {
  icon?: IconName;
  label: string;
  /** What the screen reader says; defaults to `label`. */
  accessibilityLabel?: string;
  onPress(): void;
}

export function LinkChip({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: LinkChipProps): ReactNode {
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} style={styles.chip}>
      <Badge tone="primary" icon={icon} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
});
