import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { Card } from './Card';
import { Text } from './Text';

interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** A few headline numbers side by side. */
export function FigureCard({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="heading" color={color}>
            {value}
          </Text>
          <Text variant="label" color="textHint">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, maxWidth: '100%', alignItems: 'center' },
});
