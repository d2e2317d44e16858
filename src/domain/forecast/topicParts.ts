import { findChapter, type Catalog } from '../content/catalog';
import { weightTopics, type WeightedTopic } from './examWeights';
import type { Observation } from './observations';
import { EMPTY_TALLY, sumTallies, tallyObservations, type Tally } from './tallies';

const MIN_OBSERVATIONS_OF_STUDY = 3;
/** A whole topic without an observation counts as this part of a beginner's answer. */
const UNSEEN_TOPIC_WEIGHT = 0.25;
const BEGINNER_SUCCESS_RATE = 0.3;

/** A topic's lessons whose closing questions were answered (`read`), or the rest of the topic. */
export interface TopicPart extends WeightedTopic {
  status: 'read' | 'practised' | 'unstudied';
  tally: Tally;
}

function createUnseenTally(topicShare: number): Tally {
  const weight = UNSEEN_TOPIC_WEIGHT * topicShare;
  const correct = weight * BEGINNER_SUCCESS_RATE;
  return { ...EMPTY_TALLY, correct, wrong: weight - correct };
}

/** Splits each topic, so that a lesson's closing questions say nothing about its unread neighbours. */
export function splitTopics(
  catalog: Catalog,
  observations: Observation[],
  day: number,
): TopicPart[] {
  const tallies = tallyObservations(catalog, observations, day);
  return weightTopics(catalog.topics).flatMap(({ topic, examPoints }): TopicPart[] => {
    const lessons = findChapter(catalog, topic.id)?.lessons ?? [];
    const lessonTallies = tallies[topic.id] ?? {};
    const readTallies = lessons
      .map(({ id }) => lessonTallies[id] ?? EMPTY_TALLY)
      .filter(({ closingCount }) => closingCount >= MIN_OBSERVATIONS_OF_STUDY);
    const readShare = readTallies.length / Math.max(1, lessons.length);
    const allTallies = Object.values(lessonTallies);
    if (readShare === 1)
      return [{ topic, examPoints, status: 'read', tally: sumTallies(allTallies) }];

    const rest = sumTallies(allTallies.filter((tally) => !readTallies.includes(tally)));
    const parts: TopicPart[] = [
      {
        topic,
        examPoints: examPoints * readShare,
        status: 'read',
        tally: sumTallies(readTallies),
      },
      {
        topic,
        examPoints: examPoints * (1 - readShare),
        status: rest.observationCount >= MIN_OBSERVATIONS_OF_STUDY ? 'practised' : 'unstudied',
        tally: rest.observationCount > 0 ? rest : createUnseenTally(1 - readShare),
      },
    ];
    return parts.filter((part) => part.examPoints > 0);
  });
}
