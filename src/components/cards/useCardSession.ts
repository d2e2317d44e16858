import { useState } from 'react';

import { createCardReview, createCardUndo } from '../../domain/cards/cardLog';
import { getCardQueue } from '../../domain/cards/cardSession';
import { useServices, useStores } from '../../hooks/useStores';
import type { CardRating, CardReview } from '../../schemas/courseProgress';

interface CardSessionState {
  /** Undefined once every card is completed. */
  cardId: string | undefined;
  completedCount: number;
  isRevealed: boolean;
  /** Only the last rating can be undone. */
  canUndo: boolean;
  reviews: CardReview[];
  revealCard(): void;
  rateCard(rating: CardRating): void;
  /** Returns to the revealed side of the card that was rated last. */
  undoRating(): void;
}

/** Runs through `cardIds`, and appends each rating and undo to the card log at once. */
export function useCardSession(cardIds: string[]): CardSessionState {
  const { clock, cryptography } = useServices();
  const { progress } = useStores();
  const [reviews, setReviews] = useState<CardReview[]>([]);
  const [isRevealed, setIsRevealed] = useState(false);
  const [undoableReview, setUndoableReview] = useState<CardReview | null>(null);
  const queue = getCardQueue(cardIds, reviews);
  const [cardId] = queue;
  return {
    cardId,
    completedCount: cardIds.length - queue.length,
    isRevealed,
    canUndo: undoableReview !== null,
    reviews,
    revealCard: () => setIsRevealed(true),
    rateCard(rating) {
      if (cardId === undefined) return;
      const context = { id: cryptography.createUuid(), date: clock.getDate() };
      const review = createCardReview(cardId, rating, context);
      progress.appendEntry('cardReviews', review);
      setReviews([...reviews, review]);
      setUndoableReview(review);
      setIsRevealed(false);
    },
    undoRating() {
      if (!undoableReview) return;
      progress.appendEntry('cardReviews', createCardUndo(undoableReview));
      setReviews(reviews.slice(0, -1));
      setUndoableReview(null);
      setIsRevealed(true);
    },
  };
}
