import { isPassingScore } from '../question/scoring';

export const MIN_ATTEMPTS_FOR_READINESS = 50;
export const COVERAGE_GOAL = 0.6;
export const ACCURACY_GOAL = 0.7;
export const SIMULATION_GOAL = 67;

/** Keeps floating-point error from pushing a whole percentage below its integer. */
const ROUNDING_TOLERANCE = 1e-9;

export interface ReadinessInput {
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
  percentage: number;
  coverage: number;
  accuracy: number;
  lastSimulationScore: number | null;
  /** How many more questions must be answered to meet the coverage goal. */
  missingQuestionCount: number;
  isAccuracyMet: boolean;
  isSimulationMet: boolean;
  isFullPackMissing: boolean;
}

export function countMissingQuestions(answeredCount: number, availableCount: number): number {
  return Math.max(0, Math.ceil(availableCount * COVERAGE_GOAL) - answeredCount);
}

function calculatePercentage(coverage: number, accuracy: number, score: number): number {
  const practiceFactor = Math.min(1, coverage / COVERAGE_GOAL, accuracy / ACCURACY_GOAL);
  const simulationFactor = isPassingScore(score) ? Math.min(1, score / SIMULATION_GOAL) : 0;
  return Math.floor(practiceFactor * (50 + 50 * simulationFactor) + ROUNDING_TOLERANCE);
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
  const missingQuestionCount = countMissingQuestions(answeredCount, availableCount);
  const isAccuracyMet = accuracy >= ACCURACY_GOAL;
  const isSimulationMet = (lastSimulationScore ?? 0) >= SIMULATION_GOAL;
  const areGoalsMet = missingQuestionCount === 0 && isAccuracyMet && isSimulationMet;
  const { isFullPackMissing } = input;
  const percentage = calculatePercentage(coverage, accuracy, lastSimulationScore ?? 0);
  return {
    level: getLevel(attemptCount, accuracy, areGoalsMet && !isFullPackMissing),
    // 100 % means ready.
    percentage: isFullPackMissing ? Math.min(99, percentage) : percentage,
    coverage,
    accuracy,
    lastSimulationScore,
    missingQuestionCount,
    isAccuracyMet,
    isSimulationMet,
    isFullPackMissing,
  };
}

export function lacksOnlySimulation(readiness: Readiness): boolean {
  const { missingQuestionCount, isAccuracyMet, isSimulationMet } = readiness;
  return missingQuestionCount === 0 && isAccuracyMet && !isSimulationMet;
}
