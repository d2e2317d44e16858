import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionPreview } from '../../components/content/QuestionPreview';
import { WeakTopicList } from '../../components/content/WeakTopicList';
import { RepeatFooter } from '../../components/practice/RepeatFooter';
import { SetScoreCard } from '../../components/practice/SetScoreCard';
import { ItemList } from '../../components/ui/ItemList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { findQuestions } from '../../domain/content/catalog';
import { getQuestionIdsByOutcome } from '../../domain/practice/practice';
import { findSessionWeakTopics } from '../../domain/progress/statistics';
import { useCatalog } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';

export function SetSummaryScreen({ route }: ScreenProps<'SetSummary'>): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { set } = route.params;
  const correctIds = getQuestionIdsByOutcome(set, 'correct');
  const wrongIds = getQuestionIdsByOutcome(set, 'wrong');
  const wrongQuestions = findQuestions(catalog, wrongIds);
  const answeredQuestions = findQuestions(catalog, [...correctIds, ...wrongIds]);

  const listHeader = (
    <>
      <SetScoreCard
        correctCount={correctIds.length}
        wrongCount={wrongIds.length}
        skippedCount={getQuestionIdsByOutcome(set, 'skipped').length}
      />
      <WeakTopicList weakTopics={findSessionWeakTopics(answeredQuestions, correctIds)} />
      {wrongQuestions.length > 0 && <Section title={t('summary.wrongQuestions')} />}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader kind="close" title={t('summary.title')} />}
      footer={<RepeatFooter wrongQuestions={wrongQuestions} />}
    >
      <ItemList
        items={wrongQuestions}
        getKey={(question) => question.id}
        header={listHeader}
        renderItem={(question) => <QuestionPreview question={question} />}
      />
    </Screen>
  );
}
