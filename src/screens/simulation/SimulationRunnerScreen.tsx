import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RunningSimulation } from '../../components/simulation/RunningSimulation';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { useBackOverride, useOpenTab } from '../../hooks/useAppNavigation';
import { usePausedSimulation } from '../../components/simulation/usePausedSimulation';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useProgress, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';

export function SimulationRunnerScreen({ navigation }: ScreenProps<'SimulationRunner'>): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { simulation } = useStores();
  const session = useProgress((progress) => progress.openSimulation);
  const simulationId = useRetainedValue(session?.id ?? null);
  const pausedSimulation = usePausedSimulation();

  function pauseAndLeave(): void {
    simulation.pauseSimulation();
    openTab('Home');
  }

  useBackOverride(session !== null, pauseAndLeave);
  useEffect(() => {
    if (!session && simulationId) navigation.replace('SimulationResult', { simulationId });
  }, [navigation, session, simulationId]);

  if (!pausedSimulation)
    return session && <RunningSimulation session={session} onPause={pauseAndLeave} />;
  return (
    <Screen header={<IconButton icon="close" label={t('common.close')} onPress={pauseAndLeave} />}>
      <ScrollArea>
        <EmptyState
          icon="pause"
          color="warning"
          title={t('runner.paused')}
          message={pausedSimulation.statusText}
          action={{ label: t('runner.resume'), onPress: pausedSimulation.continueSimulation }}
        />
      </ScrollArea>
    </Screen>
  );
}
