import type { OpenSimulation } from '../schemas/progress';
import { FIELDS, type Field, type Question } from '../schemas/question';
import { groupBy, sumBy } from './collections';
import { createSeededRandom, shuffleItems, type Random } from './random';

export type FieldCounts = Record<Field, number>;

export const PRESET_SIMULATIONS = {
  STANDARD: { minutes: 180, taskCounts: { HF1: 16, HF2: 20, HF3: 32, HF4: 8, CROSS: 4 } },
  SHORT: { minutes: 25, taskCounts: { HF1: 2, HF2: 2, HF3: 4, HF4: 1, CROSS: 1 } },
};
export const FREE_TASK_COUNT_RANGE = { min: 5, max: 120 };
export const FREE_MINUTES_RANGE = { min: 5, max: 240 };

const EXAM_WEIGHTS = PRESET_SIMULATIONS.STANDARD.taskCounts;

export interface FreeSimulationOptions {
  fields: Field[];
  taskCount: number;
  minutes: number;
}

export type SimulationRequest =
  { kind: 'STANDARD' | 'SHORT' } | ({ kind: 'FREE' } & FreeSimulationOptions);

export function countByField(questions: Question[]): FieldCounts {
  const counts = { HF1: 0, HF2: 0, HF3: 0, HF4: 0, CROSS: 0 };
  for (const { field } of questions) counts[field] += 1;
  return counts;
}

export function sumFieldCounts(counts: FieldCounts): number {
  return sumBy(FIELDS, (field) => counts[field]);
}

/**
 * Distributes up to `totalCount` questions over the fields by the Sainte-Laguë method, within
 * `availableCounts`, so that they and `priorCounts` together approach the exam's weighting.
 */
export function apportionByExamWeight(
  totalCount: number,
  availableCounts: FieldCounts,
  priorCounts: FieldCounts = countByField([]),
): FieldCounts {
  const counts = countByField([]);
  const getQuotient = (field: Field): number =>
    EXAM_WEIGHTS[field] / (priorCounts[field] + counts[field] + 0.5);

  for (let assignedCount = 0; assignedCount < totalCount; assignedCount += 1) {
    const openFields = FIELDS.filter((field) => counts[field] < availableCounts[field]);
    if (openFields.length === 0) break;
    const nextField = openFields.reduce((best, field) =>
      getQuotient(field) > getQuotient(best) ? field : best,
    );
    counts[nextField] += 1;
  }
  return counts;
}

/** Gives each chosen field one task, and distributes the rest like the exam. */
function getFreeTaskCounts(questions: Question[], options: FreeSimulationOptions): FieldCounts {
  const available = countByField(questions.filter(({ field }) => options.fields.includes(field)));
  const guaranteed = countByField([]);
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
    const drawn = shuffleItems(questionsByField.get(field) ?? [], random).slice(
      0,
      taskCounts[field],
    );
    return [...groupBy(drawn, (question) => question.scenario ?? question.id).values()].flat();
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
