import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TINT_ALPHA, type ColorName } from '../../constants/theme';
import type { PathStatus } from '../../domain/course/lessonProgress';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../ui/Icon';
import { Column, layout } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS = {
  finished: 'checkmark',
  current: 'play',
  open: 'book-outline',
  locked: 'lock-closed',
} as const;
const NODE_SIZE = 30;
const HALO_WIDTH = 5;

function PathNode({ status, color }: { status: PathStatus; color: ColorName }): ReactNode {
  const colors = useColors();
  const palettes: Record<PathStatus, Record<'fill' | 'border' | 'icon', ColorName>> = {
    finished: { fill: color, border: color, icon: 'surface' },
    current: { fill: 'surface', border: color, icon: color },
    open: { fill: 'surface', border: 'controlBorder', icon: 'textHint' },
    locked: { fill: 'surfaceRaised', border: 'surfaceRaised', icon: 'textHint' },
  };
  const { fill, border, icon } = palettes[status];
  return (
    <View
      style={[
        layout.centered,
        styles.node,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        status === 'current' && [styles.halo, { outlineColor: `${colors[color]}${TINT_ALPHA}` }],
      ]}
    >
      <Icon name={ICONS[status]} color={icon} size={status === 'finished' ? 18 : 14} />
    </View>
  );
}

interface PathRowProps {
  title: string;
  subtitle: string;
  /** Follows the subtitle in the warning colour. */
  warning?: string;
  status: PathStatus;
  color: ColorName;
  isLast: boolean;
  onPress(): void;
}

/** A topic or lesson as a node on the course's path, with the line to the next one. */
export function PathRow(props: PathRowProps): ReactNode {
  const { title, subtitle, warning, status, color, isLast, onPress } = props;
  const { t } = useTranslation();
  const lineColor = useColors()[status === 'finished' ? color : 'border'];
  const statusLabel = status !== 'open' && t(`course.statuses.${status}`);
  return (
    <Touchable
      label={[title, subtitle, warning, statusLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {!isLast && <View style={[styles.line, { backgroundColor: lineColor }]} />}
      <PathNode status={status} color={color} />
      <Column isFlexible>
        <Text variant="bodyStrong" color={status === 'locked' ? 'textSubdued' : 'text'}>
          {title}
        </Text>
        <Text variant="small" color="textSubdued">
          {warning === undefined ? subtitle : `${subtitle} · `}
          {warning !== undefined && (
            <Text variant="small" color="warning">
              {warning}
            </Text>
          )}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.lg },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    margin: HALO_WIDTH,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  halo: { outlineWidth: HALO_WIDTH, outlineStyle: 'solid' },
  line: {
    position: 'absolute',
    left: HALO_WIDTH + NODE_SIZE / 2 - 1,
    top: HALO_WIDTH + NODE_SIZE,
    bottom: -HALO_WIDTH,
    width: 2,
  },
});
