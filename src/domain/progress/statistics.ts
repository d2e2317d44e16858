import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Question } from '../../schemas/question';
import { countFullQuestions, type Catalog } from '../content/catalog';
import { countMissingQuestionIds } from '../content/missingQuestions';
import { findLastStandardScore, type HistoryEntry } from '../simulation/simulationResult';
import type { ProgressSummary, QuestionState, QuestionStates } from './progressSummary';
import { ACCURACY_GOAL, calculateReadiness, type Readiness } from './readiness';

const MIN_ANSWERS_FOR_WEAK_TOPIC = 3;
const MAX_WEAK_TOPICS = 3;
const FIRST_ATTEMPT_WEIGHT = 2;

type QuestionResult = Pick<
  QuestionState,
  'firstCorrect' | 'timesSeen' | 'timesCorrect' | 'reviewCount' | 'correctReviewCount'
>;

/** Keyed by question ID; an unanswered question has no entry. */
type QuestionResults = Record<string, QuestionResult>;

interface AnswerStatistics {
  totalCount: number;
  answeredCount: number;
  /** Correct attempts divided by all attempts; null if there are none. */
  correctRatio: number | null;
}

export interface WeakTopic {
  topicId: string;
  /** The mean `calculateMastery` of the topic's answered questions. */
  mastery: number;
  correctRatio: number;
}

export function calculateAnswerStatistics(
  questions: Question[],
  results: QuestionResults,
): AnswerStatistics {
  let answeredCount = 0;
  let attemptCount = 0;
  let correctCount = 0;
  for (const { id } of questions) {
    const result = results[id];
    if (!result) continue;
    answeredCount += 1;
    attemptCount += result.timesSeen;
    correctCount += result.timesCorrect;
  }
  return {
    totalCount: questions.length,
    answeredCount,
    correctRatio: attemptCount === 0 ? null : correctCount / attemptCount,
  };
}

/** Returns the correct ratio of the first attempt, which counts double, and the reviews. */
function calculateMastery(result: QuestionResult): number {
  const correctCount =
    FIRST_ATTEMPT_WEIGHT * Number(result.firstCorrect) + result.correctReviewCount;
  return correctCount / (FIRST_ATTEMPT_WEIGHT + result.reviewCount);
}

/** Returns the topics with enough answers whose mastery is below the accuracy goal, weakest first. */
export function findWeakTopics(questions: Question[], results: QuestionResults): WeakTopic[] {
  const topicGroups = Object.entries(groupBy(questions, (question) => question.topic));
  const weakTopics = topicGroups.flatMap(([topicId, topicQuestions]) => {
    const { answeredCount, correctRatio } = calculateAnswerStatistics(topicQuestions, results);
    if (correctRatio === null || answeredCount < MIN_ANSWERS_FOR_WEAK_TOPIC) return [];
    const masterySum = sumBy(topicQuestions, ({ id }) =>
      results[id] ? calculateMastery(results[id]) : 0,
    );
    const mastery = masterySum / answeredCount;
    return mastery < ACCURACY_GOAL ? [{ topicId, mastery, correctRatio }] : [];
  });
  return sortBy(weakTopics, ['mastery']).slice(0, MAX_WEAK_TOPICS);
}

/** Like `findWeakTopics`, from only the answers of one practice set or simulation. */
export function findSessionWeakTopics(answered: Question[], correctIds: string[]): WeakTopic[] {
  const correctIdSet = new Set(correctIds);
  const results: QuestionResults = {};
  for (const { id } of answered) {
    const firstCorrect = correctIdSet.has(id);
    const timesCorrect = Number(firstCorrect);
    results[id] = {
      firstCorrect,
      timesSeen: 1,
      timesCorrect,
      reviewCount: 0,
      correctReviewCount: 0,
    };
  }
  return findWeakTopics(answered, results);
}

/** Counts the answered questions of the full version that the installed pack lacks. */
function countNotInstalledAnswers(catalog: Catalog, questionStates: QuestionStates): number {
  return countMissingQuestionIds(catalog, Object.keys(questionStates)).notInstalledCount;
}

/** Returns whether the device has progress from the full version, but only the free pack. */
export function isFullPackMissing(catalog: Catalog, questionStates: QuestionStates): boolean {
  return catalog.tier === 'FREE' && countNotInstalledAnswers(catalog, questionStates) > 0;
}

/** While the full pack is missing, coverage is that of the full version. */
export function assessReadiness(
  catalog: Catalog,
  { attemptCount, questionStates, recentResults }: ProgressSummary,
  history: HistoryEntry[],
): Readiness {
  const isMissing = isFullPackMissing(catalog, questionStates);
  const installedCount = catalog.questions.filter(({ id }) => questionStates[id]).length;
  const notInstalledCount = isMissing ? countNotInstalledAnswers(catalog, questionStates) : 0;
  return calculateReadiness({
    attemptCount,
    answeredCount: installedCount + notInstalledCount,
    availableCount: isMissing ? countFullQuestions(catalog.topics) : catalog.questions.length,
    recentResults,
    lastSimulationScore: findLastStandardScore(history),
    isFullPackMissing: isMissing,
  });
}
