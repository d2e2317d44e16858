import { sortBy } from 'es-toolkit/array/sortBy';

import type {
  Attempt,
  FinishedSimulation,
  PracticeSet,
  SimulationSession,
} from '../../schemas/progress';
import { isFinished } from '../simulation/simulationResult';
import { mergeChronologically } from './mergeRules';

function getResults(sessions: SimulationSession[]): FinishedSimulation[] {
  return sortBy(sessions.filter(isFinished), ['sequenceNumber']);
}

/**
 * Keeps the results of both sides, renumbered and without `pendingAttempts`, and one open session
 * that neither side has finished, preferably the device's.
 */
export function mergeSimulations(
  device: SimulationSession[],
  incoming: SimulationSession[],
): SimulationSession[] {
  const results = mergeChronologically(
    getResults(device),
    getResults(incoming),
    (result) => result.submittedAt,
  ).map((result, index) => ({ ...result, sequenceNumber: index + 1, pendingAttempts: [] }));
  const finishedIds = new Set(results.map(({ id }) => id));
  const openSession = [...device, ...incoming].find(({ id }) => !finishedIds.has(id));
  return openSession ? [...results, openSession] : results;
}

export function getPendingAttempts(sessions: SimulationSession[]): Attempt[] {
  return sessions.filter(isFinished).flatMap((session) => session.pendingAttempts);
}

/** Returns whether `attempts` hold an answer that was given in `set` after this copy was made. */
export function isSetOutdated(set: PracticeSet, attempts: Attempt[]): boolean {
  const unansweredIds = new Set(
    set.items.filter((item) => !item.answer).map((item) => item.questionId),
  );
  return attempts.some(
    ({ sessionId, questionId }) => sessionId === set.id && unansweredIds.has(questionId),
  );
}
