import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '../../constants/theme';
import { useEffectiveWidth } from '../../hooks/useFontScale';
import { createStylesHook } from '../../hooks/useTheme';
import { useSurfaceStyle } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

/** Below this effective width, four tiles form two rows. */
const FOUR_COLUMN_WIDTH = 360;

interface ShortcutTileProps {
  icon: IconName;
  color?: ColorName;
  label: string;
  /** A number on the icon. The screen reader says its `label` instead of the tile's. */
  badge?: { count: number; label: string };
  onPress(): void;
}

/** One of four equally wide tiles in a wrapping `Row`. */
export function ShortcutTile({ icon, color, label, badge, onPress }: ShortcutTileProps): ReactNode {
  const styles = useStyles();
  const flexBasis = useEffectiveWidth() >= FOUR_COLUMN_WIDTH ? '22%' : '45%';
  return (
    <Touchable
      label={badge?.label ?? label}
      onPress={onPress}
      style={[useSurfaceStyle(), styles.tile, { flexBasis }]}
    >
      <IconTile icon={icon} color={color} />
      <Text variant="caption" color="textSubdued" isCentered>
        {label}
      </Text>
      {badge && (
        <View style={styles.badge}>
          <Text
            variant="tab"
            color="onPrimary"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {badge.count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    left: '50%',
    minWidth: 18,
    marginLeft: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
