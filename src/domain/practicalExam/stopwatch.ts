export interface Stopwatch {
  /** The running time up to the last pause. */
  accumulatedMs: number;
  /** A reading of the monotonic clock; null while paused. */
  resumedAtMs: number | null;
}

function getElapsedMs({ accumulatedMs, resumedAtMs }: Stopwatch, monotonicMs: number): number {
  return resumedAtMs === null ? accumulatedMs : accumulatedMs + monotonicMs - resumedAtMs;
}

export function getElapsedSec(stopwatch: Stopwatch, monotonicMs: number): number {
  return Math.floor(getElapsedMs(stopwatch, monotonicMs) / 1000);
}

export function pauseStopwatch(stopwatch: Stopwatch, monotonicMs: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, monotonicMs), resumedAtMs: null };
}

export function resumeStopwatch(stopwatch: Stopwatch, monotonicMs: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, monotonicMs), resumedAtMs: monotonicMs };
}
