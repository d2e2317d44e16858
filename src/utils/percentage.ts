/** Keeps floating-point error from pushing a whole percentage below its integer. */
const ROUNDING_TOLERANCE = 1e-9;

/** Returns `ratio` as a whole percentage, rounded down. */
export function toWholePercentage(ratio: number): number {
  return Math.floor(100 * ratio + ROUNDING_TOLERANCE);
}
