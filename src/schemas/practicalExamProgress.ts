import {
  CONCEPT_LIMITS,
  conceptSchema,
  EXAM_FORMATS,
  LEARNING_DOMAINS,
  TRAINING_METHODS,
} from './practicalExam';
import { textSchema } from './question';
import * as z from './zod';

const REHEARSAL_CRITERIA = [
  'motivation',
  'objective',
  'priorKnowledge',
  'safety',
  'activeLearner',
  'media',
  'assessment',
  'closing',
  'opening',
  'learnerAnalysis',
  'methodReason',
  'plannedAssessment',
  'audience',
  'summary',
] as const;

/** The method and the Lernbereich are null until the user has chosen them. */
const conceptDraftSchema = z.extend(conceptSchema, {
  learningDomain: z.nullable(z.enum(LEARNING_DOMAINS)),
  method: z.nullable(z.enum(TRAINING_METHODS)),
});

export const userConceptSchema = z.extend(conceptDraftSchema, {
  id: textSchema,
  candidateName: z.string().check(z.maxLength(CONCEPT_LIMITS.titleLength)),
  updatedAt: z.iso.datetime(),
});

const phaseTimeSchema = z.object({
  title: z.string(),
  plannedSec: z.int().check(z.positive()),
  actualSec: z.int().check(z.nonnegative()),
});

/** A finished run. It copies what it shows, because its Konzept can change or be deleted. */
export const rehearsalSchema = z.object({
  id: textSchema,
  finishedAt: z.iso.datetime(),
  conceptTitle: z.string(),
  format: z.enum(EXAM_FORMATS),
  phases: z.array(phaseTimeSchema).check(z.maxLength(CONCEPT_LIMITS.phaseCount)),
  metCriteria: z.array(z.enum(REHEARSAL_CRITERIA)),
});

export type ConceptDraft = z.infer<typeof conceptDraftSchema>;
export type UserConcept = z.infer<typeof userConceptSchema>;
export type Rehearsal = z.infer<typeof rehearsalSchema>;
export type PhaseTime = Rehearsal['phases'][number];
export type RehearsalCriterion = Rehearsal['metCriteria'][number];
