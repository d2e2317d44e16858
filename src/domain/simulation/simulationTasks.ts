import type { OpenSimulation, SimulationSession } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { getAnswerStatus, type AnswerStatus } from '../question/answerInput';
import type { Catalog } from '../content/catalog';

export interface TaskOverview {
  status: AnswerStatus;
  isFlagged: boolean;
}

export type TaskCounts = Record<AnswerStatus | 'flagged', number>;

export function getTaskOverviews(session: SimulationSession, tasks: Question[]): TaskOverview[] {
  return tasks.map((task) => ({
    status: getAnswerStatus(task, session.answers[task.id]),
    isFlagged: session.flagged.includes(task.id),
  }));
}

export function countTasks(overviews: TaskOverview[]): TaskCounts {
  const counts = { empty: 0, incomplete: 0, complete: 0, flagged: 0 };
  for (const { status, isFlagged } of overviews) {
    counts[status] += 1;
    if (isFlagged) counts.flagged += 1;
  }
  return counts;
}

/** Returns the first task after `taskIndex` without a complete answer, wrapping around. */
export function findNextOpenTask(overviews: TaskOverview[], taskIndex: number): number | null {
  const openIndexes = overviews.flatMap(({ status }, index) =>
    status === 'complete' ? [] : index,
  );
  return openIndexes.find((index) => index > taskIndex) ?? openIndexes[0] ?? null;
}

/** Counts the tasks with any input. Needs no questions, which may not be installed. */
export function countAnsweredTasks(session: SimulationSession): number {
  return Object.values(session.answers).filter((answer) => answer.join('').trim() !== '').length;
}

/**
 * Returns `session` as it can continue with `catalog`, without the tasks that a newer full pack has
 * removed. Returns null if it needs the download of the full pack, or if no task is left.
 */
export function adaptToCatalog(session: OpenSimulation, catalog: Catalog): OpenSimulation | null {
  const questionIds = session.questionIds.filter((id) => catalog.questionsById.has(id));
  if (questionIds.length === session.questionIds.length) return session;
  if (catalog.tier === 'FREE' || questionIds.length === 0) return null;
  return {
    ...session,
    questionIds,
    taskIndex: Math.min(session.taskIndex, questionIds.length - 1),
  };
}
