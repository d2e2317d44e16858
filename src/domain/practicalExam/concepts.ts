import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { WorkStep } from '../../schemas/practicalExam';
import type { UserConcept } from '../../schemas/practicalExamProgress';

/** Limits the creation of Konzepte. A merge can exceed it, because it drops none. */
export const MAX_CONCEPT_COUNT = 10;

export const EMPTY_WORK_STEP: WorkStep = { what: '', how: '', why: '' };

export function createConcept(id: string, date: Date, candidateName = ''): UserConcept {
  return {
    id,
    updatedAt: date.toISOString(),
    candidateName,
    format: 'performance',
    title: '',
    occupation: '',
    learner: '',
    setting: '',
    broadObjective: '',
    intermediateObjective: '',
    objective: { condition: '', standard: '', behavior: '' },
    learningDomain: null,
    motivation: '',
    method: null,
    methodReason: '',
    workSteps: [EMPTY_WORK_STEP],
    materials: '',
    safety: '',
    phases: [],
    assessment: '',
  };
}

export function findConcept(concepts: UserConcept[], conceptId: string): UserConcept | undefined {
  return concepts.find(({ id }) => id === conceptId);
}

export function removeConcept(concepts: UserConcept[], conceptId: string): UserConcept[] {
  return concepts.filter(({ id }) => id !== conceptId);
}

/** Inserts or replaces `concept` at index 0, which holds the Konzept that the user trains with. */
export function setCurrentConcept(concepts: UserConcept[], concept: UserConcept): UserConcept[] {
  return [concept, ...removeConcept(concepts, concept.id)];
}

function hasSameContent(left: UserConcept, right: UserConcept): boolean {
  return isEqual(omit(left, ['id', 'updatedAt']), omit(right, ['id', 'updatedAt']));
}

/** Appends each incoming version that the device lacks, under a new ID if its own is in use. */
export function mergeConcepts(device: UserConcept[], incoming: UserConcept[]): UserConcept[] {
  const merged = [...device];
  for (const concept of incoming) {
    if (device.some((deviceConcept) => hasSameContent(deviceConcept, concept))) continue;
    let { id } = concept;
    while (findConcept(merged, id)) id += ':copy';
    merged.push({ ...concept, id });
  }
  return merged;
}
