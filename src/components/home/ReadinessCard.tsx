import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MIN_ATTEMPTS_FOR_READINESS,
  SIMULATION_GOAL,
  type Readiness,
} from '../../domain/progress/readiness';
import { useFormatter } from '../../hooks/useFormatter';
import { Divider } from '../ui/Layout';
import { ProgressRing } from '../ui/ProgressRing';
import { RingCard } from '../ui/RingCard';
import { SectionLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { ReadinessGoals } from './ReadinessGoals';

function describeMissingGoals(readiness: Readiness, attemptCount: number, t: TFunction): string {
  if (readiness.level === 'ready') return t('readiness.allGoalsMet');
  if (readiness.level === 'notEnoughData') {
    return t('readiness.answersNeeded', { count: MIN_ATTEMPTS_FOR_READINESS - attemptCount });
  }
  const { missingQuestionCount, isAccuracyMet, isSimulationMet } = readiness;
  const parts = [
    missingQuestionCount > 0 && t('readiness.missingQuestions', { count: missingQuestionCount }),
    !isAccuracyMet && t('readiness.missingAccuracy'),
    !isSimulationMet && t('readiness.missingSimulation', { score: SIMULATION_GOAL }),
  ];
  return t('readiness.missing', { list: parts.filter(Boolean).join(', ') });
}

interface ReadinessCardProps {
  readiness: Readiness;
  attemptCount: number;
  /** The main action. */
  children: ReactNode;
}

export function ReadinessCard({
  readiness,
  attemptCount,
  children,
}: ReadinessCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const fraction = readiness.percentage / 100;
  return (
    <RingCard
      ring={
        <ProgressRing
          size={104}
          fraction={fraction}
          color={readiness.level === 'ready' ? 'success' : 'primaryText'}
        >
          <Text variant="heading" allowFontScaling={false}>
            {formatPercent(fraction)}
          </Text>
        </ProgressRing>
      }
      headline={
        <>
          <SectionLabel>{t('readiness.question')}</SectionLabel>
          <Text variant="heading">{t(`readiness.levels.${readiness.level}`)}</Text>
          <Text variant="small" color="textSubdued">
            {describeMissingGoals(readiness, attemptCount, t)}
          </Text>
        </>
      }
    >
      {attemptCount > 0 && (
        <>
          <Divider />
          <ReadinessGoals readiness={readiness} />
        </>
      )}
      {children}
    </RingCard>
  );
}
