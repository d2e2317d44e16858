import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TINT_ALPHA, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { COMPACT_FONT_SCALE, Text } from './Text';

type IconTileProps = { color?: ColorName; size?: number } & ({ icon: IconName } | { text: string });

export function IconTile({
  color = 'primaryText',
  size = 40,
  ...content
}: IconTileProps): ReactNode {
  const backgroundColor = `${useColors()[color]}${TINT_ALPHA}`;
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor };
  return (
    <View aria-hidden style={[layout.centered, shape]}>
      {'icon' in content ? (
        <Icon name={content.icon} color={color} size={size / 2} />
      ) : (
        <Text variant="metric" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {content.text}
        </Text>
      )}
    </View>
  );
}
