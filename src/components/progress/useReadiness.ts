import { useMemo } from 'react';

import type { Readiness } from '../../domain/progress/readiness';
import { assessReadiness } from '../../domain/progress/statistics';
import { useCatalog, useProgress } from '../../hooks/useStores';

export function useReadiness(): Readiness {
  const catalog = useCatalog();
  const summary = useProgress((progress) => progress.summary);
  const history = useProgress((progress) => progress.history);
  return useMemo(() => assessReadiness(catalog, summary, history), [catalog, summary, history]);
}
