import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { FIELDS, type Field } from '../../schemas/question';
import type { Catalog } from '../content/catalog';
import type { WeightedTopic } from './examWeights';
import type { Observation } from './observations';
import { addRecentLearning } from './recentLearning';
import { LEVEL_ODDS_RATIO, REFERENCE_LEVEL, sumCounts, type Odds } from './weightedCounts';
import { splitTopics, type TopicPart } from './topicParts';

const EXAM_LEVEL_MIX = [
  { level: 1, ratio: 0.25 },
  { level: 2, ratio: 0.6 },
  { level: 3, ratio: 0.15 },
];
/** Added to both sides of each group's counts, so that no estimate is 0 or 1. */
const SMOOTHING_WEIGHT = 0.25;
/** In a part's estimate, its group weighs as much as this many of its own answers. */
const GROUP_PRIOR_WEIGHT = 5;

interface PartEstimate extends WeightedTopic {
  /** The estimated ratio of exam tasks that would be solved. */
  successRate: number;
}

/** The topic parts of one field and status. No group's estimate depends on another's. */
export interface GroupEstimate {
  field: Field;
  examPoints: number;
  successRate: number;
  /** The variance of `successRate`. */
  variance: number;
  observationCount: number;
  parts: PartEstimate[];
}

function calculateSuccessRate({ correct, wrong }: Odds): number {
  return sumBy(
    EXAM_LEVEL_MIX,
    ({ level, ratio }) =>
      (ratio * correct) / (correct + wrong * LEVEL_ODDS_RATIO ** (level - REFERENCE_LEVEL)),
  );
}

function estimatePart({ topic, examPoints, counts }: TopicPart, groupOdds: Odds): PartEstimate {
  const priorScale = GROUP_PRIOR_WEIGHT / (groupOdds.correct + groupOdds.wrong);
  const observedRate = calculateSuccessRate({
    correct: counts.correct + priorScale * groupOdds.correct,
    wrong: counts.wrong + priorScale * groupOdds.wrong,
  });
  const successRate = addRecentLearning(observedRate, counts.recentCount / examPoints);
  return { topic, examPoints, successRate };
}

function estimateGroup(field: Field, members: TopicPart[]): GroupEstimate {
  const total = sumCounts(members.map(({ counts }) => counts));
  const correct = SMOOTHING_WEIGHT + total.correct;
  const wrong = SMOOTHING_WEIGHT + total.wrong;
  const observedRate = calculateSuccessRate({ correct, wrong });
  const examPoints = sumBy(members, (member) => member.examPoints);
  return {
    field,
    examPoints,
    successRate: addRecentLearning(observedRate, total.recentCount / examPoints),
    // As for a beta distribution.
    variance: (observedRate * (1 - observedRate)) / (correct + wrong + 1),
    observationCount: total.observationCount,
    parts: members.map((member) => estimatePart(member, { correct, wrong })),
  };
}

/** Estimates each group as of the day number `day`. docs/forecast-and-plan.md explains the model. */
export function estimateGroups(
  catalog: Catalog,
  observations: Observation[],
  day: number,
): GroupEstimate[] {
  const parts = splitTopics(catalog, observations, day);
  return FIELDS.flatMap((field) => {
    const fieldParts = parts.filter(({ topic }) => topic.field === field);
    const groups = groupBy(fieldParts, ({ status }) => status);
    return Object.values(groups).map((members) => estimateGroup(field, members));
  });
}
