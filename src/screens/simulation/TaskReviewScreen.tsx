import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableContent } from '../../components/content/UnavailableContent';
import { QuestionBadges } from '../../components/question/QuestionBadges';
import { QuestionHeader } from '../../components/question/QuestionHeader';
import { QuestionView } from '../../components/question/QuestionView';
import { useIsScenarioRepeated } from '../../components/question/useIsScenarioRepeated';
import { Verdict } from '../../components/question/Verdict';
import { formatCaseLabel } from '../../components/simulation/formatCaseLabel';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { findQuestions } from '../../domain/content/catalog';
import { shuffleQuestion } from '../../domain/question/presentation';
import { filterTaskIds } from '../../domain/simulation/simulationResult';
import { useCloseScreen } from '../../hooks/useAppNavigation';
import { useCatalog, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';

export function TaskReviewScreen({ route, navigation }: ScreenProps<'TaskReview'>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { simulation } = useStores();
  const catalog = useCatalog();
  const { session, filter, questionId } = route.params;
  const tasks = findQuestions(catalog, filterTaskIds(session, filter));
  const index = tasks.findIndex(({ id }) => id === questionId);
  const task = tasks[index];
  const previousTask = tasks[index - 1];
  const nextTask = tasks[index + 1];
  const isScenarioRepeated = useIsScenarioRepeated(task);
  const taskIndex = session.questionIds.indexOf(questionId);
  const shuffledTask = useMemo(() => task && shuffleQuestion(task, session.id), [task, session.id]);
  useEffect(
    () => simulation.markTaskReviewed(session.id, taskIndex),
    [simulation, session.id, taskIndex],
  );
  if (!task || !shuffledTask) return <UnavailableContent />;

  const answer = session.answers[questionId] ?? [];
  const isCorrect = session.correctIds.includes(questionId);
  const position = { number: taskIndex + 1, totalCount: session.questionIds.length };

  const header = (
    <QuestionHeader
      questionId={questionId}
      title={t('runner.progress', position)}
      fraction={position.number / position.totalCount}
      kind="back"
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
      isWide
      header={header}
      footer={footer}
      footerColor={isCorrect ? 'successBackground' : 'errorBackground'}
    >
      <QuestionView
        key={questionId}
        question={shuffledTask}
        answer={answer}
        badges={<QuestionBadges question={task} />}
        caseLabel={formatCaseLabel(t, findQuestions(catalog, session.questionIds), task)}
        isScenarioRepeated={isScenarioRepeated}
      />
    </Screen>
  );
}
