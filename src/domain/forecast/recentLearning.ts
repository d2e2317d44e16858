/** What someone solves without any study. */
export const BEGINNER_SUCCESS_RATE = 0.3;
/** With this many recent observations per exam point, half of the possible gain is counted. */
const HALF_GAIN_DENSITY = 3;

/**
 * An answer shows what was known before its explanation and before all later study, so `observedRate`
 * lags behind. This closes a part of its gap to 1 that grows with the recent observations per exam
 * point, and with the part of a beginner's gap that is already closed: guessing gains nothing.
 */
export function addRecentLearning(observedRate: number, recentDensity: number): number {
  const closedRatio =
    Math.max(0, observedRate - BEGINNER_SUCCESS_RATE) / (1 - BEGINNER_SUCCESS_RATE);
  const studyRatio = recentDensity / (recentDensity + HALF_GAIN_DENSITY);
  return observedRate + (1 - observedRate) * closedRatio * studyRatio;
}
