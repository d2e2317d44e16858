import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import type { FieldCounts } from '../../domain/content/fieldCounts';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { FIELDS, type Field } from '../../schemas/question';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** How the tasks of a simulation divide among the fields. */
export function WeightingBar({ taskCounts }: { taskCounts: FieldCounts }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // The short name of CROSS is "cases", which would misstate a simulation's case count.
  const getLabel = (field: Field): string =>
    t(field === 'CROSS' ? 'simulation.allFields' : `fields.${field}.short`);
  return (
    <Column gap="sm">
      <Row gap="xs">
        {FIELDS.map((field) => (
          <View
            key={field}
            style={[styles.segment, { flex: taskCounts[field], backgroundColor: colors[field] }]}
          />
        ))}
      </Row>
      <Row isWrapping isSpread style={styles.legend}>
        {FIELDS.map((field) => (
          <Text key={field} variant="small" color="textSubdued">
            <Text variant="smallStrong" color={field}>
              {taskCounts[field]}
            </Text>
            {`\u2009×\u2009${getLabel(field)}`}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { height: 8, borderRadius: RADIUS.full },
  legend: { maxWidth: 400, rowGap: 0, columnGap: 6 },
});
