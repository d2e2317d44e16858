import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { CardRating, CardReview } from '../../schemas/courseProgress';

/** A card rated `again` returns after this many other cards. */
const REPEAT_DISTANCE = 4;

type RatedCard = Pick<CardReview, 'cardId' | 'rating'>;

/** Returns the cards that remain after the session's `reviews`, the current one first. */
export function getCardQueue(cardIds: string[], reviews: RatedCard[]): string[] {
  const queue = [...cardIds];
  for (const { cardId, rating } of reviews) {
    queue.shift();
    if (rating === 'again') queue.splice(REPEAT_DISTANCE, 0, cardId);
  }
  return queue;
}

/** Counts the cards whose first rating in the session was `rating`. */
export function countFirstRatings(reviews: RatedCard[], rating: CardRating): number {
  return uniqBy(reviews, ({ cardId }) => cardId).filter((review) => review.rating === rating)
    .length;
}
