import type { Catalog } from '../content/catalog';
import type { Observation } from './observations';

/** From one level to the next, the odds of a correct answer fall by this factor. An assumption. */
export const LEVEL_ODDS_RATIO = 2;
/** Counts are expressed in tasks of this level. */
export const REFERENCE_LEVEL = 2;
const HALF_LIFE_DAYS = 45;
const HALF_LIFE_OBSERVATIONS = 200;
/** A question is this much easier right after its lesson. */
const AFTER_LESSON_LEVELS = 0.5;
/** An answer shows what was known before its explanation, so this part of a miss counts as learnt. */
const LEARNT_RATIO_OF_MISS = 0.08;

/** Weighted counts of answers. */
export interface Odds {
  correct: number;
  wrong: number;
}

export interface WeightedCounts extends Odds {
  observationCount: number;
  /** The observations that were a lesson's closing questions. */
  closingCount: number;
}

export const EMPTY_COUNTS: WeightedCounts = {
  correct: 0,
  wrong: 0,
  observationCount: 0,
  closingCount: 0,
};

export function sumCounts(countsList: WeightedCounts[]): WeightedCounts {
  return countsList.reduce(
    (sum, counts) => ({
      correct: sum.correct + counts.correct,
      wrong: sum.wrong + counts.wrong,
      observationCount: sum.observationCount + counts.observationCount,
      closingCount: sum.closingCount + counts.closingCount,
    }),
    EMPTY_COUNTS,
  );
}

/**
 * Sums the weighted observations by topic ID and main lesson ID. The starter questions are left out,
 * because they were chosen for being easy.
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

    const halfLives =
      Math.max(0, day - observation.day) / HALF_LIFE_DAYS +
      (observations.length - 1 - index) / HALF_LIFE_OBSERVATIONS +
      (observation.attemptNumber - 1);
    const weight = 0.5 ** halfLives;
    const level = question.points - (observation.isAfterLesson ? AFTER_LESSON_LEVELS : 0);
    // The Mantel-Haenszel weighting: half of the odds ratio goes to each side of the counts.
    const levelFactor = LEVEL_ODDS_RATIO ** ((level - REFERENCE_LEVEL) / 2);

    const countsByLesson = (countsByTopic[question.topic] ??= {});
    const counts = (countsByLesson[question.lessonIds[0] ?? ''] ??= { ...EMPTY_COUNTS });
    if (observation.isAfterLesson) counts.closingCount += 1;
    counts.observationCount += 1;
    const correctRatio = observation.correct ? 1 : LEARNT_RATIO_OF_MISS;
    counts.correct += correctRatio * weight * levelFactor;
    counts.wrong += ((1 - correctRatio) * weight) / levelFactor;
  });
  return countsByTopic;
}
