import type { TFunction } from 'i18next';

import { calculateOvertimeSec } from '../../../domain/practicalExam/rehearsal';
import { formatCountdown } from '../../../domain/simulation/simulationTimer';
import type { PhaseTime } from '../../../schemas/practicalExamProgress';

/** A longer overtime is stated in minutes. */
const MAX_OVERTIME_IN_SECONDS = 119;

/** Returns `M:SS`. */
export function formatDuration(durationSec: number): string {
  return formatCountdown(durationSec).replace(/^0/, '');
}

export function formatVerdict(phases: PhaseTime[], t: TFunction): string {
  const overtimeSec = calculateOvertimeSec(phases);
  if (overtimeSec === 0) return t('rehearsal.inTime');
  return overtimeSec <= MAX_OVERTIME_IN_SECONDS
    ? t('rehearsal.secondsOver', { count: overtimeSec })
    : t('rehearsal.minutesOver', { time: formatDuration(overtimeSec) });
}
