import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { partition } from 'es-toolkit/array/partition';

import type { PracticeItem } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import type { Random } from '../../utils/random';
import { getTopicQuestions } from '../content/catalog';
import { calculateForecast } from '../forecast/forecast';
import { getStudyReason, type QuestionState } from '../progress/progressSummary';
import type { QuestionStep } from './agenda';
import type { PlanInput } from './planInput';

/** A review of a question that was once wrong ranks as if it had been due this much earlier. */
const LAPSE_PRIORITY_DAYS = 30;

/**
 * Apportions `count` questions to the topics by the points that each can gain (D'Hondt's method).
 * With `countsAnswered`, earlier answers count toward a topic's part, so untouched topics come first.
 */
function drawByGain(
  input: PlanInput,
  candidates: Question[],
  { count, countsAnswered, random }: { count: number; countsAnswered: boolean; random: Random },
): Question[] {
  const { catalog, summary, today } = input;
  const candidatesByTopic = groupBy(candidates, ({ topic }) => topic);
  const countAnswered = (topicId: string): number =>
    getTopicQuestions(catalog, topicId).filter(({ id }) => summary.questionStates[id]).length;
  const queues = calculateForecast(catalog, summary.observations, today).topicGains.map(
    ({ topic, gainPoints }) => ({
      gainPoints,
      questions: candidatesByTopic[topic.id] ?? [],
      divisor: 1 + (countsAnswered ? countAnswered(topic.id) : 0),
    }),
  );

  const drawn: Question[] = [];
  while (drawn.length < count) {
    const queue = maxBy(
      queues.filter(({ questions }) => questions.length > 0),
      ({ gainPoints, divisor }) => gainPoints / divisor,
    );
    if (!queue) break;
    drawn.push(...queue.questions.splice(Math.floor(random() * queue.questions.length), 1));
    queue.divisor += 1;
  }
  return drawn;
}

/** The lowest rank comes first: the oldest mistake, or the review that is most overdue. */
function getRepetitionRank(state: QuestionState): number {
  if (!state.lastCorrect) return state.lastAttemptIndex;
  return state.dueDay - (state.timesCorrect < state.timesSeen ? LAPSE_PRIORITY_DAYS : 0);
}

function sortRepetitions({ summary }: PlanInput, questions: Question[]): Question[] {
  return questions
    .map((question) => {
      const state = summary.questionStates[question.id];
      return { question, rank: state ? getRepetitionRank(state) : 0 };
    })
    .sort((left, right) => left.rank - right.rank)
    .map(({ question }) => question);
}

/** Chooses the open questions of `step`. Hard ones only fill what the exam-level ones leave. */
export function selectStepItems(
  input: PlanInput,
  { kind, candidates, openCount }: QuestionStep,
  random: Random,
): PracticeItem[] {
  function selectQuestions(pool: Question[], count: number): Question[] {
    if (count <= 0 || pool.length === 0) return [];
    return kind === 'newQuestions' || kind === 'weakTopics'
      ? drawByGain(input, pool, { count, countsAnswered: kind === 'newQuestions', random })
      : sortRepetitions(input, pool).slice(0, count);
  }

  const [examLevel, hard] = partition(candidates, ({ difficulty }) => difficulty === 'NORMAL');
  return [
    ...selectQuestions(examLevel, openCount),
    ...selectQuestions(hard, openCount - examLevel.length),
  ].map(({ id }) => ({ questionId: id, reason: getStudyReason(input.summary.questionStates[id]) }));
}
