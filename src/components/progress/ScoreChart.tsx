import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIMULATION_GOAL } from '../../domain/progress/readiness';
import { PASS_SCORE } from '../../domain/question/scoring';
import type { HistoryEntry } from '../../domain/simulation/simulationResult';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { BarChart } from './BarChart';

const CHARTED_COUNT = 10;
const SERIES = ['standard', 'other'] as const;

export function ScoreChart({ history }: { history: HistoryEntry[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatScore } = useFormatter();
  const entries = history.slice(0, CHARTED_COUNT).reverse();
  const values = entries.map(
    ({ kind, score }) => `${t(`simulation.shortKinds.${kind}`)} ${formatScore(score)}`,
  );
  return (
    <Card>
      <BarChart
        label={t('history.scores', { values: values.join('; ') })}
        height={120}
        slotCount={CHARTED_COUNT}
        bars={entries.map(({ kind, score }) => ({
          fraction: score / 100,
          color: kind === 'STANDARD' ? 'primaryText' : 'textSubdued',
          isOutlined: kind !== 'STANDARD',
          caption: String(Math.floor(score)),
        }))}
        guides={[PASS_SCORE, SIMULATION_GOAL].map((score) => ({
          fraction: score / 100,
          label: String(score),
        }))}
      />
      <Row gap="md" isWrapping>
        {SERIES.map((series) => (
          <Row key={series} gap="xs" style={styles.legendEntry}>
            <View style={[styles.swatch, styles[series]]} />
            <Text variant="small">{t(`history.series.${series}`)}</Text>
          </Row>
        ))}
      </Row>
      <Text variant="small" color="textSubdued">
        {t('history.scoreLegend', { passScore: PASS_SCORE, goalScore: SIMULATION_GOAL })}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  legendEntry: { maxWidth: '100%' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  standard: { backgroundColor: colors.primaryText },
  other: { borderWidth: 2, borderColor: colors.textSubdued },
}));
