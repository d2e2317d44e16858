import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { findQuestions } from '../../domain/content/catalog';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { Screen } from '../ui/Screen';
import { RunnerFooter } from './RunnerFooter';
import { RunnerHeader } from './RunnerHeader';
import { RunnerOverlay, type RunnerPanel } from './RunnerOverlay';
import { RunnerTask } from './RunnerTask';
import { RunnerStateContext } from './useRunnerState';
import { useSimulationTimer } from './useSimulationTimer';

interface RunnerProps {
  onPause(): void;
}

function RunnerLayout({ onPause }: RunnerProps): ReactNode {
  'use memo';
  const [panel, setPanel] = useState<RunnerPanel | null>(null);
  useSimulationTimer();

  function openPanel(nextPanel: RunnerPanel): void {
    Keyboard.dismiss();
    setPanel(nextPanel);
  }

  return (
    <>
      <Screen
        isWide
        header={<RunnerHeader onPause={onPause} />}
        footer={<RunnerFooter onOpenPanel={openPanel} />}
      >
        <RunnerTask />
      </Screen>
      {panel && <RunnerOverlay initialPanel={panel} onClose={() => setPanel(null)} />}
    </>
  );
}

export function RunningSimulation({ onPause }: RunnerProps): ReactNode {
  'use memo';
  const catalog = useCatalog();
  const session = useProgress((progress) => progress.openSimulation);
  if (!session) return null;
  const tasks = findQuestions(catalog, session.questionIds);
  const task = tasks[session.taskIndex];
  if (!task) return null;
  return (
    <RunnerStateContext value={{ session, tasks, task }}>
      <RunnerLayout onPause={onPause} />
    </RunnerStateContext>
  );
}
