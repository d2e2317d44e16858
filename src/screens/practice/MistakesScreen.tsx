import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldTile } from '../../components/content/FieldTile';
import { QuestionPreview } from '../../components/content/QuestionPreview';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ItemList } from '../../components/ui/ItemList';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { countByField } from '../../domain/content/fieldCounts';
import { findWrongQuestions } from '../../domain/practice/practice';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { usePracticeLauncher } from '../../hooks/usePracticeLauncher';
import { useCatalog, useProgress } from '../../hooks/useStores';
import type { Question } from '../../schemas/question';

export function MistakesScreen(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { startQuestions } = usePracticeLauncher();
  const questionStates = useProgress(({ summary }) => summary.questionStates);
  const mistakes = findWrongQuestions(useCatalog().questions, questionStates);
  const fieldCounts = countByField(mistakes);
  const header = <ScreenHeader title={t('mistakes.title')} />;

  if (mistakes.length === 0) {
    const action = { label: t('mistakes.practiseNew'), onPress: () => openTab('PracticeSetup') };
    return (
      <Screen header={header}>
        <ScrollArea>
          <EmptyState
            icon="checkmark-done"
            color="success"
            {...t('mistakes.empty', { returnObjects: true })}
            action={action}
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
      <ItemList items={mistakes} getKey={(question) => question.id} renderItem={renderMistake} />
    </Screen>
  );
}
