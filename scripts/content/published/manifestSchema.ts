import * as z from 'zod/mini';

import { QUESTION_TYPES } from '../../../src/schemas/question';
import { integerSchema, kebabCaseSchema, textSchema } from '../source/scalarSchemas';

/** The properties of a question on which a stored answer depends. */
const questionSignatureSchema = z.strictObject({
  type: z.enum(QUESTION_TYPES),
  /** The question's `correct`. */
  key: z.array(textSchema),
  /** One hash per option text or, for CLOZE, per gap ID. */
  options: z.array(textSchema),
});

/** The record of a published version, in `content/published/<version>.yaml`. */
export const manifestSchema = z.strictObject({
  version: integerSchema,
  /** SHA-256 of the pack files. */
  checksums: z.strictObject({ free: textSchema, full: textSchema }),
  freeQuestionIds: z.array(kebabCaseSchema),
  questions: z.record(kebabCaseSchema, questionSignatureSchema),
});

export type QuestionSignature = z.infer<typeof questionSignatureSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
