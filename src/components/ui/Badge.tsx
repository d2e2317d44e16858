import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES, type ColorName, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: ReactNode;
  tone?: Tone;
  /** Overrides the tone's text colour. */
  color?: ColorName;
  icon?: IconName;
  isTabular?: boolean;
}

export function Badge({
  label,
  tone = 'neutral',
  color = TONES[tone].foreground,
  icon,
  isTabular,
}: BadgeProps): ReactNode {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <Text variant="caption" color={color} isTabular={isTabular}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
