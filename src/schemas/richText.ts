import * as z from './zod';

/** A range of a text, as `String.slice` takes it: a glossary link or, without `termId`, emphasis. */
export const markSchema = z.object({
  start: z.int().check(z.nonnegative()),
  end: z.int().check(z.positive()),
  termId: z.optional(z.string()),
});

export const richTextSchema = z.object({
  text: z.string(),
  /** Sorted by `start`. Marks do not overlap. */
  marks: z.array(markSchema),
});

export type Mark = z.infer<typeof markSchema>;
export type RichText = z.infer<typeof richTextSchema>;
