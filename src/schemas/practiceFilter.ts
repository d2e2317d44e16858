import { fieldSchema } from './question';
import * as z from './zod';

export const PRACTICE_MODES = ['all', 'unanswered', 'wrong', 'bookmarked'] as const;
export const PRACTICE_LEVELS = ['both', 'NORMAL', 'HARD'] as const;
export const PRACTICE_ORDERS = ['random', 'sequential'] as const;
export const SET_SIZES = [10, 20, 50, 'all'] as const;

export const practiceFilterSchema = z.object({
  fields: z.array(fieldSchema),
  mode: z.enum(PRACTICE_MODES),
  /** A question's `difficulty`; NORMAL is the exam's level. */
  level: z.enum(PRACTICE_LEVELS),
  order: z.enum(PRACTICE_ORDERS),
  /** Null until the user chooses a size. */
  size: z.nullable(z.literal(SET_SIZES)),
});

export type PracticeFilter = z.infer<typeof practiceFilterSchema>;
export type PracticeMode = PracticeFilter['mode'];
export type SetSize = (typeof SET_SIZES)[number];
