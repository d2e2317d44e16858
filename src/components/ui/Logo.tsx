import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { COLOR_SCHEMES } from '../../constants/theme';

/** The mark has the same colours in both themes. */
const { HF1, HF2, HF3, HF4 } = COLOR_SCHEMES.dark;
const TILE = { width: 46, height: 46, rx: 15 };

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect {...TILE} fill={HF1} />
        <Rect {...TILE} x={54} fill={HF2} />
        <Rect {...TILE} y={54} fill={HF3} />
        <Circle cx={77} cy={77} r={23} fill={HF4} />
      </Svg>
    </View>
  );
}
