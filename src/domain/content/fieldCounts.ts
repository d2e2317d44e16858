import { sumBy } from 'es-toolkit/math/sumBy';

import { FIELDS, type Field, type Question } from '../../schemas/question';

export type FieldCounts = Record<Field, number>;

/** The tasks per field of a standard simulation, which also weight other draws. */
export const EXAM_TASK_COUNTS: FieldCounts = { HF1: 16, HF2: 20, HF3: 32, HF4: 8, CROSS: 4 };

export function createZeroCounts(): FieldCounts {
  return { HF1: 0, HF2: 0, HF3: 0, HF4: 0, CROSS: 0 };
}

export function countByField(questions: Question[]): FieldCounts {
  const counts = createZeroCounts();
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
  priorCounts: FieldCounts = createZeroCounts(),
): FieldCounts {
  const counts = createZeroCounts();
  const getQuotient = (field: Field): number =>
    EXAM_TASK_COUNTS[field] / (priorCounts[field] + counts[field] + 0.5);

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
