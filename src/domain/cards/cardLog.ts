import type { CardLogEntry, CardRating, CardReview, CardUndo } from '../../schemas/courseProgress';
import { toDayNumber, toStudyDate } from '../../utils/localDate';
import { scheduleCard, type CardSchedule } from './cardSchedule';

export interface CardState extends CardSchedule {
  lastRating: CardRating;
  lastReviewId: string;
  /** The state that an undo of the last review restores. It has no `previous` of its own. */
  previous?: CardState;
}

/** Keyed by card ID; a card without a review has no entry. */
export type CardStates = Record<string, CardState>;

/** Everything that screens read from the card log. */
export interface CardSummary {
  cardStates: CardStates;
  /** The day numbers on which a card was rated. */
  studyDays: number[];
  /** Reviews whose undo precedes them in the log, as after a merge with a changed clock. */
  skippedReviewIds: string[];
}

export const EMPTY_CARD_SUMMARY: CardSummary = {
  cardStates: {},
  studyDays: [],
  skippedReviewIds: [],
};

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

function applyReview(state: CardState | undefined, review: CardReview): CardState {
  return {
    ...scheduleCard(state, review.rating, toDayNumber(review.localDate)),
    lastRating: review.rating,
    lastReviewId: review.id,
    previous: state && { ...state, previous: undefined },
  };
}

/** Folds `entries` into a copy of `summary`. */
export function applyCardEntries(summary: CardSummary, entries: CardLogEntry[]): CardSummary {
  if (entries.length === 0) return summary;
  const cardStates = { ...summary.cardStates };
  const studyDays = new Set(summary.studyDays);
  const skippedReviewIds = new Set(summary.skippedReviewIds);

  for (const entry of entries) {
    const state = cardStates[entry.cardId];
    if (entry.kind === 'undo') {
      if (state?.lastReviewId !== entry.reviewId) skippedReviewIds.add(entry.reviewId);
      else if (state.previous) cardStates[entry.cardId] = state.previous;
      else delete cardStates[entry.cardId];
    } else if (!skippedReviewIds.has(entry.id)) {
      const nextState = applyReview(state, entry);
      cardStates[entry.cardId] = nextState;
      studyDays.add(nextState.lastDay);
    }
  }
  return { cardStates, studyDays: [...studyDays], skippedReviewIds: [...skippedReviewIds] };
}
