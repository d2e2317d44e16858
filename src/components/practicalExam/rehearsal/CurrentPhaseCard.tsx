import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';

import { hasText } from '../../../domain/practicalExam/conceptSteps';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStores } from '../../../hooks/useStores';
import { useTranslation } from '../../../hooks/useTranslation';
import type { Phase } from '../../../schemas/practicalExam';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { getPhaseTitle } from '../concept/conceptEntries';
import { formatDuration } from './rehearsalTexts';

interface CurrentPhaseCardProps {
  phase: Phase;
  phaseIndex: number;
  /** Since the start of this phase. */
  elapsedSec: number;
}

/** Shows the running phase, and signals once when its time is up. */
export function CurrentPhaseCard({
  phase,
  phaseIndex,
  elapsedSec,
}: CurrentPhaseCardProps): ReactNode {
  const { t } = useTranslation();
  const { settings } = useStores();
  const remainingSec = phase.minutes * 60 - elapsedSec;
  const isTimeUp = remainingSec <= 0;

  useAnnouncement(isTimeUp ? t('rehearsal.phaseTimeUp') : null);
  useEffect(() => {
    if (isTimeUp && settings.getState().isHapticsEnabled) {
      void notificationAsync(NotificationFeedbackType.Warning);
    }
  }, [isTimeUp, settings]);

  return (
    <Card tone={isTimeUp ? 'warning' : 'primary'}>
      <Column gap="xs">
        <Text variant="label" color={isTimeUp ? 'warning' : 'primaryText'} isTabular>
          {t(remainingSec < 0 ? 'rehearsal.overrun' : 'rehearsal.remaining', {
            number: phaseIndex + 1,
            time: formatDuration(Math.abs(remainingSec)),
          })}
        </Text>
        <Text role="heading" variant="heading">
          {getPhaseTitle(phase.title, phaseIndex, t)}
        </Text>
        {hasText(phase.notes) && <Text color="textSubdued">{phase.notes}</Text>}
      </Column>
    </Card>
  );
}
