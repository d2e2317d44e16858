import type { ReactNode } from 'react';

import { countCompletedCards, findActiveCards } from '../../domain/cards/cards';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useStudyDate } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { toDayNumber } from '../../utils/localDate';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { RingCard } from '../ui/RingCard';
import { Text } from '../ui/Text';

/** Today's review: what is due, or when the next card will be. */
export function DueCardsSummary({ dueCount }: { dueCount: number }): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const today = useStudyDate();
  const finishedLessons = useProgress((progress) => progress.finishedLessons);
  const cardStates = useProgress(({ cardSummary }) => cardSummary.cardStates);
  const activeCards = findActiveCards(catalog, finishedLessons, cardStates);
  const completedCount = countCompletedCards(catalog, cardStates, today);
  const isComplete = dueCount === 0 && activeCards.length > 0;

  function getTexts(): { title: string; message: string } {
    if (activeCards.length === 0) return t('cards.empty', { returnObjects: true });
    if (dueCount > 0) {
      return {
        title: t('cards.due', { count: dueCount }),
        message: t('cards.active', { count: activeCards.length }),
      };
    }
    const nextDueDay = Math.min(...activeCards.flatMap(({ id }) => cardStates[id]?.dueDay ?? []));
    return {
      title: t('cards.noneDue'),
      message: t('cards.nextDue', { count: nextDueDay - toDayNumber(today) }),
    };
  }

  const { title, message } = getTexts();
  const color = isComplete ? 'success' : 'primaryText';
  const fraction = isComplete ? 1 : completedCount / Math.max(1, completedCount + dueCount);
  return (
    <RingCard
      ring={
        <ProgressRing fraction={fraction} size={80} color={color}>
          <Icon name={isComplete ? 'checkmark' : 'copy-outline'} color={color} size={28} />
        </ProgressRing>
      }
      headline={
        <>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="small" color="textSubdued">
            {message}
          </Text>
        </>
      }
    />
  );
}
