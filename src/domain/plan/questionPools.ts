import type { Lesson } from '../../schemas/course';
import type { Question } from '../../schemas/question';
import { toDayNumber } from '../../utils/localDate';
import { MIN_REPEAT_INTERVAL_DAYS } from '../forecast/observations';
import type { QuestionState } from '../progress/progressSummary';
import type { PlanInput } from './planInput';
import type { DayFocus } from './schedule';

/** What today can still ask. No pool has a question that was answered today. */
export interface QuestionPools {
  mistakes: Question[];
  reviews: Question[];
  unseen: Question[];
}

/**
 * A question that was once wrong follows its schedule, and returns in the last days. One that never
 * was gains little from a review, so it waits until the forecast would count the answer.
 */
function isReviewDue(state: QuestionState, day: number, focus: DayFocus): boolean {
  // A last answer in the future means that the clock was wrong, so its due day is void.
  if (state.lastDay > day) return true;
  if (state.timesCorrect < state.timesSeen) return state.dueDay <= day || focus === 'final';
  return Math.max(state.dueDay, state.lastDay + MIN_REPEAT_INTERVAL_DAYS) <= day;
}

/** While a beginner has lessons left, new questions are at exam level and on earlier days' lessons. */
function isPrepared(
  question: Question,
  { studyGoal, finishedLessons, today }: PlanInput,
  unreadLessons: Lesson[],
): boolean {
  if (studyGoal.hasCourse || unreadLessons.length === 0) return true;
  return (
    question.difficulty === 'NORMAL' &&
    question.lessonIds.every((id) => (finishedLessons[id] ?? today) !== today)
  );
}

export function collectQuestionPools(
  input: PlanInput,
  unreadLessons: Lesson[],
  focus: DayFocus,
): QuestionPools {
  const { questionStates } = input.summary;
  const day = toDayNumber(input.today);
  const pools: QuestionPools = { mistakes: [], reviews: [], unseen: [] };
  input.catalog.questions.forEach((question) => {
    const state = questionStates[question.id];
    if (!state) {
      // A pack without a course marks no question as core.
      const isInScope = focus !== 'final' || question.core || question.lessonIds.length === 0;
      if (isInScope && isPrepared(question, input, unreadLessons)) pools.unseen.push(question);
    } else if (state.lastDay !== day) {
      if (!state.lastCorrect) pools.mistakes.push(question);
      else if (isReviewDue(state, day, focus)) pools.reviews.push(question);
    }
  });
  return pools;
}
