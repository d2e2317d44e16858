import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { findQuestions } from '../../domain/content/catalog';
import { useCatalog, useStores } from '../../hooks/useStores';
import type { OpenSimulation } from '../../schemas/progress';
import { Button, ButtonRow } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { RunnerHeader } from './RunnerHeader';
import { RunnerOverlay, type RunnerPanel } from './RunnerOverlay';
import { RunnerTask } from './RunnerTask';
import { useSimulationTimer } from './useSimulationTimer';

export function RunningSimulation({
  session,
  onPause,
}: {
  session: OpenSimulation;
  onPause(): void;
}): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const { simulation } = useStores();
  const catalog = useCatalog();
  const [panel, setPanel] = useState<RunnerPanel | null>(null);
  useSimulationTimer();

  const { questionIds, taskIndex } = session;
  const tasks = findQuestions(catalog, questionIds);
  const task = tasks[taskIndex];
  if (!task) return null;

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
      isWide
      header={<RunnerHeader session={session} questionId={task.id} onPause={onPause} />}
      footer={footer}
    >
      <RunnerTask session={session} tasks={tasks} task={task} />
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
