import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TYPOGRAPHY, type ColorName } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useColors } from '../../hooks/useTheme';
import { Column, layout, Row } from './Layout';
import { Text } from './Text';

const BULLET_SIZE = 6;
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
  const marginTop = (TYPOGRAPHY.body.lineHeight * useFontScale() - BULLET_SIZE) / 2;
  return (
    <Column gap="md">
      {points.map((point) => {
        const leadIn = LEAD_IN.exec(point)?.[0] ?? '';
        return (
          <Row key={point} gap="md" isTopAligned>
            <View style={[styles.bullet, { backgroundColor, marginTop }]} />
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
  bullet: { width: BULLET_SIZE, height: BULLET_SIZE, borderRadius: RADIUS.full },
});
