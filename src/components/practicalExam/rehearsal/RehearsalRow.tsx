import type { ReactNode } from 'react';

import {
  CRITERIA_BY_FORMAT,
  getRehearsalVerdict,
  sumActualSec,
} from '../../../domain/practicalExam/rehearsal';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import type { Rehearsal } from '../../../schemas/practicalExamProgress';
import { toLocalDate } from '../../../utils/localDate';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { formatDuration, formatVerdict } from './rehearsalTexts';

export function RehearsalRow({ rehearsal }: { rehearsal: Rehearsal }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useFormatter();
  const { id, finishedAt, format, phases, metCriteria } = rehearsal;
  const counts = { metCount: metCriteria.length, totalCount: CRITERIA_BY_FORMAT[format].length };
  const assessment =
    counts.metCount > 0
      ? t('rehearsal.result.criteriaCount', counts)
      : t('rehearsal.result.notAssessed');
  return (
    <ListCard>
      <ListRow
        title={`${formatDuration(sumActualSec(phases))} · ${formatVerdict(phases, t)}`}
        subtitle={`${formatDay(toLocalDate(new Date(finishedAt)))} · ${assessment}`}
        leading={
          getRehearsalVerdict(phases) === 'inTime' ? (
            <IconTile icon="checkmark" color="success" />
          ) : (
            <IconTile icon="alarm-outline" color="warning" />
          )
        }
        onPress={() => navigation.navigate('RehearsalResult', { rehearsalId: id })}
      />
    </ListCard>
  );
}
