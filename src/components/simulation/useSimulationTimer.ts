import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useStores } from '../../hooks/useStores';

/** Shorter than a second, so that interval drift never makes the clock skip a value. */
const TICK_INTERVAL_MS = 250;

/** Drives the countdown and keeps the screen on while the caller is mounted. */
export function useSimulationTimer(): void {
  const { simulation } = useStores();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    const intervalId = setInterval(simulation.updateTimer, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [simulation]);
}
