import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { sumActualSec, TIME_LIMIT_SEC } from '../../../domain/practicalExam/rehearsal';
import { formatCountdown } from '../../../domain/simulation/simulationTimer';
import { useTranslation } from '../../../hooks/useTranslation';
import { useWindowSize } from '../../../hooks/useWindowSize';
import type { PhaseTime } from '../../../schemas/practicalExamProgress';
import { layout } from '../../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { PhaseRing } from './PhaseRing';

/** In a lower window, the ring shrinks so that the running phase stays visible. */
const MIN_HEIGHT_FOR_LARGE_RING = 700;
const LARGE_RING = { size: 250, strokeWidth: 14 };
const SMALL_RING = { size: 150, strokeWidth: 10 };

interface RehearsalClockProps {
  phases: PhaseTime[];
  currentIndex: number;
  isPaused: boolean;
}

export function RehearsalClock({ phases, currentIndex, isPaused }: RehearsalClockProps): ReactNode {
  const { t } = useTranslation();
  const isLarge = useWindowSize().height >= MIN_HEIGHT_FOR_LARGE_RING;
  const elapsedSec = sumActualSec(phases);
  return (
    <View style={[layout.centered, isLarge && styles.largeClock]}>
      <PhaseRing
        phases={phases}
        currentIndex={currentIndex}
        {...(isLarge ? LARGE_RING : SMALL_RING)}
      >
        <Text
          role="timer"
          variant={isLarge ? 'timer' : 'title'}
          color={elapsedSec > TIME_LIMIT_SEC ? 'warning' : 'text'}
          maxFontSizeMultiplier={1}
          isTabular
        >
          {formatCountdown(elapsedSec)}
        </Text>
        <Text
          variant="small"
          color={isPaused ? 'warning' : 'textSubdued'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {isPaused
            ? t('rehearsal.paused')
            : t('rehearsal.ofLimit', { time: formatCountdown(TIME_LIMIT_SEC) })}
        </Text>
      </PhaseRing>
    </View>
  );
}

const styles = StyleSheet.create({ largeClock: { paddingVertical: SPACING.md } });
