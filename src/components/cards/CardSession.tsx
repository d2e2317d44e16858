import type { ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useCloseScreen } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { useScrollToLayout } from '../course/useScrollToLayout';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ProgressHeader } from '../ui/ProgressHeader';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { CardSessionSummary } from './CardSessionSummary';
import { RatingButtons } from './RatingButtons';
import { useCardSession } from './useCardSession';

export interface CardViewProps {
  isRevealed: boolean;
  onReveal(): void;
  onAnswerLayout(event: LayoutChangeEvent): void;
}

interface CardSessionProps {
  /** Must not change while the session runs. */
  cardIds: string[];
  renderCard(cardId: string, props: CardViewProps): ReactNode;
  getTitle?(number: number, totalCount: number): string;
  revealLabel?: string;
  endTitle?: string;
}

/** A whole screen that reveals and rates cards of any kind. */
export function CardSession({
  cardIds,
  renderCard,
  getTitle,
  revealLabel,
  endTitle,
}: CardSessionProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { scrollRef, scrollToLayout } = useScrollToLayout();
  const session = useCardSession(cardIds);
  const { cardId, completedCount, isRevealed, reviews, revealCard } = session;
  const totalCount = cardIds.length;
  const number = Math.min(completedCount + 1, totalCount);

  const header = (
    <ProgressHeader
      title={getTitle?.(number, totalCount) ?? t('cards.position', { number, totalCount })}
      fraction={completedCount / Math.max(1, totalCount)}
      accessory={
        session.canUndo && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('cards.undo')}
            onPress={session.undoRating}
          />
        )
      }
    />
  );
  if (cardId === undefined) {
    return (
      <Screen header={header} footer={<Button label={t('course.done')} onPress={closeScreen} />}>
        <ScrollArea>
          <CardSessionSummary
            title={endTitle ?? t('cards.end.title', { count: totalCount })}
            reviews={reviews}
          />
        </ScrollArea>
      </Screen>
    );
  }

  const footer = isRevealed ? (
    <RatingButtons cardId={cardId} onRate={session.rateCard} />
  ) : (
    <Button label={revealLabel ?? t('cards.reveal')} onPress={revealCard} />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollArea key={reviews.length} scrollRef={scrollRef}>
        {renderCard(cardId, { isRevealed, onReveal: revealCard, onAnswerLayout: scrollToLayout })}
      </ScrollArea>
    </Screen>
  );
}
