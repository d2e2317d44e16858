import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ACCURACY_GOAL } from '../../domain/progress/readiness';
import { useFormatter } from '../../hooks/useFormatter';
import { FigureCard } from '../ui/FigureCard';
import { ProgressRing } from '../ui/ProgressRing';
import { RingCard } from '../ui/RingCard';
import { Text } from '../ui/Text';

interface SetScoreCardProps {
  correctCount: number;
  wrongCount: number;
  skippedCount: number;
}

function getRating(share: number | null): 'none' | 'low' | 'good' | 'perfect' {
  if (share === null) return 'none';
  if (share === 1) return 'perfect';
  return share >= ACCURACY_GOAL ? 'good' : 'low';
}

export function SetScoreCard({
  correctCount,
  wrongCount,
  skippedCount,
}: SetScoreCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const totalCount = correctCount + wrongCount;
  const share = totalCount === 0 ? null : correctCount / totalCount;
  const rating = getRating(share);
  return (
    <>
      <RingCard
        ring={
          <ProgressRing
            size={104}
            fraction={share ?? 0}
            color={rating === 'low' ? 'primaryText' : 'success'}
          >
            <Text variant="heading" allowFontScaling={false}>
              {formatPercent(share)}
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
      <FigureCard
        figures={[
          { label: t('question.correct'), value: String(correctCount), color: 'success' },
          { label: t('result.filters.wrong'), value: String(wrongCount), color: 'error' },
          { label: t('summary.skipped'), value: String(skippedCount) },
        ]}
      />
    </>
  );
}
