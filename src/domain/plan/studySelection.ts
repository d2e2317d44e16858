import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { PracticeItem } from '../../schemas/progress';
import { FIELDS, type Question } from '../../schemas/question';
import { apportionByExamWeight, countByField } from '../content/fieldCounts';
import { findWrongQuestions } from '../practice/practice';
import {
  allocateSet,
  calculateDailyPlan,
  partitionQuestions,
  type PlanCounts,
  type PlanInput,
  type QuestionPools,
} from './studyPlan';

const EXTRA_SET_SIZE = 10;

/**
 * Ranks the unseen questions by their topic's Laplace-smoothed correct ratio. Each question counts
 * those before it in its topic as correct, so that one weak topic does not fill the whole set.
 */
function rankUnseenQuestions({ questions, questionStates }: PlanInput): Question[] {
  const topicGroups = Object.values(groupBy(questions, (question) => question.topic));
  const candidates = topicGroups.flatMap((topicQuestions) => {
    const unseen = topicQuestions.filter(({ id }) => !questionStates[id]);
    const answeredCount = topicQuestions.length - unseen.length;
    const correctCount = topicQuestions.filter(({ id }) => questionStates[id]?.lastCorrect).length;
    return unseen.map((question, index) => ({
      question,
      mastery: (correctCount + index + 1) / (answeredCount + index + 2),
    }));
  });
  return candidates
    .sort((left, right) => left.mastery - right.mastery)
    .map(({ question }) => question);
}

function selectNewQuestions(input: PlanInput, count: number): Question[] {
  const ranked = rankUnseenQuestions(input);
  const seen = input.questions.filter(({ id }) => input.questionStates[id]);
  const counts = apportionByExamWeight(count, countByField(ranked), countByField(seen));
  const rankedByField = groupBy(ranked, (question) => question.field);
  const selected = new Set(
    FIELDS.flatMap((field) => rankedByField[field]?.slice(0, counts[field]) ?? []),
  );
  // Pack order keeps the questions of one scenario adjacent.
  return input.questions.filter((question) => selected.has(question));
}

function createPlanItems(questions: Question[], reason: PracticeItem['reason']): PracticeItem[] {
  return questions.map(({ id }) => ({ questionId: id, reason }));
}

function sortOldestFirst(questions: Question[], { questionStates }: PlanInput): Question[] {
  return sortBy(questions, [({ id }) => questionStates[id]?.lastAttemptIndex ?? 0]);
}

function selectItems(input: PlanInput, pools: QuestionPools, counts: PlanCounts): PracticeItem[] {
  return [
    ...createPlanItems(
      sortOldestFirst(pools.mistakes, input).slice(0, counts.mistakeCount),
      'mistake',
    ),
    ...createPlanItems(pools.dueReviews.slice(0, counts.reviewCount), 'review'),
    ...createPlanItems(selectNewQuestions(input, counts.newCount), 'new'),
  ];
}

/** Returns what is left of today's plan: mistakes (oldest first), due reviews, new questions. */
export function selectDailyItems(input: PlanInput): PracticeItem[] {
  const pools = partitionQuestions(input);
  const dueReviews = sortBy(pools.dueReviews, [({ id }) => input.questionStates[id]?.dueDay ?? 0]);
  return selectItems(input, { ...pools, dueReviews }, calculateDailyPlan(input));
}

/** Returns a set beyond today's plan, which may repeat questions before they are due. */
export function selectExtraItems(input: PlanInput): PracticeItem[] {
  const { questions, questionStates } = input;
  const solved = questions.filter(({ id }) => questionStates[id]?.lastCorrect);
  const pools = {
    ...partitionQuestions(input),
    mistakes: findWrongQuestions(questions, questionStates),
    dueReviews: sortOldestFirst(solved, input),
  };
  return selectItems(input, pools, allocateSet(pools, EXTRA_SET_SIZE));
}
