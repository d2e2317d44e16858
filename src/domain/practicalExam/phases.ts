import { sumBy } from 'es-toolkit/math/sumBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Phase } from '../../schemas/practicalExam';
import type { ConceptDraft } from '../../schemas/practicalExamProgress';
import { PHASE_PLANS } from './phasePlans';

/** § 4 Abs. 3 AEVO sets it for a Präsentation. Chambers usually apply it to a Durchführung too. */
export const TIME_LIMIT_MINUTES = 15;

/** The fields that determine the proposed phases. */
export type PlanChoice = Pick<ConceptDraft, 'format' | 'method'>;

export function sumPhaseMinutes(phases: Phase[]): number {
  return sumBy(phases, ({ minutes }) => minutes);
}

/** A Präsentation has the same phases whichever method it describes. */
export function getProposedPhases({ format, method }: PlanChoice): Phase[] {
  if (format === 'presentation') return PHASE_PLANS.presentation;
  return method ? PHASE_PLANS[method] : [];
}

/** Decides what happens to the phases when `choice` changes. Edited phases need a confirmation. */
export function getPhaseAction(
  concept: ConceptDraft,
  choice: Partial<PlanChoice>,
): 'keep' | 'replace' | 'confirm' {
  const previousProposal = getProposedPhases(concept);
  const proposal = getProposedPhases({ ...concept, ...choice });
  if (isEqual(proposal, previousProposal) || isEqual(proposal, concept.phases)) return 'keep';
  if (concept.phases.length === 0 || isEqual(concept.phases, previousProposal)) return 'replace';
  return proposal.length > 0 ? 'confirm' : 'keep';
}
