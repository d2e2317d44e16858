import type { Topic } from '../../schemas/pack';
import { createZeroCounts, EXAM_TASK_COUNTS, sumFieldCounts } from '../content/fieldCounts';

const POINTS_PER_TASK = 100 / sumFieldCounts(EXAM_TASK_COUNTS);

export interface WeightedTopic {
  topic: Topic;
  /** The topic's part of the exam's 100 points. */
  examPoints: number;
}

/** Divides each field's exam points among its topics by their question counts in the full version. */
export function weightTopics(topics: Topic[]): WeightedTopic[] {
  const questionCounts = createZeroCounts();
  for (const topic of topics) questionCounts[topic.field] += topic.fullQuestionCount;
  return topics.map((topic) => {
    const fieldRatio = topic.fullQuestionCount / questionCounts[topic.field];
    return { topic, examPoints: fieldRatio * EXAM_TASK_COUNTS[topic.field] * POINTS_PER_TASK };
  });
}
