import { useEffect, useState } from 'react';

import { useStores } from '../../hooks/useStores';
import type { FinishedSimulation } from '../../schemas/progress';

type LoadState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'failed'; cause: unknown; retryRead(): void }
  | { status: 'loaded'; session: FinishedSimulation };

export function useFinishedSimulation(simulationId: string): LoadState {
  const { progress } = useStores();
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  useEffect(() => {
    function readSession(): void {
      progress.readFinishedSimulation(simulationId).then(
        (session) => setState(session ? { status: 'loaded', session } : { status: 'missing' }),
        (cause) => setState({ status: 'failed', cause, retryRead: readSession }),
      );
    }
    readSession();
  }, [progress, simulationId]);
  return state;
}
