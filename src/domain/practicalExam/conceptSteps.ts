import type { ExampleConcept, WorkStep } from '../../schemas/practicalExam';
import type { ConceptDraft } from '../../schemas/practicalExamProgress';

export const CONCEPT_STEPS = [
  'topic',
  'learner',
  'objectives',
  'method',
  'workSteps',
  'materials',
  'phases',
  'assessment',
] as const;

export type ConceptStep = (typeof CONCEPT_STEPS)[number];

export function hasText(text: string): boolean {
  return text.trim() !== '';
}

export function hasWorkStepText({ what, how, why }: WorkStep): boolean {
  return [what, how, why].some(hasText);
}

const COMPLETION_RULES: Record<ConceptStep, (concept: ConceptDraft) => boolean> = {
  topic: ({ title, occupation }) => [title, occupation].every(hasText),
  learner: ({ learner, setting }) => [learner, setting].every(hasText),
  objectives: ({ objective, learningDomain }) =>
    hasText(objective.behavior) && learningDomain !== null,
  method: ({ method, methodReason }) => method !== null && hasText(methodReason),
  workSteps: ({ workSteps }) => workSteps.some(hasWorkStepText),
  materials: ({ materials }) => hasText(materials),
  phases: ({ phases }) => phases.length > 0 && phases.every(({ title }) => hasText(title)),
  assessment: ({ assessment }) => hasText(assessment),
};

export function isStepComplete(concept: ConceptDraft, step: ConceptStep): boolean {
  return COMPLETION_RULES[step](concept);
}

export function findIncompleteSteps(concept: ConceptDraft): ConceptStep[] {
  return CONCEPT_STEPS.filter((step) => !isStepComplete(concept, step));
}

/** Prefers an example with the format of `concept`, and among those one with its method. */
export function findClosestExample(
  examples: ExampleConcept[],
  concept: ConceptDraft,
): ExampleConcept | undefined {
  const sameFormat = examples.filter(({ format }) => format === concept.format);
  return sameFormat.find(({ method }) => method === concept.method) ?? sameFormat[0] ?? examples[0];
}
