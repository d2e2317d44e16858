import type { Catalog } from '../content/catalog';
import type { Observation } from './observations';

/** From one level to the next, the odds of a correct answer fall by this factor. An assumption. */
export const LEVEL_ODDS_RATIO = 2;
/** Counts are expressed in tasks of this level. */
export const REFERENCE_LEVEL = 2;
const HALF_LIFE_DAYS = 45;
const HALF_LIFE_OBSERVATIONS = 200;
const RECENT_COUNT_HALF_LIFE_DAYS = 20;
/** A question is this much easier right after its lesson. */
const AFTER_LESSON_LEVELS = 0.5;
const UNREAD_KEY = '';

/** Weighted counts of answers. */
export interface Odds {
  correct: number;
  wrong: number;
}

export interface WeightedCounts extends Odds {
  observationCount: number;
  /** The observations that were a lesson's closing questions. */
  closingCount: number;
  /** Measures recent study: unlike the odds, it does not fade with newer observations. */
  recentCount: number;
}

export const EMPTY_COUNTS: WeightedCounts = {
  correct: 0,
  wrong: 0,
  observationCount: 0,
  closingCount: 0,
  recentCount: 0,
};

export function sumCounts(countsList: WeightedCounts[]): WeightedCounts {
  return countsList.reduce(
    (sum, counts) => ({
      correct: sum.correct + counts.correct,
      wrong: sum.wrong + counts.wrong,
      observationCount: sum.observationCount + counts.observationCount,
      closingCount: sum.closingCount + counts.closingCount,
      recentCount: sum.recentCount + counts.recentCount,
    }),
    EMPTY_COUNTS,
  );
}

/**
 * Sums the weighted observations by topic ID and, from a lesson's closing questions on, by main
 * lesson ID. The starter questions are left out, because they were chosen for being easy.
 */
export function weightObservations(
  catalog: Catalog,
  observations: Observation[],
  day: number,
): Record<string, Record<string, WeightedCounts>> {
  const countsByTopic: Record<string, Record<string, WeightedCounts>> = {};
  observations.forEach((observation, index) => {
    const question = catalog.questionsById.get(observation.questionId);
    if (!question || catalog.starterQuestionIds.includes(question.id)) return;

    const ageDays = Math.max(0, day - observation.day);
    const newerCount = observations.length - 1 - index;
    const repeatCount = observation.attemptNumber - 1;
    const weight =
      0.5 ** (ageDays / HALF_LIFE_DAYS + newerCount / HALF_LIFE_OBSERVATIONS + repeatCount);
    const level = question.points - (observation.isAfterLesson ? AFTER_LESSON_LEVELS : 0);
    // The Mantel-Haenszel weighting: half of the odds ratio goes to each side of the counts.
    const levelFactor = LEVEL_ODDS_RATIO ** ((level - REFERENCE_LEVEL) / 2);

    const countsByLesson = (countsByTopic[question.topic] ??= {});
    const lessonId = question.lessonIds[0] ?? UNREAD_KEY;
    const isRead = observation.isAfterLesson || lessonId in countsByLesson;
    const counts = (countsByLesson[isRead ? lessonId : UNREAD_KEY] ??= { ...EMPTY_COUNTS });
    if (observation.isAfterLesson) counts.closingCount += 1;
    counts.observationCount += 1;
    counts.recentCount += 0.5 ** (ageDays / RECENT_COUNT_HALF_LIFE_DAYS + repeatCount);
    if (observation.correct) counts.correct += weight * levelFactor;
    else counts.wrong += weight / levelFactor;
  });
  return countsByTopic;
}
