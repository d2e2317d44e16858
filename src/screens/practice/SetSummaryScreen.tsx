import type { ReactNode } from 'react';

import { QuestionPreview } from '../../components/content/QuestionPreview';
import { WeakTopicList } from '../../components/content/WeakTopicList';
import { PlacementResult } from '../../components/forecast/PlacementResult';
import { RepeatFooter } from '../../components/practice/RepeatFooter';
import { SetScoreCard } from '../../components/practice/SetScoreCard';
import { SkippedQuestionsCard } from '../../components/practice/SkippedQuestionsCard';
import { ItemList } from '../../components/ui/ItemList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { findQuestions } from '../../domain/content/catalog';
import { getQuestionIdsByOutcome, summarizeSet } from '../../domain/practice/setSummary';
import { findSessionWeakTopics } from '../../domain/progress/statistics';
import { useCatalog } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function SetSummaryScreen({ navigation, route }: ScreenProps<'SetSummary'>): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { set } = route.params;
  const isPlacement = set.kind === 'placement';
  const correctIds = getQuestionIdsByOutcome(set, 'correct');
  const wrongIds = getQuestionIdsByOutcome(set, 'wrong');
  const skippedIds = getQuestionIdsByOutcome(set, 'skipped');
  const wrongQuestions = findQuestions(catalog, wrongIds);
  const answeredQuestions = findQuestions(catalog, [...correctIds, ...wrongIds]);

  const listHeader = (
    <>
      <SetScoreCard summary={summarizeSet(set)} />
      <SkippedQuestionsCard questions={findQuestions(catalog, skippedIds)} />
      {isPlacement ? (
        <PlacementResult />
      ) : (
        <WeakTopicList weakTopics={findSessionWeakTopics(answeredQuestions, correctIds)} />
      )}
      {wrongQuestions.length > 0 && <Section title={t('summary.wrongQuestions')} />}
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader kind="close" title={t(isPlacement ? 'placement.title' : 'summary.title')} />
      }
      footer={<RepeatFooter wrongQuestions={wrongQuestions} />}
    >
      <ItemList
        // The summary of a repeat replaces this one, and starts scrolled to the top.
        key={set.id}
        items={wrongQuestions}
        getKey={(question) => question.id}
        header={listHeader}
        renderItem={(question) => (
          <QuestionPreview
            question={question}
            onPress={() => navigation.navigate('AnswerReview', { set, questionId: question.id })}
          />
        )}
      />
    </Screen>
  );
}
