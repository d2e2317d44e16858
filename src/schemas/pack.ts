import * as z from 'zod/mini';

import { fieldSchema, questionSchema, textSchema } from './question';

const topicSchema = z.object({
  id: textSchema,
  field: fieldSchema,
  title: textSchema,
  /** The topic's question count in the full pack; the free pack derives its lock counts from it. */
  fullQuestionCount: z.int().check(z.nonnegative()),
  /** The points of "Kurz erklärt"; empty if the pack has no question on the topic. */
  summary: z.array(textSchema),
});

const legalSummarySchema = z.object({
  /** Abbreviation, for example `BBiG` or `SGB III`. */
  law: textSchema,
  lawTitle: textSchema,
  /** For example `§ 22` or `Art. 12`. */
  section: textSchema,
  title: textSchema,
  summary: textSchema,
});

export const packSchema = z.object({
  version: z.int().check(z.positive()),
  tier: z.enum(['FREE', 'FULL']),
  legalReferenceDate: z.iso.date(),
  /** Sorted by field, then by topic. */
  questions: z.array(questionSchema).check(z.minLength(1)),
  topics: z.array(topicSchema),
  /** Sorted by law, then by section number. */
  legalSummaries: z.array(legalSummarySchema),
  /** The pack's long words with soft hyphens, because iOS does not hyphenate by itself. */
  hyphenatedWords: z.array(textSchema),
});

export type Pack = z.infer<typeof packSchema>;
export type Topic = z.infer<typeof topicSchema>;
export type LegalSummary = z.infer<typeof legalSummarySchema>;
