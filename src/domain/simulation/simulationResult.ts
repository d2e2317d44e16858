import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type {
  FieldScore,
  FinishedSimulation,
  OpenSimulation,
  SimulationSession,
} from '../../schemas/progress';
import { FIELDS, type Question } from '../../schemas/question';
import { getAnswerStatus } from '../question/answerInput';
import { createAttempt, formatAttemptTime } from '../progress/attempt';
import type { ProgressSummary } from '../progress/progressSummary';
import { calculateGrade, calculateScore } from '../question/scoring';

export const TASK_FILTERS = ['all', 'wrong', 'flagged'] as const;
export type TaskFilter = (typeof TASK_FILTERS)[number];

/** The part of a finished simulation that lists and charts need. */
export type HistoryEntry = Pick<
  FinishedSimulation,
  'id' | 'sequenceNumber' | 'kind' | 'localDate' | 'score' | 'grade'
>;

interface ScoringContext {
  summary: ProgressSummary;
  history: HistoryEntry[];
  date: Date;
  createId(): string;
}

export function isFinished(session: SimulationSession): session is FinishedSimulation {
  return session.status === 'SUBMITTED' || session.status === 'EXPIRED';
}

function calculateFieldScores(tasks: Question[], correctIds: string[]): FieldScore[] {
  const tasksByField = groupBy(tasks, (task) => task.field);
  return FIELDS.filter((field) => field in tasksByField).map((field) => ({
    field,
    points: sumBy(tasksByField[field], (task) => (correctIds.includes(task.id) ? task.points : 0)),
    max: sumBy(tasksByField[field], (task) => task.points),
  }));
}

export function sumFieldScores(fieldScores: FieldScore[]): { points: number; max: number } {
  return {
    points: sumBy(fieldScores, ({ points }) => points),
    max: sumBy(fieldScores, ({ max }) => max),
  };
}

/** Scores `session`, whose questions are `tasks`. It counts as expired if no time remains. */
export function scoreSimulation(
  session: OpenSimulation,
  tasks: Question[],
  { summary, history, date, createId }: ScoringContext,
): FinishedSimulation {
  const time = formatAttemptTime(date);
  const attempts = tasks
    .filter((task) => getAnswerStatus(task, session.answers[task.id]) !== 'empty')
    .map((task) =>
      createAttempt(task, session.answers[task.id] ?? [], {
        id: createId(),
        sessionId: session.id,
        source: 'SIMULATION',
        time,
      }),
    );
  const correctIds = attempts.filter(({ correct }) => correct).map(({ questionId }) => questionId);
  const fieldScores = calculateFieldScores(tasks, correctIds);
  const total = sumFieldScores(fieldScores);
  const score = calculateScore(total.points, total.max);
  return {
    ...session,
    status: session.remainingSec === 0 ? 'EXPIRED' : 'SUBMITTED',
    sequenceNumber: (history[0]?.sequenceNumber ?? 0) + 1,
    submittedAt: time.answeredAt,
    localDate: time.localDate,
    score,
    grade: calculateGrade(score),
    fieldScores,
    correctIds,
    unseenIds: session.questionIds.filter((id) => !summary.questionStates[id]),
    examLevelIds: tasks.filter((task) => task.difficulty === 'NORMAL').map((task) => task.id),
    pendingAttempts: attempts,
  };
}

/** `wrong` includes the unanswered tasks. */
export function filterTaskIds(session: FinishedSimulation, filter: TaskFilter): string[] {
  if (filter === 'all') return session.questionIds;
  return session.questionIds.filter((id) =>
    filter === 'wrong' ? !session.correctIds.includes(id) : session.flagged.includes(id),
  );
}

/** Rounds the score down to a whole percent, which keeps it on its side of every grade line. */
export function calculateDisplayedRatio(earnedCount: number, maxCount: number): number {
  return Math.floor(calculateScore(earnedCount, maxCount)) / 100;
}

export function countCorrectTasks({ correctIds }: FinishedSimulation, taskIds: string[]): number {
  return taskIds.filter((id) => correctIds.includes(id)).length;
}

export function toHistoryEntry(session: FinishedSimulation): HistoryEntry {
  const { id, sequenceNumber, kind, localDate, score, grade } = session;
  return { id, sequenceNumber, kind, localDate, score, grade };
}

/** Sorts newest first, the order that every `history` parameter has. */
export function sortHistory(entries: HistoryEntry[]): HistoryEntry[] {
  return sortBy(entries, [(entry) => -entry.sequenceNumber]);
}

export function findLastStandardScore(history: HistoryEntry[]): number | null {
  return history.find((entry) => entry.kind === 'STANDARD')?.score ?? null;
}

export function getTaskOutcome(
  session: FinishedSimulation,
  task: Question,
): 'correct' | 'incorrect' | 'unanswered' {
  if (session.correctIds.includes(task.id)) return 'correct';
  return getAnswerStatus(task, session.answers[task.id]) === 'empty' ? 'unanswered' : 'incorrect';
}
