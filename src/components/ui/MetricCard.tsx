import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { Card } from './Card';
import { Text } from './Text';

interface Metric {
  label: string;
  value: string;
  color?: ColorName;
}

/** A few headline numbers side by side. */
export function MetricCard({ metrics }: { metrics: Metric[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {metrics.map(({ label, value, color }) => (
        <View key={label} accessible style={styles.metric}>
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
  metric: { flexGrow: 1, maxWidth: '100%', alignItems: 'center' },
});
