import { useMemo } from 'react';

import type { Readiness } from '../../domain/progress/readiness';
import { assessReadiness } from '../../domain/progress/statistics';
import { useCatalog, useProgress } from '../../hooks/useStores';

export function useReadiness(): Readiness {
  const { questions } = useCatalog();
  const summary = useProgress((progress) => progress.summary);
  const history = useProgress((progress) => progress.history);
  return useMemo(() => assessReadiness(questions, summary, history), [questions, summary, history]);
}
