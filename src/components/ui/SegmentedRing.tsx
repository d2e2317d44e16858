import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { layout } from './Layout';
import { useStrokeAnimation } from './useStrokeAnimation';

/** Between the round caps of two arcs. */
const CAP_SPACING = 5;
const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface RingSegment {
  /** The arc's length relative to the others; positive. */
  weight: number;
  /** The filled part of the arc, from 0 to 1. */
  fraction: number;
  color: ColorName;
}

interface ArcProps extends Omit<RingSegment, 'weight'> {
  size: number;
  strokeWidth: number;
  /** The distance along the ring, clockwise from its top. */
  offset: number;
  length: number;
}

function createArcPath({ size, strokeWidth, offset, length }: ArcProps): string {
  const radius = (size - strokeWidth) / 2;
  const formatPoint = (distance: number): string => {
    const angle = distance / radius;
    return `${size / 2 + radius * Math.sin(angle)} ${size / 2 - radius * Math.cos(angle)}`;
  };
  const largeArcFlag = Number(length > Math.PI * radius);
  return `M ${formatPoint(offset)} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(offset + length)}`;
}

function Arc(props: ArcProps): ReactNode {
  const { strokeWidth, length, fraction, color } = props;
  const colors = useColors();
  const fillProps = useStrokeAnimation(length, fraction);

  const path = {
    d: createArcPath(props),
    strokeWidth,
    strokeLinecap: 'round',
    fill: 'none',
  } as const;
  return (
    <>
      <Path {...path} stroke={colors.border} />
      {fraction > 0 && (
        <AnimatedPath
          {...path}
          stroke={colors[color]}
          strokeDasharray={[length, 2 * length]}
          animatedProps={fillProps}
        />
      )}
    </>
  );
}

interface SegmentedRingProps {
  /** Clockwise from the top. */
  segments: RingSegment[];
  size: number;
  strokeWidth?: number;
  children: ReactNode;
}

/** A ring of arcs that fill independently. */
export function SegmentedRing({
  segments,
  size,
  strokeWidth = 10,
  children,
}: SegmentedRingProps): ReactNode {
  const sumWeights = (count: number): number =>
    sumBy(segments.slice(0, count), ({ weight }) => weight);
  const gapLength = strokeWidth + CAP_SPACING;
  const totalLength = Math.PI * (size - strokeWidth) - segments.length * gapLength;
  const lengthPerWeight = totalLength / sumWeights(segments.length);
  return (
    <View accessible style={[layout.centered, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          {segments.map(({ weight, fraction, color }, index) => (
            <Arc
              key={index}
              size={size}
              strokeWidth={strokeWidth}
              offset={sumWeights(index) * lengthPerWeight + (index + 0.5) * gapLength}
              length={weight * lengthPerWeight}
              fraction={fraction}
              color={color}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}
