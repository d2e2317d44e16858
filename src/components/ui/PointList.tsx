import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { Column, layout, Row } from './Layout';
import { Text } from './Text';

const LEAD_IN = /^[^:]{1,60}:(?= )/;

/** A bullet list. A point's lead-in term, up to its colon, is emphasised. */
export function PointList({
  points,
  color = 'primaryText',
}: {
  points: readonly string[];
  color?: ColorName;
}): ReactNode {
  const backgroundColor = useColors()[color];
  return (
    <Column gap="md">
      {points.map((point) => {
        const leadIn = LEAD_IN.exec(point)?.[0] ?? '';
        return (
          <Row key={point} gap="md" isTopAligned>
            <View style={[styles.bullet, { backgroundColor }]} />
            <Text color="textSubdued" style={layout.flexible}>
              <Text variant="bodyStrong">{leadIn}</Text>
              {point.slice(leadIn.length)}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  bullet: { width: 6, height: 6, marginTop: 8, borderRadius: RADIUS.full },
});
