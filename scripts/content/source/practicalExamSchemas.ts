import * as z from 'zod/mini';

import {
  conceptSchema,
  EXAM_FORMATS,
  EXAMINER_SUBJECTS,
  LEARNING_DOMAINS,
  phaseSchema,
  TRAINING_METHODS,
} from '../../../src/schemas/practicalExam';
import {
  createOptionalListSchema,
  integerSchema,
  kebabCaseSchema,
  textSchema,
} from './scalarSchemas';

const examinerQuestionSchema = z.strictObject({
  id: kebabCaseSchema,
  subject: z.enum(EXAMINER_SUBJECTS),
  methods: createOptionalListSchema(z.enum(TRAINING_METHODS)),
  learningDomains: createOptionalListSchema(z.enum(LEARNING_DOMAINS)),
  formats: createOptionalListSchema(z.enum(EXAM_FORMATS)),
  question: textSchema,
  answerPoints: z.array(textSchema),
  followUp: z.strictObject({ question: textSchema, answer: textSchema }),
  legalRefs: createOptionalListSchema(textSchema),
});

const sourcePhaseSchema = z.strictObject({
  ...phaseSchema.shape,
  minutes: z.pipe(integerSchema, phaseSchema.shape.minutes),
});

const exampleSchema = z.strictObject({
  id: kebabCaseSchema,
  trade: textSchema,
  ...conceptSchema.shape,
  phases: z.pipe(z.array(sourcePhaseSchema), conceptSchema.shape.phases),
});

export const examinerQuestionFileSchema = z.strictObject({
  questions: z.array(examinerQuestionSchema),
});

export const exampleFileSchema = z.strictObject({ examples: z.array(exampleSchema) });
