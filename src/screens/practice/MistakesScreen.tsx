import type { ReactNode } from 'react';

import { FieldTile } from '../../components/content/FieldTile';
import { QuestionPreview } from '../../components/content/QuestionPreview';
import { FullPackNotice } from '../../components/progress/FullPackNotice';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ItemList } from '../../components/ui/ItemList';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { countByField } from '../../domain/content/fieldCounts';
import { countNotInstalledMistakes, findWrongQuestions } from '../../domain/practice/practice';
import { hasUnansweredQuestions } from '../../domain/practice/practiceFilter';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { Question } from '../../schemas/question';

export function MistakesScreen(): ReactNode {
  const { t } = useTranslation();
  const { startQuestions, openSetup } = usePracticeLauncher();
  const catalog = useCatalog();
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const mistakes = findWrongQuestions(catalog.questions, questionStates);
  const fieldCounts = countByField(mistakes);
  const header = <ScreenHeader title={t('mistakes.title')} />;
  const notInstalledCount = countNotInstalledMistakes(catalog, questionStates);
  const notice = notInstalledCount > 0 && (
    <FullPackNotice title={t('mistakes.notInstalled', { count: notInstalledCount })} />
  );

  if (mistakes.length === 0) {
    const hasNewQuestions = hasUnansweredQuestions(catalog.questions, questionStates);
    const label = t(hasNewQuestions ? 'mistakes.practiseNew' : 'practice.open');
    return (
      <Screen header={header}>
        <ScrollArea>
          {notice}
          <EmptyState
            icon={notice ? 'refresh' : 'checkmark-done'}
            color={notice ? 'primaryText' : 'success'}
            {...t(notice ? 'mistakes.noneAvailable' : 'mistakes.empty', { returnObjects: true })}
            action={{ label, onPress: openSetup }}
          />
        </ScrollArea>
      </Screen>
    );
  }

  function renderMistake(question: Question, index: number): ReactNode {
    const { field } = question;
    return (
      <>
        {field !== mistakes[index - 1]?.field && (
          <ListRow
            title={t(`fields.${field}.title`)}
            subtitle={t('common.questions', { count: fieldCounts[field] })}
            leading={<FieldTile field={field} />}
          />
        )}
        <QuestionPreview question={question} />
      </>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('practice.start', { count: mistakes.length })}
          onPress={() => startQuestions(mistakes)}
        />
      }
    >
      <ItemList
        items={mistakes}
        header={notice}
        getKey={(question) => question.id}
        renderItem={renderMistake}
      />
    </Screen>
  );
}
