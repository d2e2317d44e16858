import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING, TONES } from '../../constants/theme';
import { getIntervalDays } from '../../domain/cards/cardSchedule';
import { useProgress } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { useStudyDate } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { CARD_RATINGS, type CardRating } from '../../schemas/courseProgress';
import { toDayNumber } from '../../utils/localDate';
import { layout } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const RATING_TONES = { again: TONES.error, hard: TONES.warning, good: TONES.success };

/** Above this scale, a label reaches the edges of its button on a small phone. */
const MAX_FONT_SCALE = 1.15;

interface RatingButtonsProps {
  cardId: string;
  onRate(rating: CardRating): void;
}

/** Each button states when its rating brings the card back. */
export function RatingButtons({ cardId, onRate }: RatingButtonsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const day = toDayNumber(useStudyDate());
  const cardState = useProgress(({ cardSummary }) => cardSummary.cardStates[cardId]);
  return (
    <View style={styles.row}>
      {CARD_RATINGS.map((rating) => {
        const { foreground, background } = RATING_TONES[rating];
        const label = t(`cards.ratings.${rating}`);
        const intervalDays = getIntervalDays(cardState, rating, day);
        const interval =
          intervalDays === 0 ? t('cards.shortly') : t('cards.days', { count: intervalDays });
        return (
          <Touchable
            key={rating}
            label={`${label}, ${interval}`}
            onPress={() => onRate(rating)}
            style={[layout.centered, styles.button, { backgroundColor: colors[background] }]}
          >
            <Text
              variant="bodyStrong"
              color={foreground}
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </Text>
            <Text
              variant="small"
              color="textSubdued"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {interval}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, minHeight: BUTTON_HEIGHT, paddingVertical: 6, borderRadius: RADIUS.button },
});
