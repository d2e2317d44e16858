import type { ReactNode } from 'react';

import { READINESS_GOALS, type Readiness } from '../../domain/progress/readiness';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ReadinessSheetProps {
  readiness: Readiness;
  onClose(): void;
}

/** Explains the gauge's three arcs. */
export function ReadinessSheet({ readiness, onClose }: ReadinessSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatScore } = useFormatter();
  const { availableCount, missingAttemptCount } = readiness;
  const values = {
    coverage: formatPercent(readiness.coverage),
    accuracy: formatPercent(readiness.accuracy),
    simulation: formatScore(readiness.lastSimulationScore),
  };
  const descriptions = {
    coverage: t('readiness.goals.coverage', { availableCount }),
    accuracy:
      missingAttemptCount > 0
        ? t('readiness.goals.earlyAccuracy', { missingAttemptCount })
        : t('readiness.goals.accuracy'),
    simulation: t('readiness.goals.simulation'),
  };
  return (
    <Sheet title={t('readiness.goalsTitle')} onClose={onClose}>
      <Column gap="xl">
        {READINESS_GOALS.map((goal) => {
          const fraction = readiness.goalFractions[goal];
          return (
            <Column key={goal} accessible gap="sm">
              <Row isSpread>
                <Text variant="bodyStrong">{t(`readiness.${goal}`)}</Text>
                <Row gap="xs">
                  {fraction === 1 && <Icon name="checkmark-circle" color="success" size={18} />}
                  <Text variant="metric">{values[goal]}</Text>
                </Row>
              </Row>
              <ProgressBar fraction={fraction} color={fraction === 1 ? 'success' : 'primaryText'} />
              <Text variant="small" color="textSubdued">
                {descriptions[goal]}
              </Text>
            </Column>
          );
        })}
      </Column>
    </Sheet>
  );
}
