import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { SPACING } from '../../constants/theme';
import { calculateDisplayedRatio, sumFieldScores } from '../../domain/simulation/simulationResult';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import type { FieldScore } from '../../schemas/progress';
import type { Field } from '../../schemas/question';
import { ListCard } from '../ui/Card';
import { Column, layout, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { useIsRowStacked } from '../ui/RowContent';
import { Text } from '../ui/Text';

/** With large text, the first cell of a row takes a line of its own. */
function useTitleStyle(): TextStyle {
  return useIsRowStacked() ? styles.stackedTitle : layout.flexible;
}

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
  const titleStyle = useTitleStyle();
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row isWrapping isSpread style={styles.cells}>
        <Text variant={field ? 'body' : 'bodyStrong'} style={titleStyle}>
          {field ? t(`fields.${field}.title`) : t('result.total')}
        </Text>
        <Text variant="small" color="textSubdued" isTabular>{`${points} / ${max}`}</Text>
        <Text variant="bodyStrong" style={styles.ratio}>
          {formatPercent(calculateDisplayedRatio(points, max))}
        </Text>
      </Row>
      {field && <ProgressBar fraction={points / max} color={field} />}
    </Column>
  );
}

export function FieldScoreTable({ fieldScores }: { fieldScores: FieldScore[] }): ReactNode {
  const { t } = useTranslation();
  const titleStyle = useTitleStyle();
  return (
    <ListCard>
      <Row isWrapping isSpread style={[styles.row, styles.cells]}>
        <Text variant="label" color="textHint" style={titleStyle}>
          {t('result.fieldColumn')}
        </Text>
        <Text variant="label" color="textHint">
          {t('result.pointsColumn')}
        </Text>
        <Text variant="label" color="textHint" style={styles.ratio}>
          %
        </Text>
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
  stackedTitle: { width: '100%' },
  ratio: { minWidth: 48, textAlign: 'right' },
});
