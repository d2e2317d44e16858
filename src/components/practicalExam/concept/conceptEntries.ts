import type { TFunction } from 'i18next';

import {
  hasText,
  hasWorkStepText,
  type ConceptStep,
} from '../../../domain/practicalExam/conceptSteps';
import { formatObjective } from '../../../domain/practicalExam/objective';
import type { Phase, WorkStep } from '../../../schemas/practicalExam';
import type { ConceptDraft } from '../../../schemas/practicalExamProgress';

/** One part of a Konzept, as both the reader and the PDF show it. */
export type ConceptEntry =
  | { kind: 'text' | 'objective'; label: string; text: string }
  | { kind: 'workSteps'; workSteps: WorkStep[] }
  | { kind: 'phases'; phases: Phase[] };

const STEP_FIELDS: Record<ConceptStep, (keyof ConceptDraft)[]> = {
  topic: ['format', 'title', 'occupation'],
  learner: ['learner', 'setting'],
  objectives: ['broadObjective', 'intermediateObjective', 'objective', 'learningDomain'],
  method: ['method', 'methodReason', 'motivation'],
  workSteps: ['workSteps'],
  materials: ['materials', 'safety'],
  phases: ['phases'],
  assessment: ['assessment'],
};

type TextFieldName = Exclude<keyof ConceptDraft, 'workSteps' | 'phases'>;

function formatField(concept: ConceptDraft, name: TextFieldName, t: TFunction): string {
  const { format, learningDomain, method, objective } = concept;
  switch (name) {
    case 'format':
      return t(`practicalExam.formats.${format}.title`);
    case 'learningDomain':
      return learningDomain ? t(`practicalExam.learningDomains.${learningDomain}.title`) : '';
    case 'method':
      return method ? t(`practicalExam.methods.${method}.title`) : '';
    case 'objective':
      return Object.values(objective).some(hasText) ? formatObjective(objective) : '';
    default:
      return concept[name].trim();
  }
}

function createEntry(
  concept: ConceptDraft,
  name: keyof ConceptDraft,
  t: TFunction,
): ConceptEntry | null {
  if (name === 'workSteps') {
    const workSteps = concept.workSteps.filter(hasWorkStepText);
    return workSteps.length > 0 ? { kind: name, workSteps } : null;
  }
  if (name === 'phases') {
    return concept.phases.length > 0 ? { kind: name, phases: concept.phases } : null;
  }
  const text = formatField(concept, name, t);
  const kind = name === 'objective' ? name : 'text';
  return text ? { kind, label: t(`concept.fields.${name}`), text } : null;
}

/** Returns the parts of `step` that are filled in. */
export function getConceptEntries(
  concept: ConceptDraft,
  step: ConceptStep,
  t: TFunction,
): ConceptEntry[] {
  return STEP_FIELDS[step].flatMap((name) => createEntry(concept, name, t) ?? []);
}

export function getConceptTitle(title: string, t: TFunction): string {
  return title.trim() || t('concept.untitled');
}

export function getPhaseTitle(title: string, phaseIndex: number, t: TFunction): string {
  return title.trim() || t('rehearsal.phase', { number: phaseIndex + 1 });
}
