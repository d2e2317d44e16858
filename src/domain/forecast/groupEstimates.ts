import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { FIELDS, type Field } from '../../schemas/question';
import type { Catalog } from '../content/catalog';
import { weightTopics, type WeightedTopic } from './examWeights';
import type { Observation } from './observations';
import {
  LEVEL_ODDS_RATIO,
  REFERENCE_LEVEL,
  tallyObservations,
  type Tally,
  type TopicTally,
} from './topicTallies';

const EXAM_LEVEL_MIX = [
  { level: 1, share: 0.25 },
  { level: 2, share: 0.6 },
  { level: 3, share: 0.15 },
];
const MIN_OBSERVATIONS_OF_STUDIED_TOPIC = 3;
/** Added to both sides of each group's tally, so that no estimate is 0 or 1. */
const SMOOTHING_WEIGHT = 0.25;
/** A topic without an observation counts as a quarter of a beginner's answer, 30 % correct. */
const UNSEEN_TOPIC_TALLY: TopicTally = { correct: 0.075, wrong: 0.175, observationCount: 0 };
/** In a topic's estimate, its group weighs as much as this many of its own answers. */
const GROUP_PRIOR_WEIGHT = 5;

export interface TopicEstimate extends WeightedTopic {
  /** The estimated share of exam tasks that would be solved. */
  successRate: number;
}

/** The studied or the unstudied topics of one field. No group's estimate depends on another's. */
export interface GroupEstimate {
  field: Field;
  examPoints: number;
  successRate: number;
  /** The variance of `successRate`. */
  variance: number;
  observationCount: number;
  topics: TopicEstimate[];
}

type TalliedTopic = WeightedTopic & { tally: TopicTally };

function calculateSuccessRate({ correct, wrong }: Tally): number {
  return sumBy(
    EXAM_LEVEL_MIX,
    ({ level, share }) =>
      (share * correct) / (correct + wrong * LEVEL_ODDS_RATIO ** (level - REFERENCE_LEVEL)),
  );
}

function estimateGroup(field: Field, members: TalliedTopic[]): GroupEstimate {
  const correct = SMOOTHING_WEIGHT + sumBy(members, ({ tally }) => tally.correct);
  const wrong = SMOOTHING_WEIGHT + sumBy(members, ({ tally }) => tally.wrong);
  const successRate = calculateSuccessRate({ correct, wrong });
  const priorScale = GROUP_PRIOR_WEIGHT / (correct + wrong);
  return {
    field,
    examPoints: sumBy(members, ({ examPoints }) => examPoints),
    successRate,
    // As for a beta distribution.
    variance: (successRate * (1 - successRate)) / (correct + wrong + 1),
    observationCount: sumBy(members, ({ tally }) => tally.observationCount),
    topics: members.map(({ topic, examPoints, tally }) => ({
      topic,
      examPoints,
      successRate: calculateSuccessRate({
        correct: tally.correct + priorScale * correct,
        wrong: tally.wrong + priorScale * wrong,
      }),
    })),
  };
}

/** Estimates each group as of the day number `day`. docs/forecast-and-plan.md explains the model. */
export function estimateGroups(
  catalog: Catalog,
  observations: Observation[],
  day: number,
): GroupEstimate[] {
  const tallies = tallyObservations(catalog, observations, day);
  const topics = weightTopics(catalog.topics).map(({ topic, examPoints }) => ({
    topic,
    examPoints,
    tally: tallies[topic.id] ?? UNSEEN_TOPIC_TALLY,
  }));
  return FIELDS.flatMap((field) => {
    const groups = groupBy(
      topics.filter(({ topic }) => topic.field === field),
      ({ tally }) =>
        tally.observationCount >= MIN_OBSERVATIONS_OF_STUDIED_TOPIC ? 'studied' : 'unstudied',
    );
    return Object.values(groups).map((members) => estimateGroup(field, members));
  });
}
