import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SIMULATION_GOAL } from '../../domain/progress/readiness';
import { PASS_SCORE } from '../../domain/question/scoring';
import type { HistoryEntry } from '../../domain/simulation/simulationResult';
import { useFormatter } from '../../hooks/useFormatter';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { BarChart } from './BarChart';

const CHARTED_COUNT = 10;

export function ScoreChart({ history }: { history: HistoryEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const scores = history
    .slice(0, CHARTED_COUNT)
    .map((entry) => entry.score)
    .reverse();
  return (
    <Card>
      <BarChart
        label={t('statistics.scores', { values: scores.map(formatScore).join('; ') })}
        height={120}
        slotCount={CHARTED_COUNT}
        bars={scores.map((score) => ({
          fraction: score / 100,
          color: 'primaryText',
          caption: String(Math.floor(score)),
        }))}
        guides={[PASS_SCORE, SIMULATION_GOAL].map((score) => ({
          fraction: score / 100,
          label: String(score),
        }))}
      />
      <Text variant="small" color="textSubdued">
        {t('statistics.scoreLegend', { passScore: PASS_SCORE, goalScore: SIMULATION_GOAL })}
      </Text>
    </Card>
  );
}
