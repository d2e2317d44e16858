import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableContent } from '../../components/content/UnavailableContent';
import { PracticeQuestion } from '../../components/practice/PracticeQuestion';
import { QuestionBadges } from '../../components/question/QuestionBadges';
import { QuestionHeader } from '../../components/question/QuestionHeader';
import { findQuestions } from '../../domain/content/catalog';
import { getQuestionIdsByOutcome } from '../../domain/practice/setSummary';
import { useCatalog } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';

/** Shows the wrong answers of an ended set with their explanations, one after the other. */
export function AnswerReviewScreen({ navigation, route }: ScreenProps<'AnswerReview'>): ReactNode {
  const { t } = useTranslation();
  const { set, questionId } = route.params;
  const questions = findQuestions(useCatalog(), getQuestionIdsByOutcome(set, 'wrong'));
  const index = questions.findIndex(({ id }) => id === questionId);
  const question = questions[index];
  const item = set.items.find((candidate) => candidate.questionId === questionId);
  if (!question || !item) return <UnavailableContent />;

  function showNextAnswer(): void {
    const nextQuestion = questions[index + 1];
    if (nextQuestion) navigation.setParams({ questionId: nextQuestion.id });
    else navigation.goBack();
  }

  return (
    <PracticeQuestion
      key={questionId}
      question={question}
      item={item}
      setId={set.id}
      header={
        <QuestionHeader
          questionId={questionId}
          title={t('summary.mistakeProgress', { number: index + 1, totalCount: questions.length })}
          fraction={(index + 1) / questions.length}
          kind="back"
        />
      }
      badges={<QuestionBadges question={question} />}
      onAdvance={showNextAnswer}
    />
  );
}
