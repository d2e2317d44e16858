import type { Catalog } from '../content/catalog';
import type { Observation } from './observations';

/** From one level to the next, the odds of a correct answer fall by this factor. An assumption. */
export const LEVEL_ODDS_RATIO = 2;
/** Tallies are expressed in tasks of this level. */
export const REFERENCE_LEVEL = 2;
const HALF_LIFE_DAYS = 45;
const HALF_LIFE_OBSERVATIONS = 200;

/** Weighted counts of answers. */
export interface Tally {
  correct: number;
  wrong: number;
}

export interface TopicTally extends Tally {
  observationCount: number;
}

/**
 * Returns the tally of each topic that has an observation, by topic ID. The starter questions are
 * left out, because they were chosen for being easy.
 */
export function tallyObservations(
  catalog: Catalog,
  observations: Observation[],
  day: number,
): Record<string, TopicTally> {
  const tallies: Record<string, TopicTally> = {};
  observations.forEach((observation, index) => {
    const question = catalog.questionsById.get(observation.questionId);
    if (!question || catalog.starterQuestionIds.includes(question.id)) return;

    const halfLives =
      Math.max(0, day - observation.day) / HALF_LIFE_DAYS +
      (observations.length - 1 - index) / HALF_LIFE_OBSERVATIONS;
    const weight = 0.5 ** halfLives / observation.attemptNumber;
    const level = question.points - (observation.isAfterLesson ? 1 : 0);
    // The Mantel-Haenszel weighting: half of the odds ratio goes to each side of the tally.
    const levelFactor = LEVEL_ODDS_RATIO ** ((level - REFERENCE_LEVEL) / 2);

    const tally = (tallies[question.topic] ??= { correct: 0, wrong: 0, observationCount: 0 });
    tally.observationCount += 1;
    if (observation.correct) tally.correct += weight * levelFactor;
    else tally.wrong += weight / levelFactor;
  });
  return tallies;
}
