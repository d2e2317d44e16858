import { uniq } from 'es-toolkit/array/uniq';
import { pick } from 'es-toolkit/object/pick';

import type { OpenSimulation, SimulationSession } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import type { Catalog } from '../content/catalog';
import { countMissingQuestionIds } from '../content/missingQuestions';
import { getAnswerStatus, type AnswerStatus } from '../question/answerInput';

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
  const counts = { empty: 0, incomplete: 0, complete: 0, excess: 0, flagged: 0 };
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

/** All numbers start at 1. */
interface CasePosition {
  caseNumber: number;
  taskNumber: number;
  taskCount: number;
}

/** Returns null for a task without a scenario. */
export function getCasePosition(tasks: Question[], task: Question): CasePosition | null {
  if (task.scenarioId === null) return null;
  const scenarioIds = uniq(tasks.flatMap(({ scenarioId }) => scenarioId ?? []));
  const caseTasks = tasks.filter(({ scenarioId }) => scenarioId === task.scenarioId);
  return {
    caseNumber: scenarioIds.indexOf(task.scenarioId) + 1,
    taskNumber: caseTasks.indexOf(task) + 1,
    taskCount: caseTasks.length,
  };
}

type Continuation =
  | { status: 'resumable'; session: OpenSimulation; withdrawnCount: number }
  | { status: 'notInstalled' | 'allWithdrawn' };

/** Says whether `session` can continue with `catalog`. It does so without its withdrawn tasks. */
export function getContinuation(session: OpenSimulation, catalog: Catalog): Continuation {
  const missingCounts = countMissingQuestionIds(catalog, session.questionIds);
  if (missingCounts.notInstalledCount > 0) return { status: 'notInstalled' };
  const isInstalled = (id: string): boolean => catalog.questionsById.has(id);
  const questionIds = session.questionIds.filter(isInstalled);
  if (questionIds.length === 0) return { status: 'allWithdrawn' };
  const precedingCount = session.questionIds.slice(0, session.taskIndex).filter(isInstalled).length;
  return {
    status: 'resumable',
    withdrawnCount: missingCounts.withdrawnCount,
    session: {
      ...session,
      questionIds,
      answers: pick(session.answers, questionIds),
      flagged: session.flagged.filter(isInstalled),
      taskIndex: Math.min(precedingCount, questionIds.length - 1),
    },
  };
}
