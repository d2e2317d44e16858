import type { ReactNode } from 'react';

import type { SetSummary } from '../../domain/practice/setSummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { MetricCard } from '../ui/MetricCard';
import { ProgressRing } from '../ui/ProgressRing';
import { RingCard } from '../ui/RingCard';
import { Text } from '../ui/Text';

export function SetScoreCard({ summary }: { summary: SetSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { correctCount, wrongCount, skippedCount, totalCount, correctRatio, rating } = summary;
  return (
    <>
      <RingCard
        ring={
          <ProgressRing
            size={104}
            fraction={correctRatio ?? 0}
            color={rating === 'good' || rating === 'perfect' ? 'success' : 'primaryText'}
          >
            <Text variant="heading" allowFontScaling={false}>
              {formatPercent(correctRatio)}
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
          { label: t('summary.wrong'), value: String(wrongCount), color: 'error' },
          { label: t('summary.skipped'), value: String(skippedCount) },
        ]}
      />
    </>
  );
}
