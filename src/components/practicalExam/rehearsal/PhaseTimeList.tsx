import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { getPhaseVerdict } from '../../../domain/practicalExam/rehearsal';
import { useTranslation } from '../../../hooks/useTranslation';
import type { PhaseTime } from '../../../schemas/practicalExamProgress';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { getPhaseTitle } from '../concept/conceptEntries';
import { formatDuration } from './rehearsalTexts';

const STATUS_STYLES = {
  upcoming: { icon: 'ellipse-outline', iconColor: 'textHint', timeColor: 'textSubdued' },
  tooShort: { icon: 'remove-circle', iconColor: 'warning', timeColor: 'warning' },
  inTime: { icon: 'checkmark-circle', iconColor: 'success', timeColor: 'textSubdued' },
  tooLong: { icon: 'alert-circle', iconColor: 'warning', timeColor: 'warning' },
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
  const status = isUpcoming ? 'upcoming' : getPhaseVerdict(phase);
  const { icon, iconColor, timeColor } = STATUS_STYLES[status];
  const planned = formatDuration(phase.plannedSec);
  const actual = formatDuration(phase.actualSec);
  const timeKey = status === 'tooShort' ? 'onlyActualOfPlanned' : 'actualOfPlanned';
  return (
    <Row accessible gap="md" style={styles.row}>
      <Icon name={icon} color={iconColor} size={24} />
      <Row gap="xs" isFlexible isWrapping isSpread>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color={timeColor} isTabular>
          {isUpcoming ? planned : t(`rehearsal.${timeKey}`, { actual, planned })}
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
