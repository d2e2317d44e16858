import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  getElapsedSec,
  pauseStopwatch,
  resumeStopwatch,
  type Stopwatch,
} from '../../../domain/practicalExam/stopwatch';
import { useServices } from '../../../hooks/useStores';

/** Shorter than a second, so that interval drift never makes the display skip a value. */
const TICK_INTERVAL_MS = 250;

interface StopwatchControls {
  elapsedSec: number;
  isPaused: boolean;
  pauseTimer(): void;
  resumeTimer(): void;
}

/** Runs from the first render on the monotonic clock, and pauses when the app is left. */
export function useStopwatch(): StopwatchControls {
  const { clock } = useServices();
  const [stopwatch, setStopwatch] = useState<Stopwatch>(() => ({
    accumulatedMs: 0,
    resumedAtMs: clock.getMonotonicMs(),
  }));
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    if (stopwatch.resumedAtMs === null) return;
    const intervalId = setInterval(
      () => setElapsedSec(getElapsedSec(stopwatch, clock.getMonotonicMs())),
      TICK_INTERVAL_MS,
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background')
        setStopwatch(pauseStopwatch(stopwatch, clock.getMonotonicMs()));
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock, stopwatch]);

  return {
    elapsedSec,
    isPaused: stopwatch.resumedAtMs === null,
    pauseTimer: () => setStopwatch(pauseStopwatch(stopwatch, clock.getMonotonicMs())),
    resumeTimer: () => setStopwatch(resumeStopwatch(stopwatch, clock.getMonotonicMs())),
  };
}
