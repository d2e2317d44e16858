import type { LearningDomain, TrainingMethod } from '../../schemas/practicalExam';
import type { ConceptDraft } from '../../schemas/practicalExamProgress';
import { hasText } from './conceptSteps';
import { findUnobservableVerb } from './objective';
import { sumPhaseMinutes, TIME_LIMIT_MINUTES } from './phases';

/** The first method of each list is the usual choice. */
const SUITABLE_METHODS: Record<LearningDomain, [TrainingMethod, ...TrainingMethod[]]> = {
  cognitive: ['teaching-dialogue', 'guided-discovery', 'appraisal-meeting'],
  psychomotor: ['four-step', 'guided-discovery'],
  affective: ['teaching-dialogue', 'guided-discovery', 'criticism-meeting', 'appraisal-meeting'],
};

/** Advice on the Konzept's `step`. A warning blocks nothing. */
export type ConceptWarning =
  | { kind: 'unobservableVerb'; step: 'objectives'; verb: string }
  | { kind: 'missingStandard'; step: 'objectives' }
  | { kind: 'unsuitableMethod'; step: 'method'; usualMethod: TrainingMethod }
  | { kind: 'overTimeLimit'; step: 'phases'; minutes: number };

export function findConceptWarnings(concept: ConceptDraft): ConceptWarning[] {
  const { objective, learningDomain, method, phases } = concept;
  const warnings: ConceptWarning[] = [];

  const verb = findUnobservableVerb(objective.behavior);
  if (verb) warnings.push({ kind: 'unobservableVerb', step: 'objectives', verb });

  if (hasText(objective.behavior) && !hasText(objective.standard)) {
    warnings.push({ kind: 'missingStandard', step: 'objectives' });
  }

  if (learningDomain && method && !SUITABLE_METHODS[learningDomain].includes(method)) {
    const [usualMethod] = SUITABLE_METHODS[learningDomain];
    warnings.push({ kind: 'unsuitableMethod', step: 'method', usualMethod });
  }

  const minutes = sumPhaseMinutes(phases);
  if (minutes > TIME_LIMIT_MINUTES)
    warnings.push({ kind: 'overTimeLimit', step: 'phases', minutes });

  return warnings;
}
