import type { CardLogEntry, CardRating, CardReview, CardUndo } from '../../schemas/courseProgress';
import { toDayNumber, toStudyDate } from '../../utils/localDate';
import { scheduleCard, type CardSchedule } from './cardSchedule';

export interface CardState extends CardSchedule {
  lastRating: CardRating;
}

/** Keyed by card ID; a card without a review has no entry. */
export type CardStates = Record<string, CardState>;

/** Everything that screens read from the card log. */
export interface CardSummary {
  cardStates: CardStates;
  /** The day numbers on which a card was rated. */
  studyDays: number[];
  /** What an undo of the log's last review restores. */
  lastReview?: { id: string; cardId: string; previousState?: CardState };
}

export const EMPTY_CARD_SUMMARY: CardSummary = { cardStates: {}, studyDays: [] };

export function createCardReview(
  cardId: string,
  rating: CardRating,
  { id, date }: { id: string; date: Date },
): CardReview {
  const reviewedAt = date.toISOString();
  return { id, cardId, reviewedAt, kind: 'review', localDate: toStudyDate(date), rating };
}

/** The undo has its review's timestamp, so that a merge inserts no entry between the two. */
export function createCardUndo({ id, cardId, reviewedAt }: CardReview): CardUndo {
  return { id: `undo:${id}`, cardId, reviewedAt, kind: 'undo', reviewId: id };
}

/**
 * Folds `entries` into a copy of `summary`. An undo names one of `entries`, in any order after a
 * merge, or else the last review of `summary`.
 */
export function applyCardEntries(summary: CardSummary, entries: CardLogEntry[]): CardSummary {
  if (entries.length === 0) return summary;
  const undos = entries.filter((entry) => entry.kind === 'undo');
  const undoneIds = new Set(undos.map(({ reviewId }) => reviewId));
  const cardStates = { ...summary.cardStates };
  const studyDays = new Set(summary.studyDays);
  let { lastReview } = summary;

  if (lastReview && undoneIds.has(lastReview.id)) {
    if (lastReview.previousState) cardStates[lastReview.cardId] = lastReview.previousState;
    else delete cardStates[lastReview.cardId];
  }
  for (const review of entries.filter((entry) => entry.kind === 'review')) {
    const { id, cardId, rating } = review;
    const day = toDayNumber(review.localDate);
    const previousState = cardStates[cardId];
    lastReview = { id, cardId, previousState };
    studyDays.add(day);
    if (undoneIds.has(id)) continue;
    cardStates[cardId] = { ...scheduleCard(previousState, rating, day), lastRating: rating };
  }
  return { cardStates, studyDays: [...studyDays], lastReview };
}
