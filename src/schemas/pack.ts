import {
  chapterSchema,
  glossaryTermSchema,
  keyFigureSchema,
  lessonOutlineSchema,
  lessonSchema,
} from './course';
import { examinerQuestionSchema, exampleConceptSchema } from './practicalExam';
import { fieldSchema, format1QuestionSchema, questionSchema, textSchema } from './question';
import * as z from './zod';

const countSchema = z.int().check(z.nonnegative());

const topicSchema = z.object({
  id: textSchema,
  field: fieldSchema,
  title: textSchema,
  /** The topic's question count in the full pack; the free pack derives its lock counts from it. */
  fullQuestionCount: countSchema,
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

const lawOutlineSchema = z.object({
  law: textSchema,
  title: textSchema,
  sections: z.array(z.object({ section: textSchema, title: textSchema })),
});

const contentCountsSchema = z.object({
  questions: countSchema,
  /** Without those of the practical exam. */
  lessons: countSchema,
  practicalExamLessons: countSchema,
  glossaryTerms: countSchema,
  keyFigures: countSchema,
  examinerQuestions: countSchema,
  exampleConcepts: countSchema,
  legalSummaries: countSchema,
});

/** Released apps download the latest pack, so a later format may only add fields to these. */
const format1Shape = {
  version: z.int().check(z.positive()),
  tier: z.enum(['FREE', 'FULL']),
  legalReferenceDate: z.iso.date(),
  questions: z.array(format1QuestionSchema).check(z.minLength(1)),
  topics: z.array(topicSchema),
  /** Sorted by law, then by section number. */
  legalSummaries: z.array(legalSummarySchema),
  /** The pack's long words with soft hyphens, because iOS does not hyphenate by itself. */
  hyphenatedWords: z.array(textSchema),
};

export const packSchema = z.object({
  ...format1Shape,
  /** Sorted by field, then by topic. The questions of a case are in the order of its events. */
  questions: z.array(questionSchema).check(z.minLength(1)),
  /** The first questions of a new user. */
  starterQuestionIds: z.array(textSchema),
  /** The questions that an earlier version of this tier held, and this one lacks. */
  withdrawnQuestionIds: z.array(textSchema),

  // Both tiers describe the full version, so that locked content can be listed and counted.
  /** In course order. */
  chapters: z.array(chapterSchema),
  practicalExamLessons: z.array(lessonOutlineSchema),
  laws: z.array(lawOutlineSchema),
  fullCounts: contentCountsSchema,

  // These hold only the content of the pack's tier.
  /** In course order, followed by those of the practical exam. */
  lessons: z.array(lessonSchema),
  /** In alphabetical order. */
  glossary: z.array(glossaryTermSchema),
  keyFigures: z.array(keyFigureSchema),
  examinerQuestions: z.array(examinerQuestionSchema),
  exampleConcepts: z.array(exampleConceptSchema),
});

/** Rejects `chapters`, so that an invalid pack of the current format does not pass as format 1. */
const format1PackSchema = z.object({ ...format1Shape, chapters: z.optional(z.never()) });

/** A pack of any published format. `upgradePack` converts it to a `Pack`. */
export const packFileSchema = z.union([packSchema, format1PackSchema]);

export type Pack = z.infer<typeof packSchema>;
export type PackFile = z.infer<typeof packFileSchema>;
export type LawOutline = z.infer<typeof lawOutlineSchema>;
export type Topic = z.infer<typeof topicSchema>;
export type LegalSummary = z.infer<typeof legalSummarySchema>;
