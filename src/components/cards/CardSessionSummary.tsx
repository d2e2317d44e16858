import type { ReactNode } from 'react';

import { countFirstRatings } from '../../domain/cards/cardSession';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { CARD_RATINGS, type CardReview } from '../../schemas/courseProgress';
import { EmptyState } from '../ui/EmptyState';
import { MetricCard } from '../ui/MetricCard';
import { Section } from '../ui/Section';
import { RATING_TONES } from './RatingButtons';

export function CardSessionSummary({
  title,
  reviews,
}: {
  title: string;
  reviews: CardReview[];
}): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <>
      <EmptyState
        icon="checkmark-done"
        color="success"
        title={title}
        message={t('cards.end.message')}
      />
      <Section title={t('cards.end.firstRatings')}>
        <MetricCard
          metrics={CARD_RATINGS.map((rating) => ({
            label: t(`cards.ratings.${rating}`),
            value: String(countFirstRatings(reviews, rating)),
            color: RATING_TONES[rating].foreground,
          }))}
        />
      </Section>
    </>
  );
}
