import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { findQuestions } from '../../domain/content/catalog';
import { hasSameScenario, shuffleQuestion } from '../../domain/question/presentation';
import { useCatalog, useStores } from '../../hooks/useStores';
import type { OpenSimulation } from '../../schemas/progress';
import { QuestionBadges } from '../question/QuestionBadges';
import { QuestionView } from '../question/QuestionView';
import { Button, ButtonRow } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { formatCaseLabel } from './formatCaseLabel';
import { RunnerHeader } from './RunnerHeader';
import { RunnerOverlay, type RunnerPanel } from './RunnerOverlay';
import { useSimulationTimer } from './useSimulationTimer';

export function RunningSimulation({
  session,
  onPause,
}: {
  session: OpenSimulation;
  onPause(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { simulation } = useStores();
  const catalog = useCatalog();
  const [panel, setPanel] = useState<RunnerPanel | null>(null);
  const { questionIds, taskIndex } = session;
  const tasks = useMemo(() => findQuestions(catalog, questionIds), [catalog, questionIds]);
  useSimulationTimer();

  const task = tasks[taskIndex];
  const shuffledTask = useMemo(() => task && shuffleQuestion(task, session.id), [task, session.id]);
  if (!task || !shuffledTask) return null;

  function openPanel(nextPanel: RunnerPanel): void {
    Keyboard.dismiss();
    setPanel(nextPanel);
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="chevron-back"
        isIconOnly
        label={t('common.previous')}
        isDisabled={taskIndex === 0}
        onPress={() => simulation.goToTask(taskIndex - 1)}
      />
      <Button
        variant="secondary"
        icon="grid-outline"
        label={t('runner.overview')}
        onPress={() => openPanel('grid')}
      />
      {taskIndex < tasks.length - 1 ? (
        <Button label={t('common.next')} onPress={() => simulation.goToTask(taskIndex + 1)} />
      ) : (
        <Button label={t('runner.submit')} onPress={() => openPanel('submit')} />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      header={<RunnerHeader session={session} questionId={task.id} onPause={onPause} />}
      footer={footer}
    >
      <QuestionView
        key={task.id}
        question={shuffledTask}
        answer={session.answers[task.id] ?? []}
        onAnswerChange={(answer) => simulation.setAnswer(task.id, answer)}
        badges={<QuestionBadges question={task} isExamMode />}
        caseLabel={formatCaseLabel(t, tasks, task)}
        isScenarioRepeated={hasSameScenario(task, tasks[taskIndex - 1])}
      />
      {panel && (
        <RunnerOverlay
          session={session}
          tasks={tasks}
          initialPanel={panel}
          onClose={() => setPanel(null)}
        />
      )}
    </Screen>
  );
}
