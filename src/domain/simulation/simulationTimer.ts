/** Rounds up, so that the clock shows 0 only once the deadline has passed. */
export function calculateRemainingSec(deadlineMs: number, monotonicMs: number): number {
  return Math.max(0, Math.ceil(Math.round(deadlineMs - monotonicMs) / 1000));
}

/** True for the last 10 % of the time. */
export function isTimeLow(remainingSec: number, durationSec: number): boolean {
  return remainingSec * 10 <= durationSec;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `H:MM:SS`, or `MM:SS` below one hour. */
export function formatCountdown(remainingSec: number): string {
  const hours = Math.floor(remainingSec / 3600);
  const minutes = padTwoDigits(Math.floor(remainingSec / 60) % 60);
  const seconds = padTwoDigits(remainingSec % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
