import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatCountdown, isTimeLow } from '../../domain/simulation/simulationTimer';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useProgress, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';

/** The only subscriber of the countdown, so that a tick re-renders nothing else. */
export function CountdownClock({ isCompact }: { isCompact?: boolean }): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const durationSec = useProgress(({ openSimulation }) => openSimulation?.durationSec ?? 0);
  const remainingSec = useStore(useStores().simulation, (state) => state.remainingSec);
  const isLow = isTimeLow(remainingSec, durationSec);
  useAnnouncement(isLow ? t('runner.timeLow') : null);
  return (
    <Row gap="xs">
      {isLow && <Icon name="alarm-outline" color="warning" />}
      <Text
        role="timer"
        variant={isCompact ? 'metric' : 'heading'}
        color={isLow ? 'warning' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        isTabular
      >
        {formatCountdown(remainingSec)}
      </Text>
    </Row>
  );
}
