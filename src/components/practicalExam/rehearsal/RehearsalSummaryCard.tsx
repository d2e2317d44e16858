import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  calculateOvertimeSec,
  sumActualSec,
  sumPlannedSec,
  TIME_LIMIT_SEC,
} from '../../../domain/practicalExam/rehearsal';
import type { PhaseTime } from '../../../schemas/practicalExamProgress';
import { RingCard } from '../../ui/RingCard';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { PhaseRing } from './PhaseRing';
import { formatDuration, formatVerdict } from './rehearsalTexts';

export function RehearsalSummaryCard({ phases }: { phases: PhaseTime[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <RingCard
      ring={
        <PhaseRing phases={phases} size={112}>
          <Text variant="heading" maxFontSizeMultiplier={1} isTabular>
            {formatDuration(sumActualSec(phases))}
          </Text>
        </PhaseRing>
      }
      headline={
        <>
          <Text
            variant="metric"
            color={calculateOvertimeSec(phases) > 0 ? 'warning' : 'success'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {upperFirst(formatVerdict(phases, t))}
          </Text>
          <Text variant="small" color="textSubdued">
            {t('rehearsal.result.summary', {
              planned: formatDuration(sumPlannedSec(phases)),
              limit: formatDuration(TIME_LIMIT_SEC),
            })}
          </Text>
        </>
      }
    />
  );
}
