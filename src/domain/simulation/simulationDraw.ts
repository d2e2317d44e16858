import { groupBy } from 'es-toolkit/array/groupBy';

import type { OpenSimulation } from '../../schemas/progress';
import { FIELDS, type Field, type Question } from '../../schemas/question';
import { createSeededRandom, type Random } from '../../utils/random';
import {
  apportionByExamWeight,
  countByField,
  createZeroCounts,
  EXAM_TASK_COUNTS,
  sumFieldCounts,
  type FieldCounts,
} from '../content/fieldCounts';
import type { QuestionStates } from '../progress/progressSummary';
import { drawFieldTasks } from './fieldDraw';

export const PRESET_SIMULATIONS = {
  STANDARD: { minutes: 180, taskCounts: EXAM_TASK_COUNTS },
  SHORT: { minutes: 25, taskCounts: { HF1: 2, HF2: 2, HF3: 4, HF4: 1, CROSS: 1 } },
};
export const FREE_TASK_COUNT_RANGE = { min: 5, max: 120 };
export const FREE_MINUTES_RANGE = { min: 5, max: 240 };
const RECENT_DRAW_COUNT = 4;

export interface FreeSimulationOptions {
  fields: Field[];
  taskCount: number;
  minutes: number;
}

export type SimulationRequest =
  { kind: 'STANDARD' | 'SHORT' } | ({ kind: 'FREE' } & FreeSimulationOptions);

/** The questions that a draw avoids. */
interface DrawHistory {
  questionStates: QuestionStates;
  /** The question IDs of the last simulations, newest first. */
  recentDraws: string[][];
}

/** Gives each chosen field one task, and distributes the rest like the exam. */
function getFreeTaskCounts(questions: Question[], options: FreeSimulationOptions): FieldCounts {
  const available = countByField(questions.filter(({ field }) => options.fields.includes(field)));
  const guaranteed = createZeroCounts();
  for (const field of FIELDS) {
    guaranteed[field] = Math.min(1, available[field]);
    available[field] -= guaranteed[field];
  }
  const remainingCount = options.taskCount - sumFieldCounts(guaranteed);
  const counts = apportionByExamWeight(remainingCount, available, guaranteed);
  for (const field of FIELDS) counts[field] += guaranteed[field];
  return counts;
}

/** Draws in field order. */
function drawTasks(
  questions: Question[],
  taskCounts: FieldCounts,
  { questionStates, recentDraws }: DrawHistory,
  random: Random,
): Question[] {
  const recencyById = new Map<string, number>();
  [...recentDraws].reverse().forEach((questionIds, index) => {
    for (const id of questionIds) recencyById.set(id, index + 1);
  });
  const context = { questionStates, recencyById, maxRecency: recentDraws.length, random };
  const questionsByField = groupBy(questions, (question) => question.field);
  return FIELDS.filter((field) => taskCounts[field] > 0).flatMap((field) =>
    drawFieldTasks(questionsByField[field] ?? [], taskCounts[field], context),
  );
}

export function addRecentDraw(recentDraws: string[][], questionIds: string[]): string[][] {
  return [questionIds, ...recentDraws].slice(0, RECENT_DRAW_COUNT);
}

/** Creates a paused session; `id` seeds the draw. */
export function createSimulation(
  request: SimulationRequest,
  questions: Question[],
  id: string,
  startDate: Date,
  history: DrawHistory = { questionStates: {}, recentDraws: [] },
): OpenSimulation {
  const { minutes, taskCounts } =
    request.kind === 'FREE'
      ? { minutes: request.minutes, taskCounts: getFreeTaskCounts(questions, request) }
      : PRESET_SIMULATIONS[request.kind];
  const tasks = drawTasks(questions, taskCounts, history, createSeededRandom(id));
  return {
    id,
    kind: request.kind,
    questionIds: tasks.map((task) => task.id),
    answers: {},
    flagged: [],
    taskIndex: 0,
    durationSec: minutes * 60,
    remainingSec: minutes * 60,
    startedAt: startDate.toISOString(),
    status: 'PAUSED',
  };
}
