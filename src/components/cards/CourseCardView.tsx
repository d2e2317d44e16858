import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import type { CourseCard } from '../../domain/cards/cards';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStylesHook } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { CitationChips } from '../content/CitationChips';
import { LinkChip } from '../content/LinkChip';
import { ChapterBadge, getChapterColor, useLessonChapter } from '../course/ChapterBadge';
import { Card } from '../ui/Card';
import { Column, Divider, layout, Row } from '../ui/Layout';
import { SlideIn } from '../ui/SlideIn';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { CardViewProps } from './CardSession';

function CardAnswer({ card }: { card: CourseCard }): ReactNode {
  const { lessonId } = card;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const color = getChapterColor(useLessonChapter(lessonId));
  return (
    <Column gap="sm">
      {card.kind === 'term' ? (
        <Text variant="prose" isCentered accessibilityLanguage="de">
          {card.term.definition}
        </Text>
      ) : (
        <Text variant="title" color={color} isCentered accessibilityLanguage="de">
          {card.keyFigure.answer}
        </Text>
      )}
      {card.kind === 'figure' && card.keyFigure.note !== null && (
        <Text color="textSubdued" isCentered accessibilityLanguage="de">
          {card.keyFigure.note}
        </Text>
      )}
      <CitationChips citations={card.kind === 'figure' ? [card.keyFigure.legalRef] : []} isCentered>
        <LinkChip
          label={t('lesson.open')}
          onPress={() => navigation.push('Lesson', { lessonId, isLookup: true })}
        />
      </CitationChips>
    </Column>
  );
}

interface CourseCardViewProps extends CardViewProps {
  card: CourseCard;
}

export function CourseCardView(props: CourseCardViewProps): ReactNode {
  const { card, isRevealed, onReveal, onAnswerLayout } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const color = getChapterColor(useLessonChapter(card.lessonId));
  const isTerm = card.kind === 'term';
  const prompt = isTerm ? card.term.term : card.keyFigure.question;
  const answer = isTerm ? card.term.definition : card.keyFigure.answer;
  useAnnouncement(isRevealed ? answer : prompt);
  return (
    <SlideIn style={styles.stack}>
      <Card style={styles.card}>
        <Column gap="md">
          <Row style={layout.centered}>
            <ChapterBadge lessonId={card.lessonId} />
          </Row>
          <Text
            role="heading"
            variant="heading"
            color={isTerm ? color : 'text'}
            isCentered
            accessibilityLanguage="de"
          >
            {prompt}
          </Text>
        </Column>
        <Divider />
        {isRevealed ? (
          <SlideIn distance={8} onLayout={onAnswerLayout} style={styles.answer}>
            <CardAnswer card={card} />
          </SlideIn>
        ) : (
          <>
            <Text color="textHint" isCentered style={styles.answer}>
              {t(`cards.hints.${card.kind}`)}
            </Text>
            {/* Hidden from screen readers, because the footer has the same action. */}
            <Touchable
              aria-hidden
              tabIndex={-1}
              label={t('cards.reveal')}
              onPress={onReveal}
              style={StyleSheet.absoluteFill}
            />
          </>
        )}
      </Card>
      <View style={styles.nextCardEdge} />
    </SlideIn>
  );
}

const useStyles = createStylesHook((colors) => ({
  stack: { flexGrow: 1, marginBottom: -SPACING.lg },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.hero,
  },
  // The hint and a typical answer are equally high, so that revealing does not move the prompt.
  answer: { minHeight: 150 },
  nextCardEdge: {
    height: SPACING.sm,
    marginHorizontal: SPACING.lg,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
    backgroundColor: colors.border,
  },
}));
