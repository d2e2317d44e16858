import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { LockedScreen } from '../../components/content/LockedContent';
import { UnavailableContent } from '../../components/content/UnavailableContent';
import { MissingQuestion } from '../../components/practice/MissingQuestion';
import { PracticeQuestion } from '../../components/practice/PracticeQuestion';
import { usePracticeSet } from '../../components/practice/usePracticeSet';
import { QuestionHeader } from '../../components/question/QuestionHeader';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { getCurrentItem, isKeptOnLeave, isTemporarySet } from '../../domain/practice/practice';
import { useBackOverride } from '../../hooks/useAppNavigation';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useCatalog, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import type { PracticeSet } from '../../schemas/progress';

export function QuestionScreen({ navigation, route }: ScreenProps<'Question'>): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { practice } = useStores();
  const { questionsById } = useCatalog();
  const { setId } = route.params;
  const activeSet = usePracticeSet(setId);
  const isActive = activeSet !== null;
  const set = useRetainedValue(activeSet);
  const [endedSet, setEndedSet] = useState<PracticeSet | null>(null);

  useBackOverride(isActive && !isKeptOnLeave(activeSet), () => setEndedSet(practice.endSet(setId)));
  useEffect(() => {
    if (activeSet || !isFocused) return;
    const hasSummary = endedSet && !isTemporarySet(endedSet) && endedSet.outcomes.length > 0;
    // `popTo` also replaces the summary of the set whose mistakes this one repeated.
    if (hasSummary) navigation.popTo('SetSummary', { set: endedSet });
    else navigation.goBack();
  }, [activeSet, endedSet, isFocused, navigation]);

  const item = getCurrentItem(set);
  if (!set || !item) return <UnavailableContent />;
  const index = set.outcomes.length;
  const isLookup = set.kind === 'single';
  const title = isLookup
    ? t('question.single')
    : t('question.progress', { number: index + 1, totalCount: set.items.length });
  const question = questionsById.get(item.questionId);
  if (!question) {
    const header = <ScreenHeader kind="close" title={title} />;
    return isTemporarySet(set) ? (
      <LockedScreen header={header} title={t('openSet.notInstalled')} />
    ) : (
      <MissingQuestion
        header={header}
        onContinue={() => setEndedSet(practice.removeMissingQuestions(setId))}
      />
    );
  }

  return (
    <PracticeQuestion
      key={set.id}
      question={question}
      item={item}
      setId={set.id}
      isLookup={isLookup}
      header={
        <QuestionHeader
          questionId={question.id}
          title={title}
          fraction={isLookup ? undefined : (index + 1) / set.items.length}
          kind="close"
        />
      }
      onAdvance={() => isActive && setEndedSet(practice.advanceSet(setId))}
    />
  );
}
