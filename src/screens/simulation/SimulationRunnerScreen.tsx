import { useEffect, type ReactNode } from 'react';

import { DiscardSimulationButton } from '../../components/simulation/DiscardSimulationButton';
import { RunningSimulation } from '../../components/simulation/RunningSimulation';
import { usePausedSimulation } from '../../components/simulation/usePausedSimulation';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { useBackOverride, useOpenTab } from '../../hooks/useAppNavigation';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useProgress, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function SimulationRunnerScreen({ navigation }: ScreenProps<'SimulationRunner'>): ReactNode {
  'use memo';
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { simulation } = useStores();
  const openId = useProgress(({ openSimulation }) => openSimulation?.id ?? null);
  const simulationId = useRetainedValue(openId);
  const isFinished = useProgress(({ history }) => history[0]?.id === simulationId);
  const pausedSimulation = usePausedSimulation();

  function pauseAndLeave(): void {
    simulation.pauseSimulation();
    openTab('Home');
  }

  function discardAndLeave(): void {
    pausedSimulation?.discardSimulation();
    openTab('Home');
  }

  useBackOverride(openId !== null, pauseAndLeave);
  useEffect(() => {
    if (isFinished && simulationId) navigation.replace('SimulationResult', { simulationId });
  }, [navigation, isFinished, simulationId]);

  if (!pausedSimulation) return <RunningSimulation onPause={pauseAndLeave} />;

  const header = (
    <Row isSpread>
      <IconButton icon="close" label={t('common.close')} onPress={pauseAndLeave} />
      <DiscardSimulationButton onDiscard={discardAndLeave} />
    </Row>
  );
  return (
    <Screen header={header}>
      <ScrollArea>
        <EmptyState
          icon="pause"
          color="warning"
          title={t('paused.title')}
          message={pausedSimulation.statusText}
          action={{
            label: pausedSimulation.actionLabel,
            onPress: pausedSimulation.continueSimulation,
          }}
        />
      </ScrollArea>
    </Screen>
  );
}
