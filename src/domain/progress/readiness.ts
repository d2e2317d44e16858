import { meanBy } from 'es-toolkit/math/meanBy';

import { toWholePercentage } from '../../utils/percentage';

/** In the order of the gauge's arcs. */
export const READINESS_GOALS = ['coverage', 'accuracy', 'simulation'] as const;
const MIN_ATTEMPTS_FOR_READINESS = 50;
const COVERAGE_GOAL = 0.6;
export const ACCURACY_GOAL = 0.7;
export const SIMULATION_GOAL = 67;

interface ReadinessInput {
  attemptCount: number;
  answeredCount: number;
  availableCount: number;
  recentResults: boolean[];
  /** The score of the latest standard simulation. */
  lastSimulationScore: number | null;
  /** The progress is from the full version, but only the free pack is installed. */
  isFullPackMissing: boolean;
}

export interface Readiness {
  level: 'notEnoughData' | 'notYet' | 'almost' | 'ready';
  /** The mean of `goalFractions`, rounded down. */
  percentage: number;
  /** The progress toward each goal; 1 once it is met. */
  goalFractions: Record<(typeof READINESS_GOALS)[number], number>;
  coverage: number;
  /** The questions that `coverage` refers to. */
  availableCount: number;
  /** Null before the first attempt. */
  accuracy: number | null;
  lastSimulationScore: number | null;
  /** How many more questions must be answered to meet the coverage goal. */
  missingQuestionCount: number;
  missingAttemptCount: number;
  isFullPackMissing: boolean;
}

function getLevel(
  attemptCount: number,
  accuracy: number,
  areGoalsMet: boolean,
): Readiness['level'] {
  if (attemptCount < MIN_ATTEMPTS_FOR_READINESS) return 'notEnoughData';
  if (areGoalsMet) return 'ready';
  return accuracy >= 0.5 ? 'almost' : 'notYet';
}

export function calculateReadiness(input: ReadinessInput): Readiness {
  const { attemptCount, answeredCount, availableCount, recentResults, lastSimulationScore } = input;
  const coverage = answeredCount / availableCount;
  const accuracy = recentResults.filter(Boolean).length / Math.max(1, recentResults.length);
  const goalFractions = {
    coverage: Math.min(1, coverage / COVERAGE_GOAL),
    accuracy:
      Math.min(1, accuracy / ACCURACY_GOAL) *
      Math.min(1, attemptCount / MIN_ATTEMPTS_FOR_READINESS),
    simulation: Math.min(1, (lastSimulationScore ?? 0) / SIMULATION_GOAL),
  };
  const meanFraction = meanBy(READINESS_GOALS, (goal) => goalFractions[goal]);
  const { isFullPackMissing } = input;
  const percentage = toWholePercentage(meanFraction);
  return {
    level: getLevel(attemptCount, accuracy, meanFraction === 1 && !isFullPackMissing),
    // 100 % means ready.
    percentage: isFullPackMissing ? Math.min(99, percentage) : percentage,
    goalFractions,
    coverage,
    availableCount,
    accuracy: recentResults.length > 0 ? accuracy : null,
    lastSimulationScore,
    missingQuestionCount: Math.max(0, Math.ceil(availableCount * COVERAGE_GOAL) - answeredCount),
    missingAttemptCount: Math.max(0, MIN_ATTEMPTS_FOR_READINESS - attemptCount),
    isFullPackMissing,
  };
}

export function lacksOnlySimulation({ goalFractions }: Readiness): boolean {
  const { coverage, accuracy, simulation } = goalFractions;
  return coverage === 1 && accuracy === 1 && simulation < 1;
}
