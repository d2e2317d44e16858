import { useDeferredValue } from 'react';

import { calculateForecast, type Forecast } from '../../domain/forecast/forecast';
import { useCatalog, useProgress } from '../../hooks/useStores';
import { useStudyDate } from '../../hooks/useToday';

/** After new answers, returns the previous forecast for one frame, so that a tap does not wait. */
export function useForecast(): Forecast {
  const observations = useDeferredValue(useProgress(({ summary }) => summary.observations));
  return calculateForecast(useCatalog(), observations, useStudyDate());
}
