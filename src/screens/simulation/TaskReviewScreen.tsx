import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableContent } from '../../components/content/UnavailableContent';
import { QuestionBadges } from '../../components/question/QuestionBadges';
import { QuestionHeader } from '../../components/question/QuestionHeader';
import { QuestionView } from '../../components/question/QuestionView';
import { Verdict } from '../../components/question/Verdict';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { BackButton } from '../../components/ui/ScreenHeader';
import { findQuestions } from '../../domain/content/catalog';
import { hasSameScenario, shuffleQuestion } from '../../domain/question/presentation';
import { filterTaskIds } from '../../domain/simulation/simulationResult';
import { useCloseScreen } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';

export function TaskReviewScreen({ route, navigation }: ScreenProps<'TaskReview'>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { session, filter, questionId } = route.params;
  const tasks = findQuestions(useCatalog(), filterTaskIds(session, filter));
  const index = tasks.findIndex(({ id }) => id === questionId);
  const task = tasks[index];
  const previousTask = tasks[index - 1];
  const nextTask = tasks[index + 1];
  if (!task) return <UnavailableContent />;

  const answer = session.answers[questionId] ?? [];
  const isCorrect = session.correctIds.includes(questionId);
  const position = {
    number: session.questionIds.indexOf(questionId) + 1,
    totalCount: session.questionIds.length,
  };

  const header = (
    <QuestionHeader
      questionId={questionId}
      title={t('runner.progress', position)}
      fraction={position.number / position.totalCount}
      closeButton={<BackButton />}
    />
  );
  const footer = (
    <>
      <Verdict key={questionId} question={task} answer={answer} isCorrect={isCorrect} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="chevron-back"
          isIconOnly
          label={t('common.previous')}
          isDisabled={!previousTask}
          onPress={() => navigation.setParams({ questionId: previousTask?.id })}
        />
        {nextTask ? (
          <Button
            label={t('common.next')}
            onPress={() => navigation.setParams({ questionId: nextTask.id })}
          />
        ) : (
          <Button label={t('result.backToResult')} onPress={closeScreen} />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      footerColor={isCorrect ? 'successBackground' : 'errorBackground'}
    >
      <QuestionView
        key={questionId}
        question={shuffleQuestion(task, session.id)}
        answer={answer}
        badges={<QuestionBadges question={task} />}
        isScenarioRepeated={hasSameScenario(task, previousTask)}
      />
    </Screen>
  );
}
