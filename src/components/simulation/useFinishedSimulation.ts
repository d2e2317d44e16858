import { useEffect, useState } from 'react';

import type { FinishedSimulation } from '../../schemas/progress';
import { useStores } from '../../hooks/useStores';

type LoadResult = FinishedSimulation | 'loading' | 'unreadable';

export function useFinishedSimulation(simulationId: string): LoadResult {
  const { progress } = useStores();
  const [result, setResult] = useState<LoadResult>('loading');
  useEffect(() => {
    progress.readFinishedSimulation(simulationId).then(
      (session) => setResult(session ?? 'unreadable'),
      () => setResult('unreadable'),
    );
  }, [progress, simulationId]);
  return result;
}
