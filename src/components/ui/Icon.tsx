import type { ReactNode } from 'react';
import { Text } from 'react-native';

import glyphMap from '../../../assets/generated/glyphMap.json';
import { FONTS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

/**
 * Only the Ionicons that `src` names in a string literal are bundled. After using a new one, run
 * `npm run assets:build`.
 */
export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{ fontFamily: FONTS.icons, fontSize: size, color: colors[color] }}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}
