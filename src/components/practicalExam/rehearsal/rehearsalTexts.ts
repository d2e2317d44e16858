import type { TFunction } from 'i18next';

import { calculateOvertimeSec, getRehearsalVerdict } from '../../../domain/practicalExam/rehearsal';
import { formatCountdown } from '../../../domain/simulation/simulationTimer';
import type { PhaseTime } from '../../../schemas/practicalExamProgress';

/** A longer overtime is stated in minutes. */
const MAX_OVERTIME_IN_SECONDS = 119;

/** Returns `M:SS`. */
export function formatDuration(durationSec: number): string {
  return formatCountdown(durationSec).replace(/^0/, '');
}

export function formatVerdict(phases: PhaseTime[], t: TFunction): string {
  const verdict = getRehearsalVerdict(phases);
  if (verdict !== 'tooLong') return t(`rehearsal.${verdict}`);
  const overtimeSec = calculateOvertimeSec(phases);
  return overtimeSec <= MAX_OVERTIME_IN_SECONDS
    ? t('rehearsal.secondsOver', { count: overtimeSec })
    : t('rehearsal.minutesOver', { time: formatDuration(overtimeSec) });
}
