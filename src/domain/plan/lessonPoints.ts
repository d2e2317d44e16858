import type { Question } from '../../schemas/question';
import { getTopicQuestions, type Catalog } from '../content/catalog';
import type { WeightedTopic } from '../forecast/examWeights';

/** In a pack without a course, the topic stands in for the lesson. */
export function getMainLessonId({ lessonIds, topic }: Question): string {
  return lessonIds[0] ?? topic;
}

/** Divides each topic's points among its exam-level questions, and sums them by main lesson. */
export function calculateLessonPoints(
  catalog: Catalog,
  topics: WeightedTopic[],
): Record<string, number> {
  const points: Record<string, number> = {};
  for (const { topic, examPoints } of topics) {
    const questions = getTopicQuestions(catalog, topic.id).filter(
      ({ difficulty }) => difficulty === 'NORMAL',
    );
    for (const lessonId of questions.map(getMainLessonId)) {
      points[lessonId] = (points[lessonId] ?? 0) + examPoints / questions.length;
    }
  }
  return points;
}
