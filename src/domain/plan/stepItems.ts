import { countBy } from 'es-toolkit/array/countBy';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';

import type { PracticeItem } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import { shuffleItems, type Random } from '../../utils/random';
import { calculateForecast } from '../forecast/forecast';
import { getStudyReason, type QuestionState } from '../progress/progressSummary';
import type { QuestionStep } from './agenda';
import { calculateLessonPoints, getMainLessonId } from './lessonPoints';
import type { PlanInput } from './planInput';

/** A review of a question that was once wrong ranks as if it had been due this much earlier. */
const LAPSE_PRIORITY_DAYS = 30;

/**
 * Apportions `count` questions to the lessons by the points that each can gain (Sainte-Laguë's
 * method). With `countsAnswered`, earlier answers count toward a lesson's part, so untouched lessons
 * come first.
 */
function drawByGain(
  input: PlanInput,
  candidates: Question[],
  { count, countsAnswered, random }: { count: number; countsAnswered: boolean; random: Random },
): Question[] {
  const { catalog, summary, today } = input;
  const { topicGains } = calculateForecast(catalog, summary.observations, today);
  const lessonGains = calculateLessonPoints(
    catalog,
    topicGains.map(({ topic, gainPoints }) => ({ topic, examPoints: gainPoints })),
  );
  const answeredCounts = countBy(
    countsAnswered ? catalog.questions.filter(({ id }) => summary.questionStates[id]) : [],
    getMainLessonId,
  );
  return Object.entries(groupBy(candidates, getMainLessonId))
    .flatMap(([lessonId, questions]) =>
      shuffleItems(questions, random).map((question, index) => ({
        question,
        quotient: (lessonGains[lessonId] ?? 0) / ((answeredCounts[lessonId] ?? 0) + index + 0.5),
      })),
    )
    .sort((left, right) => right.quotient - left.quotient)
    .slice(0, count)
    .map(({ question }) => question);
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
