import { countAnsweredTasks, getContinuation } from '../../domain/simulation/simulationTasks';
import { formatCountdown } from '../../domain/simulation/simulationTimer';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentAccess } from '../../hooks/useContentAccess';
import { useCatalog, useProgress, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { useIsRevoked } from '../content/useLockReason';

interface PausedSimulation {
  statusText: string;
  actionLabel: string;
  /** Opens the runner, or offers the restore or download if the questions are not installed. */
  continueSimulation(): void;
  discardSimulation(): void;
}

export function usePausedSimulation(): PausedSimulation | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { progress, simulation } = useStores();
  const catalog = useCatalog();
  const access = useContentAccess();
  const isRevoked = useIsRevoked();
  const isRestorable = access === 'locked' && !isRevoked;
  // Null while the simulation runs, so that an answer re-renders no card behind the runner.
  const pausedSession = useProgress(({ openSimulation }) =>
    openSimulation?.status === 'PAUSED' ? openSimulation : null,
  );
  if (!pausedSession) return null;

  const continuation = getContinuation(pausedSession, catalog);
  const discardSimulation = (): void => progress.deleteSimulation(pausedSession.id);
  switch (continuation.status) {
    case 'notInstalled':
      return {
        statusText: t(access === 'locked' ? 'paused.needsRestore' : 'paused.needsDownload'),
        actionLabel: t('paused.resume'),
        continueSimulation: () => navigation.navigate(isRestorable ? 'Restore' : 'Unlock'),
        discardSimulation,
      };
    case 'allWithdrawn':
      return {
        statusText: t('paused.allWithdrawn'),
        actionLabel: t('paused.replace'),
        continueSimulation() {
          simulation.startSimulation({ kind: 'SHORT' });
          navigation.navigate('SimulationRunner');
        },
        discardSimulation,
      };
    case 'resumable': {
      const { session, withdrawnCount } = continuation;
      const status = t('paused.status', {
        answeredCount: countAnsweredTasks(session),
        totalCount: session.questionIds.length,
        time: formatCountdown(session.remainingSec),
      });
      const withdrawnText = t('paused.withdrawn', { count: withdrawnCount });
      return {
        statusText: withdrawnCount > 0 ? `${status}. ${withdrawnText}` : status,
        actionLabel: t('paused.resume'),
        continueSimulation() {
          simulation.resumeSimulation();
          navigation.navigate('SimulationRunner');
        },
        discardSimulation,
      };
    }
  }
}
