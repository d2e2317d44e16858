import { useTranslation } from 'react-i18next';

import { adaptToCatalog, countAnsweredTasks } from '../../domain/simulation/simulationTasks';
import { formatCountdown } from '../../domain/simulation/simulationTimer';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog, useProgress, useStores } from '../../hooks/useStores';

interface PausedSimulation {
  statusText: string;
  /** Resumes in the runner, or offers the download if questions are not installed. */
  continueSimulation(): void;
}

export function usePausedSimulation(): PausedSimulation | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { simulation } = useStores();
  const catalog = useCatalog();
  const session = useProgress((progress) => progress.openSimulation);
  if (session?.status !== 'PAUSED') return null;

  if (!adaptToCatalog(session, catalog)) {
    return {
      statusText: t('home.simulationNeedsDownload'),
      continueSimulation: () => navigation.navigate('Unlock'),
    };
  }
  return {
    statusText: t('home.simulationStatus', {
      answeredCount: countAnsweredTasks(session),
      totalCount: session.questionIds.length,
      time: formatCountdown(session.remainingSec),
    }),
    continueSimulation() {
      simulation.resumeSimulation();
      navigation.navigate('SimulationRunner');
    },
  };
}
