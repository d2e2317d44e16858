import { sumBy } from 'es-toolkit/math/sumBy';

import type { ExamFormat, Phase } from '../../schemas/practicalExam';
import type {
  ConceptDraft,
  PhaseTime,
  Rehearsal,
  RehearsalCriterion,
} from '../../schemas/practicalExamProgress';
import { mergeChronologically } from '../backup/mergeRules';
import { TIME_LIMIT_MINUTES } from './phases';

export const TIME_LIMIT_SEC = TIME_LIMIT_MINUTES * 60;
/** A run or a phase below this fraction of its planned time has skipped much of its content. */
const MIN_PLANNED_FRACTION = 0.5;

type RehearsalVerdict = 'tooShort' | 'inTime' | 'tooLong';

/** Typical items of a chamber's Bewertungsbogen, in the order of a run. */
export const CRITERIA_BY_FORMAT: Record<ExamFormat, RehearsalCriterion[]> = {
  performance: [
    'motivation',
    'objective',
    'priorKnowledge',
    'safety',
    'activeLearner',
    'media',
    'assessment',
    'closing',
  ],
  presentation: [
    'opening',
    'learnerAnalysis',
    'objective',
    'methodReason',
    'plannedAssessment',
    'media',
    'audience',
    'summary',
  ],
};

/**
 * `endOffsetsSec` holds the run's elapsed time at the end of each phase so far. A phase without an
 * offset has an `actualSec` of 0.
 */
export function calculatePhaseTimes(phases: Phase[], endOffsetsSec: number[]): PhaseTime[] {
  return phases.map(({ title, minutes }, index) => {
    const startSec = endOffsetsSec[index - 1] ?? 0;
    const endSec = endOffsetsSec[index] ?? startSec;
    return { title, plannedSec: minutes * 60, actualSec: endSec - startSec };
  });
}

export function createRehearsal(
  { title, format }: ConceptDraft,
  phases: PhaseTime[],
  { id, date }: { id: string; date: Date },
): Rehearsal {
  return {
    id,
    finishedAt: date.toISOString(),
    conceptTitle: title,
    format,
    phases,
    metCriteria: [],
  };
}

export function sumActualSec(phases: PhaseTime[]): number {
  return sumBy(phases, ({ actualSec }) => actualSec);
}

export function sumPlannedSec(phases: PhaseTime[]): number {
  return sumBy(phases, ({ plannedSec }) => plannedSec);
}

/** Returns the seconds beyond the exam's time limit, or 0. */
export function calculateOvertimeSec(phases: PhaseTime[]): number {
  return Math.max(0, sumActualSec(phases) - TIME_LIMIT_SEC);
}

export function getRehearsalVerdict(phases: PhaseTime[]): RehearsalVerdict {
  if (calculateOvertimeSec(phases) > 0) return 'tooLong';
  const targetSec = Math.min(sumPlannedSec(phases), TIME_LIMIT_SEC);
  const isTooShort = sumActualSec(phases) < MIN_PLANNED_FRACTION * targetSec;
  return isTooShort ? 'tooShort' : 'inTime';
}

export function getPhaseVerdict({ plannedSec, actualSec }: PhaseTime): RehearsalVerdict {
  if (actualSec > plannedSec) return 'tooLong';
  return actualSec < MIN_PLANNED_FRACTION * plannedSec ? 'tooShort' : 'inTime';
}

export function mergeRehearsals(device: Rehearsal[], incoming: Rehearsal[]): Rehearsal[] {
  return mergeChronologically(device, incoming, ({ finishedAt }) => finishedAt);
}
