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

const REQUIRED_FIELDS = {
  topic: ['title', 'occupation'],
  learner: ['learner', 'setting'],
  objectives: ['behavior', 'learningDomain'],
  method: ['method', 'methodReason'],
  workSteps: ['what'],
  materials: ['materials'],
  phases: ['phaseTitle'],
  assessment: ['assessment'],
} as const;

type RequiredField = (typeof REQUIRED_FIELDS)[ConceptStep][number];

function isFieldFilled(concept: ConceptDraft, name: RequiredField): boolean {
  const { objective, workSteps, phases } = concept;
  if (name === 'behavior') return hasText(objective.behavior);
  if (name === 'what') return workSteps.some(({ what }) => hasText(what));
  if (name === 'phaseTitle')
    return phases.length > 0 && phases.every(({ title }) => hasText(title));
  return hasText(concept[name] ?? '');
}

export function isStepComplete(concept: ConceptDraft, step: ConceptStep): boolean {
  return REQUIRED_FIELDS[step].every((name) => isFieldFilled(concept, name));
}

/** Returns the first empty required field of `step`, once another one is filled. */
export function findRemainingField(
  concept: ConceptDraft,
  step: ConceptStep,
): RequiredField | undefined {
  const names = REQUIRED_FIELDS[step];
  const isStarted = names.some((name) => isFieldFilled(concept, name));
  return isStarted ? names.find((name) => !isFieldFilled(concept, name)) : undefined;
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
