import { useMemo } from 'react';

import { calculateForecast, type Forecast } from '../../domain/forecast/forecast';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useStudyDate } from '../../hooks/useToday';

export function useForecast(): Forecast {
  const catalog = useCatalog();
  const observations = useProgress(({ summary }) => summary.observations);
  const today = useStudyDate();
  return useMemo(
    () => calculateForecast(catalog, observations, today),
    [catalog, observations, today],
  );
}
