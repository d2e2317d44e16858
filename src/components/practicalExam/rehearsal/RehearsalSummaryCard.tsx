import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';

import {
  getRehearsalVerdict,
  sumActualSec,
  sumPlannedSec,
  TIME_LIMIT_SEC,
} from '../../../domain/practicalExam/rehearsal';
import { useTranslation } from '../../../hooks/useTranslation';
import type { Rehearsal } from '../../../schemas/practicalExamProgress';
import { Divider } from '../../ui/Layout';
import { RingCard } from '../../ui/RingCard';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { getConceptTitle } from '../concept/conceptEntries';
import { PhaseRing } from './PhaseRing';
import { formatDuration, formatVerdict } from './rehearsalTexts';

export function RehearsalSummaryCard({ rehearsal }: { rehearsal: Rehearsal }): ReactNode {
  const { t } = useTranslation();
  const { conceptTitle, phases } = rehearsal;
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
            color={getRehearsalVerdict(phases) === 'inTime' ? 'success' : 'warning'}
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
    >
      <Divider />
      <Text variant="bodyStrong">{getConceptTitle(conceptTitle, t)}</Text>
    </RingCard>
  );
}
