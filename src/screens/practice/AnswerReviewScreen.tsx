import type { ReactNode } from 'react';

import { UnavailableContent } from '../../components/content/UnavailableContent';
import { LessonOffer } from '../../components/course/LessonOffer';
import { AnswerReview } from '../../components/practice/AnswerReview';
import { findQuestions } from '../../domain/content/catalog';
import { getQuestionIdsByOutcome } from '../../domain/practice/setSummary';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

/** Shows the wrong answers of an ended set with their explanations, one after the other. */
export function AnswerReviewScreen({ navigation, route }: ScreenProps<'AnswerReview'>): ReactNode {
  const { t } = useTranslation();
  const { set, questionId } = route.params;
  const questions = findQuestions(useCatalog(), getQuestionIdsByOutcome(set, 'wrong'));
  const index = questions.findIndex(({ id }) => id === questionId);
  const question = questions[index];
  if (!question) return <UnavailableContent />;

  return (
    <AnswerReview
      questions={questions}
      question={question}
      answer={set.items.find((item) => item.questionId === questionId)?.answer ?? []}
      isCorrect={false}
      sessionId={set.id}
      title={t('summary.mistakeProgress', { number: index + 1, totalCount: questions.length })}
      fraction={(index + 1) / questions.length}
      notice={<LessonOffer />}
      emptyTitle={t('question.notKnown')}
      onQuestionChange={(id) => navigation.setParams({ questionId: id })}
    />
  );
}
