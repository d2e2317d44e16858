import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Question } from '../../schemas/question';
import { toDayNumber, type LocalDate } from '../../utils/localDate';
import type { ProgressSummary } from './progressSummary';
import { ACCURACY_GOAL, calculateReadiness, type Readiness } from './readiness';
import { findLastStandardScore, type HistoryEntry } from '../simulation/simulationResult';

const MIN_ANSWERS_FOR_WEAK_TOPIC = 3;
const MAX_WEAK_TOPICS = 3;

/** The latest result per question ID; an unanswered question has no entry. */
export type QuestionResults = Record<string, { lastCorrect: boolean }>;

export interface AnswerStatistics {
  totalCount: number;
  answeredCount: number;
  /** The ratio of answered questions whose last attempt was correct; null if there are none. */
  correctRatio: number | null;
}

export interface WeakTopic {
  topicId: string;
  correctRatio: number;
}

export function calculateAnswerStatistics(
  questions: Question[],
  results: QuestionResults,
): AnswerStatistics {
  const answered = questions.filter(({ id }) => results[id]);
  const correctCount = answered.filter(({ id }) => results[id]?.lastCorrect).length;
  return {
    totalCount: questions.length,
    answeredCount: answered.length,
    correctRatio: answered.length === 0 ? null : correctCount / answered.length,
  };
}

/** Returns the topics below the accuracy goal that have enough answers, weakest first. */
export function findWeakTopics(questions: Question[], results: QuestionResults): WeakTopic[] {
  const topicGroups = Object.entries(groupBy(questions, (question) => question.topic));
  const weakTopics = topicGroups.flatMap(([topicId, topicQuestions]) => {
    const { answeredCount, correctRatio } = calculateAnswerStatistics(topicQuestions, results);
    if (correctRatio === null || answeredCount < MIN_ANSWERS_FOR_WEAK_TOPIC) return [];
    return correctRatio < ACCURACY_GOAL ? [{ topicId, correctRatio }] : [];
  });
  return sortBy(weakTopics, [(topic) => topic.correctRatio]).slice(0, MAX_WEAK_TOPICS);
}

/** Counts consecutive study days up to `today`, or up to yesterday if today has no attempt yet. */
export function calculateStreak(studyDays: number[], today: LocalDate): number {
  const days = new Set(studyDays);
  const todayNumber = toDayNumber(today);
  const lastDay = days.has(todayNumber) ? todayNumber : todayNumber - 1;
  let streak = 0;
  while (days.has(lastDay - streak)) streak += 1;
  return streak;
}

export function assessReadiness(
  questions: Question[],
  summary: ProgressSummary,
  history: HistoryEntry[],
): Readiness {
  return calculateReadiness({
    attemptCount: summary.attemptCount,
    answeredCount: calculateAnswerStatistics(questions, summary.questionStates).answeredCount,
    availableCount: questions.length,
    recentResults: summary.recentResults,
    lastSimulationScore: findLastStandardScore(history),
  });
}

/** Like `findWeakTopics`, from only the answers of one practice set or simulation. */
export function findSessionWeakTopics(answered: Question[], correctIds: string[]): WeakTopic[] {
  const correctIdSet = new Set(correctIds);
  const results = answered.map(({ id }) => [id, { lastCorrect: correctIdSet.has(id) }] as const);
  return findWeakTopics(answered, Object.fromEntries(results));
}
