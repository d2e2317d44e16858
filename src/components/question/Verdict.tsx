import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { countSurplusChoices } from '../../domain/question/feedback';
import { countCorrectParts, countGivenParts } from '../../domain/question/scoring';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import type { Answer } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { SlideIn } from '../ui/SlideIn';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';

interface VerdictProps {
  question: Question;
  answer: Answer;
  isCorrect: boolean;
  /** The title for an empty `answer`; by default it says unanswered. */
  emptyTitle?: string;
}

export function Verdict({ question, answer, isCorrect, emptyTitle }: VerdictProps): ReactNode {
  const { t } = useTranslation();
  const givenCount = countGivenParts(question, answer);
  const totalCount = question.correct.length;
  const color = isCorrect ? 'success' : 'error';

  function getTitle(): string {
    if (isCorrect) return t('question.correct');
    if (givenCount > 0) return t('question.incorrect');
    return emptyTitle ?? t('question.unanswered');
  }

  function getDetail(): string {
    if (isCorrect) return t('common.points', { count: question.points });
    if (totalCount === 1 || givenCount === 0) return t('common.points', { count: 0 });
    const surplusCount = countSurplusChoices(question, answer);
    if (surplusCount > 0) return t('question.tooManyChosen', { count: surplusCount });
    return t('question.partlyCorrect', {
      correctCount: countCorrectParts(question, answer),
      totalCount,
    });
  }

  const title = getTitle();
  const detail = getDetail();
  useAnnouncement(`${title}. ${detail}`);
  return (
    <SlideIn style={styles.verdict}>
      <Row>
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={color} size={26} />
        <Text variant="stem" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Text>
      </Row>
      <Text variant="small" color="textSubdued" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {detail}
      </Text>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
