import { textSchema } from './question';
import * as z from './zod';

/** Praktische Durchführung and Präsentation. */
export const EXAM_FORMATS = ['performance', 'presentation'] as const;
export const LEARNING_DOMAINS = ['cognitive', 'psychomotor', 'affective'] as const;
export const TRAINING_METHODS = [
  'four-step',
  'teaching-dialogue',
  'guided-discovery',
  'criticism-meeting',
  'appraisal-meeting',
] as const;
export const EXAMINER_SUBJECTS = [
  'reflection',
  'objectives',
  'planning',
  'learner',
  'methods',
  'media',
  'motivation',
  'leadership',
  'assessment',
  'difficulties',
  'safety',
  'law',
] as const;

/** The upper limits of a Konzept. Lengths are in characters. */
export const CONCEPT_LIMITS = {
  titleLength: 80,
  textLength: 600,
  objectivePartLength: 200,
  workStepCount: 10,
  workStepTextLength: 200,
  phaseCount: 8,
  phaseTitleLength: 40,
  phaseNotesLength: 300,
  phaseMinutes: 60,
} as const;

function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.maxLength(maxLength));
}

const titleSchema = createTextSchema(CONCEPT_LIMITS.titleLength);
const longTextSchema = createTextSchema(CONCEPT_LIMITS.textLength);
const objectivePartSchema = createTextSchema(CONCEPT_LIMITS.objectivePartLength);
const workStepTextSchema = createTextSchema(CONCEPT_LIMITS.workStepTextLength);

const workStepSchema = z.object({
  what: workStepTextSchema,
  how: workStepTextSchema,
  why: workStepTextSchema,
});

export const phaseSchema = z.object({
  title: createTextSchema(CONCEPT_LIMITS.phaseTitleLength),
  minutes: z.int().check(z.positive(), z.lte(CONCEPT_LIMITS.phaseMinutes)),
  notes: createTextSchema(CONCEPT_LIMITS.phaseNotesLength),
});

/** The fields of a Konzept. Texts and lists can be empty, so that a user's draft is valid. */
export const conceptSchema = z.object({
  format: z.enum(EXAM_FORMATS),
  title: titleSchema,
  occupation: titleSchema,
  learner: longTextSchema,
  setting: longTextSchema,
  /** Richtlernziel. */
  broadObjective: longTextSchema,
  /** Groblernziel. */
  intermediateObjective: longTextSchema,
  /** Feinlernziel: "Die oder der Auszubildende kann <condition> <standard> <behavior>." */
  objective: z.object({
    condition: objectivePartSchema,
    standard: objectivePartSchema,
    behavior: objectivePartSchema,
  }),
  learningDomain: z.enum(LEARNING_DOMAINS),
  motivation: longTextSchema,
  method: z.enum(TRAINING_METHODS),
  methodReason: longTextSchema,
  workSteps: z.array(workStepSchema).check(z.maxLength(CONCEPT_LIMITS.workStepCount)),
  materials: longTextSchema,
  safety: longTextSchema,
  phases: z.array(phaseSchema).check(z.maxLength(CONCEPT_LIMITS.phaseCount)),
  /** Lernerfolgskontrolle. */
  assessment: longTextSchema,
});

export const exampleConceptSchema = z.extend(conceptSchema, { id: textSchema, trade: textSchema });

export const examinerQuestionSchema = z.object({
  id: textSchema,
  subject: z.enum(EXAMINER_SUBJECTS),
  // The question fits only a Konzept with one of the listed values. An empty list fits any.
  methods: z.array(z.enum(TRAINING_METHODS)),
  learningDomains: z.array(z.enum(LEARNING_DOMAINS)),
  formats: z.array(z.enum(EXAM_FORMATS)),
  question: textSchema,
  answerPoints: z.array(textSchema),
  followUp: z.object({ question: textSchema, answer: textSchema }),
  legalRefs: z.array(textSchema),
});

export type Concept = z.infer<typeof conceptSchema>;
export type ExamFormat = Concept['format'];
export type LearningDomain = Concept['learningDomain'];
export type TrainingMethod = Concept['method'];
export type WorkStep = z.infer<typeof workStepSchema>;
export type Phase = z.infer<typeof phaseSchema>;
export type ExampleConcept = z.infer<typeof exampleConceptSchema>;
export type ExaminerQuestion = z.infer<typeof examinerQuestionSchema>;
export type ExaminerSubject = ExaminerQuestion['subject'];
