import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ACCURACY_GOAL,
  COVERAGE_GOAL,
  SIMULATION_GOAL,
  type Readiness,
} from '../../domain/progress/readiness';
import { useFormatter } from '../../hooks/useFormatter';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface GoalProps {
  label: string;
  value: string;
  goal: string;
  isMet: boolean;
}

function Goal({ label, value, goal, isMet }: GoalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.goal}>
      <Row gap="xs">
        <Text variant="metric">{value}</Text>
        {isMet && <Icon name="checkmark-circle" color="success" size={16} />}
      </Row>
      <Text variant="small" color="textSubdued">
        {label}
      </Text>
      <Text variant="small" color="textHint">
        {t('readiness.goal', { goal })}
      </Text>
    </View>
  );
}

export function ReadinessGoals({ readiness }: { readiness: Readiness }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatScore } = useFormatter();
  return (
    <Row isWrapping isTopAligned>
      <Goal
        label={t('readiness.coverage')}
        value={formatPercent(readiness.coverage)}
        goal={formatPercent(COVERAGE_GOAL)}
        isMet={readiness.missingQuestionCount === 0}
      />
      <Goal
        label={t('readiness.accuracy')}
        value={formatPercent(readiness.accuracy)}
        goal={formatPercent(ACCURACY_GOAL)}
        isMet={readiness.isAccuracyMet}
      />
      <Goal
        label={t('simulation.title')}
        value={formatScore(readiness.lastSimulationScore)}
        goal={String(SIMULATION_GOAL)}
        isMet={readiness.isSimulationMet}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ goal: { flexGrow: 1, minWidth: 72 } });
