import { textSchema } from './question';
import * as z from './zod';

/** In display order. */
export const CARD_RATINGS = ['again', 'hard', 'good'] as const;

/** The calendar day on which each lesson was first finished, by lesson ID. */
export const finishedLessonsSchema = z.record(textSchema, z.iso.date());

/** The page at which the lesson with the ID `id` was left. */
export const readingPositionSchema = z.object({
  id: textSchema,
  pageIndex: z.int().check(z.nonnegative()),
});

const cardEntryShape = { id: textSchema, cardId: textSchema, reviewedAt: z.iso.datetime() };

const cardReviewSchema = z.object({
  ...cardEntryShape,
  kind: z.literal('review'),
  /** The calendar day on the device when the card was rated. */
  localDate: z.iso.date(),
  rating: z.enum(CARD_RATINGS),
});

/** An undo is appended, because a merge would bring back a deleted review. */
const cardUndoSchema = z.object({
  ...cardEntryShape,
  kind: z.literal('undo'),
  reviewId: textSchema,
});

export const cardLogEntrySchema = z.discriminatedUnion('kind', [cardReviewSchema, cardUndoSchema]);

export type FinishedLessons = z.infer<typeof finishedLessonsSchema>;
export type ReadingPosition = z.infer<typeof readingPositionSchema>;
export type CardReview = z.infer<typeof cardReviewSchema>;
export type CardUndo = z.infer<typeof cardUndoSchema>;
export type CardLogEntry = CardReview | CardUndo;
export type CardRating = CardReview['rating'];
