import type { ReactNode } from 'react';

import { useStableCallback } from '../../hooks/useStableCallback';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Button, ButtonRow } from '../ui/Button';
import type { RunnerPanel } from './RunnerOverlay';
import { useRunnerState } from './useRunnerState';

export function RunnerFooter({
  onOpenPanel,
}: {
  onOpenPanel(panel: RunnerPanel): void;
}): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const { simulation } = useStores();
  const { session, tasks } = useRunnerState();
  const moveByOffset = useStableCallback((offset: number) =>
    simulation.goToTask(session.taskIndex + offset),
  );
  const isLastTask = session.taskIndex === tasks.length - 1;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="chevron-back"
        isIconOnly
        label={t('common.previous')}
        isDisabled={session.taskIndex === 0}
        onPress={() => moveByOffset(-1)}
      />
      <Button
        variant="secondary"
        icon="grid-outline"
        label={t('runner.overview')}
        onPress={() => onOpenPanel('grid')}
      />
      {isLastTask ? (
        <Button label={t('runner.submit')} onPress={() => onOpenPanel('submit')} />
      ) : (
        <Button label={t('common.next')} onPress={() => moveByOffset(1)} />
      )}
    </ButtonRow>
  );
}
