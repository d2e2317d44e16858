import type { ReactNode } from 'react';

import { useStableCallback } from '../../hooks/useStableCallback';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { PreviousButton } from '../question/PreviousButton';
import { Button, ButtonRow } from '../ui/Button';
import type { RunnerPanel } from './RunnerOverlay';
import { useRunnerState } from './useRunnerState';

interface RunnerFooterProps {
  onOpenPanel(panel: RunnerPanel): void;
}

function PreviousTaskButton(): ReactNode {
  const { simulation } = useStores();
  const { taskIndex } = useRunnerState().session;
  return (
    <PreviousButton
      isDisabled={taskIndex === 0}
      onPress={() => simulation.goToTask(taskIndex - 1)}
    />
  );
}

function NextTaskButton({ onOpenPanel }: RunnerFooterProps): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const { simulation } = useStores();
  const { session, tasks } = useRunnerState();
  const goToNextTask = useStableCallback<void>(() => simulation.goToTask(session.taskIndex + 1));
  if (session.taskIndex === tasks.length - 1) {
    return <Button label={t('runner.submit')} onPress={() => onOpenPanel('submit')} />;
  }
  return <Button label={t('common.next')} onPress={goToNextTask} />;
}

export function RunnerFooter({ onOpenPanel }: RunnerFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <PreviousTaskButton />
      <Button
        variant="secondary"
        icon="grid-outline"
        label={t('runner.overview')}
        onPress={() => onOpenPanel('grid')}
      />
      <NextTaskButton onOpenPanel={onOpenPanel} />
    </ButtonRow>
  );
}
