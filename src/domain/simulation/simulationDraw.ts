import { groupBy } from 'es-toolkit/array/groupBy';

import type { OpenSimulation } from '../../schemas/progress';
import { FIELDS, type Field, type Question } from '../../schemas/question';
import {
  apportionByExamWeight,
  countByField,
  createZeroCounts,
  EXAM_TASK_COUNTS,
  sumFieldCounts,
  type FieldCounts,
} from '../content/fieldCounts';
import { createSeededRandom, shuffleItems, type Random } from '../../utils/random';

export const PRESET_SIMULATIONS = {
  STANDARD: { minutes: 180, taskCounts: EXAM_TASK_COUNTS },
  SHORT: { minutes: 25, taskCounts: { HF1: 2, HF2: 2, HF3: 4, HF4: 1, CROSS: 1 } },
};
export const FREE_TASK_COUNT_RANGE = { min: 5, max: 120 };
export const FREE_MINUTES_RANGE = { min: 5, max: 240 };

export interface FreeSimulationOptions {
  fields: Field[];
  taskCount: number;
  minutes: number;
}

export type SimulationRequest =
  { kind: 'STANDARD' | 'SHORT' } | ({ kind: 'FREE' } & FreeSimulationOptions);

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

/** Draws without repeats, in field order, with the tasks of one scenario adjacent. */
function drawTasks(questions: Question[], taskCounts: FieldCounts, random: Random): Question[] {
  const questionsByField = groupBy(questions, (question) => question.field);
  return FIELDS.flatMap((field) => {
    const drawn = shuffleItems(questionsByField[field] ?? [], random).slice(0, taskCounts[field]);
    return Object.values(groupBy(drawn, (question) => question.scenario ?? question.id)).flat();
  });
}

/** Creates a paused session; `id` seeds the draw. */
export function createSimulation(
  request: SimulationRequest,
  questions: Question[],
  id: string,
  startDate: Date,
): OpenSimulation {
  const { minutes, taskCounts } =
    request.kind === 'FREE'
      ? { minutes: request.minutes, taskCounts: getFreeTaskCounts(questions, request) }
      : PRESET_SIMULATIONS[request.kind];
  return {
    id,
    kind: request.kind,
    questionIds: drawTasks(questions, taskCounts, createSeededRandom(id)).map((task) => task.id),
    answers: {},
    flagged: [],
    taskIndex: 0,
    durationSec: minutes * 60,
    remainingSec: minutes * 60,
    startedAt: startDate.toISOString(),
    status: 'PAUSED',
  };
}
