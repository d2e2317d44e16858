import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toLocalDate, toStudyDate, type LocalDate } from '../utils/localDate';
import { useServices } from './useStores';

const POLL_INTERVAL_MS = 60_000;

function subscribeToDateChanges(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the local calendar day, and re-renders when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToDateChanges, () => toLocalDate(clock.getDate()));
}

/** Returns the study day (see `toStudyDate`), and re-renders when it changes. */
export function useStudyDate(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToDateChanges, () => toStudyDate(clock.getDate()));
}

/** Returns the local hour from 0 to 23, and re-renders when it changes. */
export function useHour(): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToDateChanges, () => clock.getDate().getHours());
}
