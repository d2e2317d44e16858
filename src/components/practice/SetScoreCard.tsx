import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ACCURACY_GOAL } from '../../domain/progress/readiness';
import { useFormatter } from '../../hooks/useFormatter';
import { MetricCard } from '../ui/MetricCard';
import { ProgressRing } from '../ui/ProgressRing';
import { RingCard } from '../ui/RingCard';
import { Text } from '../ui/Text';

interface SetScoreCardProps {
  correctCount: number;
  wrongCount: number;
  skippedCount: number;
}

function getRating(ratio: number | null): 'none' | 'low' | 'good' | 'perfect' {
  if (ratio === null) return 'none';
  if (ratio === 1) return 'perfect';
  return ratio >= ACCURACY_GOAL ? 'good' : 'low';
}

export function SetScoreCard({
  correctCount,
  wrongCount,
  skippedCount,
}: SetScoreCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const totalCount = correctCount + wrongCount;
  const ratio = totalCount === 0 ? null : correctCount / totalCount;
  const rating = getRating(ratio);
  return (
    <>
      <RingCard
        ring={
          <ProgressRing
            size={104}
            fraction={ratio ?? 0}
            color={rating === 'low' ? 'primaryText' : 'success'}
          >
            <Text variant="heading" allowFontScaling={false}>
              {formatPercent(ratio)}
            </Text>
          </ProgressRing>
        }
        headline={
          <>
            <Text variant="heading">
              {t('question.partlyCorrect', { correctCount, totalCount })}
            </Text>
            <Text variant="small" color="textSubdued">
              {t(`summary.ratings.${rating}`)}
            </Text>
          </>
        }
      />
      <MetricCard
        metrics={[
          { label: t('question.correct'), value: String(correctCount), color: 'success' },
          { label: t('result.filters.wrong'), value: String(wrongCount), color: 'error' },
          { label: t('summary.skipped'), value: String(skippedCount) },
        ]}
      />
    </>
  );
}
