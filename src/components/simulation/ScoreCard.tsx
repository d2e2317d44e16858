import type { ReactNode } from 'react';

import { getNextGrade, isPassingScore } from '../../domain/question/scoring';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import type { FinishedSimulation } from '../../schemas/progress';
import { Badge } from '../ui/Badge';
import { ProgressRing } from '../ui/ProgressRing';
import { RingCard } from '../ui/RingCard';
import { Text } from '../ui/Text';

export function ScoreCard({
  session: { score, grade },
}: {
  session: FinishedSimulation;
}): ReactNode {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const isPassed = isPassingScore(score);
  const tone = isPassed ? 'success' : 'error';
  const nextGrade = getNextGrade(score);
  return (
    <RingCard
      ring={
        <ProgressRing size={120} fraction={score / 100} color={tone}>
          <Text variant="title" allowFontScaling={false} isTabular>
            {formatScore(score)}
          </Text>
          <Text variant="small" color="textSubdued" allowFontScaling={false}>
            {t('result.outOf', { totalCount: 100 })}
          </Text>
        </ProgressRing>
      }
      headline={
        <>
          <Badge
            tone={tone}
            icon={isPassed ? 'checkmark-circle' : undefined}
            label={t(isPassed ? 'result.passed' : 'result.failed')}
          />
          <Text variant="title">{t('result.grade', { grade })}</Text>
          <Text variant="small" color="textSubdued">
            {t(`grades.${grade}`)}
          </Text>
          {nextGrade && (
            <Text variant="small" color="textSubdued">
              {t(isPassed ? 'result.nextGrade' : 'result.missingToPass', {
                points: formatScore(nextGrade.missingPoints),
                grade: nextGrade.grade,
              })}
            </Text>
          )}
        </>
      }
    />
  );
}
