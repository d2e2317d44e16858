import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { calculateDisplayedRatio, sumFieldScores } from '../../domain/simulation/simulationResult';
import { useFormatter } from '../../hooks/useFormatter';
import type { FieldScore } from '../../schemas/progress';
import type { Field } from '../../schemas/question';
import { ListCard } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** The total row has no `field`. */
function ScoreRow({
  field,
  points,
  max,
}: {
  field?: Field;
  points: number;
  max: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row isWrapping style={styles.cells}>
        <Text variant={field ? 'body' : 'bodyStrong'}>
          {field ? t(`fields.${field}.title`) : t('result.total')}
        </Text>
        <Row style={styles.metrics}>
          <Text variant="small" color="textSubdued" isTabular>{`${points} / ${max}`}</Text>
          <Text variant="bodyStrong" style={styles.ratio}>
            {formatPercent(calculateDisplayedRatio(points, max))}
          </Text>
        </Row>
      </Row>
      {field && <ProgressBar fraction={points / max} color={field} />}
    </Column>
  );
}

export function FieldScoreTable({ fieldScores }: { fieldScores: FieldScore[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <Row isWrapping style={[styles.row, styles.cells]}>
        <Text variant="label" color="textHint">
          {t('result.fieldColumn')}
        </Text>
        <Row style={styles.metrics}>
          <Text variant="label" color="textHint">
            {t('result.pointsColumn')}
          </Text>
          <Text variant="label" color="textHint" style={styles.ratio}>
            %
          </Text>
        </Row>
      </Row>
      {fieldScores.map((fieldScore) => (
        <ScoreRow key={fieldScore.field} {...fieldScore} />
      ))}
      <ScoreRow {...sumFieldScores(fieldScores)} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  cells: { rowGap: 0 },
  metrics: { marginLeft: 'auto' },
  ratio: { minWidth: 48, textAlign: 'right' },
});
