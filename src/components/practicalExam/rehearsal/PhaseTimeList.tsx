import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { isPhaseOverrun } from '../../../domain/practicalExam/rehearsal';
import { useTranslation } from '../../../hooks/useTranslation';
import type { PhaseTime } from '../../../schemas/practicalExamProgress';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { getPhaseTitle } from '../concept/conceptEntries';
import { formatDuration } from './rehearsalTexts';

const STATUS_ICONS = {
  upcoming: { name: 'ellipse-outline', color: 'textHint' },
  inTime: { name: 'checkmark-circle', color: 'success' },
  overrun: { name: 'alert-circle', color: 'warning' },
} as const;

function PhaseTimeRow({
  title,
  phase,
  isUpcoming,
}: {
  title: string;
  phase: PhaseTime;
  isUpcoming: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const finishedStatus = isPhaseOverrun(phase) ? 'overrun' : 'inTime';
  const planned = formatDuration(phase.plannedSec);
  const actual = formatDuration(phase.actualSec);
  return (
    <Row accessible gap="md" style={styles.row}>
      <Icon {...STATUS_ICONS[isUpcoming ? 'upcoming' : finishedStatus]} size={24} />
      <Row gap="xs" isFlexible isWrapping isSpread>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color={isPhaseOverrun(phase) ? 'warning' : 'textSubdued'} isTabular>
          {isUpcoming ? planned : t('rehearsal.actualOfPlanned', { actual, planned })}
        </Text>
      </Row>
    </Row>
  );
}

interface PhaseTimeListProps {
  phases: PhaseTime[];
  /** The running phase, which the list omits. */
  currentIndex?: number;
}

export function PhaseTimeList({
  phases,
  currentIndex = phases.length,
}: PhaseTimeListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {phases.map(
        (phase, index) =>
          index !== currentIndex && (
            <PhaseTimeRow
              key={index}
              title={getPhaseTitle(phase.title, index, t)}
              phase={phase}
              isUpcoming={index > currentIndex}
            />
          ),
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
