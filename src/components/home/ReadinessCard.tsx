import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { READINESS_GOALS, type Readiness } from '../../domain/progress/readiness';
import { isSimulationAvailable } from '../../domain/purchase/contentAccess';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowSize } from '../../hooks/useWindowSize';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Divider, Row } from '../ui/Layout';
import { SegmentedRing, type RingSegment } from '../ui/SegmentedRing';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ReadinessSheet } from './ReadinessSheet';

/** With less room at normal text size, the headline moves below the ring. */
const MIN_HEADLINE_WIDTH = 120;
/** Below this window width, a smaller ring leaves the headline more room. */
const LARGE_RING_WIDTH = 360;

function describeMissingGoals(readiness: Readiness, canSimulate: boolean, t: TFunction): string {
  const { level, missingAttemptCount, missingQuestionCount, goalFractions } = readiness;
  if (level === 'ready') return t('readiness.allGoalsMet');
  if (level === 'notEnoughData')
    return t('readiness.answersNeeded', { count: missingAttemptCount });
  if (readiness.isFullPackMissing) return t('readiness.fullPackNeeded');
  const parts = [
    missingQuestionCount > 0 && t('readiness.missingQuestions', { count: missingQuestionCount }),
    goalFractions.accuracy < 1 && t('readiness.missingAccuracy'),
    goalFractions.simulation < 1 &&
      t(canSimulate ? 'readiness.missingSimulation' : 'readiness.missingLockedSimulation'),
  ];
  return t('readiness.missing', { list: parts.filter(Boolean).join(', ') });
}

interface ReadinessCardProps {
  readiness: Readiness;
  /** From the last days before the written exam on, the card asks for nothing more. */
  isFinal?: boolean;
  /** Shown below the gauge. */
  children?: ReactNode;
}

export function ReadinessCard({ readiness, isFinal, children }: ReadinessCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const fontScale = useFontScale();
  const isRingLarge = useWindowSize().width >= LARGE_RING_WIDTH;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const segments = READINESS_GOALS.map((goal): RingSegment => {
    const fraction = readiness.goalFractions[goal];
    return { weight: 1, fraction, color: fraction === 1 ? 'success' : 'primaryText' };
  });
  const percentage = formatPercent(readiness.percentage / 100);
  const ringCaption = t('readiness.ringCaption');
  const level = t(`readiness.levels.${readiness.level}`);
  const canSimulate = isSimulationAvailable('STANDARD', useContentAccess());
  const status = isFinal
    ? t('readiness.finalStatus')
    : describeMissingGoals(readiness, canSimulate, t);

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${t('readiness.question')} ${level}, ${percentage} ${ringCaption}. ${status}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row gap="lg" isWrapping>
          <SegmentedRing
            size={isRingLarge ? 108 : 88}
            strokeWidth={isRingLarge ? 10 : 7}
            segments={segments}
          >
            <Text variant={isRingLarge ? 'heading' : 'metric'} allowFontScaling={false}>
              {percentage}
            </Text>
            <Text variant="tab" color="textSubdued" allowFontScaling={false}>
              {ringCaption}
            </Text>
          </SegmentedRing>
          <Column isFlexible style={{ minWidth: MIN_HEADLINE_WIDTH * fontScale }}>
            <Row gap="xs">
              <Text variant="label" color="textHint">
                {t('readiness.question')}
              </Text>
              <Icon name="chevron-forward" color="textHint" size={12} />
            </Row>
            <Text variant="heading">{level}</Text>
            <Text variant="small" color="textSubdued">
              {status}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {children && <Divider />}
      {children}
      {isSheetOpen && (
        <ReadinessSheet readiness={readiness} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.hero } });
