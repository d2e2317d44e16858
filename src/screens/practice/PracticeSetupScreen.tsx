import type { ReactNode } from 'react';

import { LockedQuestionsNotice } from '../../components/content/LockedQuestionsNotice';
import { ContinuePracticeCard } from '../../components/practice/ContinuePracticeCard';
import { FilterOptions } from '../../components/practice/FilterOptions';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { countSetQuestions, matchQuestionsByMode } from '../../domain/practice/practiceFilter';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export function PracticeSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { startFiltered } = usePracticeLauncher();
  const { questions } = useCatalog();
  const filter = useProgress((state) => state.practiceFilter);
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const bookmarks = useProgress((state) => state.bookmarks);

  const matchesByMode = matchQuestionsByMode(questions, filter, questionStates, bookmarks);
  const matches = matchesByMode[filter.mode];
  const count = countSetQuestions(filter.size, matches.length);

  const footer = (
    <>
      {count === 0 && (
        <Notice
          tone="warning"
          icon="funnel-outline"
          isAnnounced
          isPinned
          message={t('practice.noMatch')}
        />
      )}
      <Button
        label={t('practice.start', { count })}
        isDisabled={count === 0}
        onPress={() => startFiltered(matches, filter)}
      />
    </>
  );

  return (
    <Screen header={<TabHeader title={t('practice.title')} />} footer={footer}>
      <ScrollArea>
        <ContinuePracticeCard />
        <FilterOptions filter={filter} matchesByMode={matchesByMode} />
        <LockedQuestionsNotice />
      </ScrollArea>
    </Screen>
  );
}
