import { findChapter, type Catalog } from '../content/catalog';
import { weightTopics, type WeightedTopic } from './examWeights';
import type { Observation } from './observations';
import { BEGINNER_SUCCESS_RATE } from './recentLearning';
import { EMPTY_COUNTS, sumCounts, weightObservations, type WeightedCounts } from './weightedCounts';

const MIN_OBSERVATIONS_OF_STUDY = 2;
/** A whole topic without an observation counts as this part of a beginner's answer. */
const UNSEEN_TOPIC_WEIGHT = 0.15;

/** A topic's lessons whose closing questions were answered (`read`), or the rest of the topic. */
export interface TopicPart extends WeightedTopic {
  status: 'read' | 'practised' | 'unstudied';
  counts: WeightedCounts;
}

function createUnseenCounts(topicRatio: number): WeightedCounts {
  const weight = UNSEEN_TOPIC_WEIGHT * topicRatio;
  const correct = weight * BEGINNER_SUCCESS_RATE;
  return { ...EMPTY_COUNTS, correct, wrong: weight - correct };
}

/** Splits each topic, so that a lesson's closing questions say nothing about its unread neighbours. */
export function splitTopics(
  catalog: Catalog,
  observations: Observation[],
  day: number,
): TopicPart[] {
  const countsByTopic = weightObservations(catalog, observations, day);
  return weightTopics(catalog.topics).flatMap(({ topic, examPoints }): TopicPart[] => {
    const lessons = findChapter(catalog, topic.id)?.lessons ?? [];
    const countsByLesson = countsByTopic[topic.id] ?? {};
    const readCounts = lessons
      .map(({ id }) => countsByLesson[id] ?? EMPTY_COUNTS)
      .filter(({ closingCount }) => closingCount >= MIN_OBSERVATIONS_OF_STUDY);
    const readRatio = readCounts.length / Math.max(1, lessons.length);
    const allCounts = Object.values(countsByLesson);
    if (readRatio === 1)
      return [{ topic, examPoints, status: 'read', counts: sumCounts(allCounts) }];

    const rest = sumCounts(allCounts.filter((counts) => !readCounts.includes(counts)));
    const parts: TopicPart[] = [
      {
        topic,
        examPoints: examPoints * readRatio,
        status: 'read',
        counts: sumCounts(readCounts),
      },
      {
        topic,
        examPoints: examPoints * (1 - readRatio),
        status: rest.observationCount >= MIN_OBSERVATIONS_OF_STUDY ? 'practised' : 'unstudied',
        counts: rest.observationCount > 0 ? rest : createUnseenCounts(1 - readRatio),
      },
    ];
    return parts.filter((part) => part.examPoints > 0);
  });
}
