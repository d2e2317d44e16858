import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '../../constants/theme';
import { useStableCallback } from '../../hooks/useStableCallback';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactNode {
  'use memo';
  const styles = useStyles();
  const handlePress = useStableCallback(() => onPress());
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={handlePress}
      style={[layout.centered, styles.button]}
    >
      <Icon name={icon} color={isDisabled ? 'controlBorder' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
