import { MAX_SESSION_CARDS, sortCardsByUrgency, type CourseCard } from '../../domain/cards/cards';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices, useStores } from '../../hooks/useStores';
import { toStudyDate } from '../../utils/localDate';
import { createSeededRandom, shuffleItems } from '../../utils/random';

type CardLauncher = (cards: CourseCard[]) => void;

/** Returns a function that opens a session of the most urgent of `cards`. Ties are shuffled. */
export function useCardLauncher(maxCardCount = MAX_SESSION_CARDS): CardLauncher {
  const navigation = useAppNavigation();
  const { clock, cryptography } = useServices();
  const { progress } = useStores();
  return (cards) => {
    const sortedCards = sortCardsByUrgency(
      shuffleItems(cards, createSeededRandom(cryptography.createUuid())),
      progress.getState().cardSummary.cardStates,
      toStudyDate(clock.getDate()),
    );
    const cardIds = sortedCards.slice(0, maxCardCount).map(({ id }) => id);
    navigation.push('CardSession', { cardIds });
  };
}

/** Returns a function that opens a session of all `cards`. */
export function useCardDrill(): CardLauncher {
  return useCardLauncher(Infinity);
}
