import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableContent } from '../../components/content/UnavailableContent';
import { PracticeBadges } from '../../components/practice/PracticeBadges';
import { PracticeQuestion } from '../../components/practice/PracticeQuestion';
import { usePracticeSet } from '../../components/practice/usePracticeSet';
import { QuestionHeader } from '../../components/question/QuestionHeader';
import { IconButton } from '../../components/ui/IconButton';
import { getCurrentItem, isTemporarySet } from '../../domain/practice/practice';
import { hasSameScenario } from '../../domain/question/presentation';
import { useBackOverride } from '../../hooks/useAppNavigation';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useCatalog, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';
import type { PracticeSet } from '../../schemas/progress';

export function QuestionScreen({ navigation, route }: ScreenProps<'Question'>): ReactNode {
  const { t } = useTranslation();
  const { practice } = useStores();
  const { questionsById } = useCatalog();
  const { setId } = route.params;
  const activeSet = usePracticeSet(setId);
  const set = useRetainedValue(activeSet);
  const [endedSet, setEndedSet] = useState<PracticeSet | null>(null);

  function closeSet(): void {
    if (activeSet) setEndedSet(practice.closeSet(setId));
  }

  useBackOverride(activeSet !== null, closeSet);
  useEffect(() => {
    if (activeSet || !navigation.isFocused()) return;
    const hasSummary = endedSet && !isTemporarySet(endedSet) && endedSet.outcomes.length > 0;
    // `popTo` also replaces the summary of the set whose mistakes this one repeated.
    if (hasSummary) navigation.popTo('SetSummary', { set: endedSet });
    else navigation.goBack();
  }, [activeSet, endedSet, navigation]);

  const item = getCurrentItem(set);
  const question = item && questionsById.get(item.questionId);
  if (!set || !question) return <UnavailableContent />;
  const index = set.outcomes.length;
  const previousItem = set.items[index - 1];

  return (
    <PracticeQuestion
      key={`${set.id}:${question.id}`}
      question={question}
      item={item}
      setId={set.id}
      header={
        <QuestionHeader
          questionId={question.id}
          title={t('question.progress', { number: index + 1, totalCount: set.items.length })}
          fraction={(index + 1) / set.items.length}
          closeButton={<IconButton icon="close" label={t('common.close')} onPress={closeSet} />}
        />
      }
      badges={<PracticeBadges question={question} reason={item.reason} />}
      isScenarioRepeated={hasSameScenario(
        question,
        previousItem && questionsById.get(previousItem.questionId),
      )}
      onAdvance={() => activeSet && setEndedSet(practice.advanceSet(setId))}
    />
  );
}
