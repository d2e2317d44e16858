import type { Attempt, PracticeItem, PracticeOutcome, PracticeSet } from '../../schemas/progress';
import type { Field, Question } from '../../schemas/question';
import { shuffleItems, type Random } from '../../utils/random';
import type { QuestionResults } from '../progress/statistics';
import { continueSequence } from './sequence';

export const PRACTICE_MODES = ['all', 'unanswered', 'wrong', 'bookmarked'] as const;
export const PRACTICE_ORDERS = ['random', 'sequential'] as const;
export const SET_SIZES = [10, 20, 50, 'all'] as const;

export type PracticeMode = (typeof PRACTICE_MODES)[number];
export type SetSize = (typeof SET_SIZES)[number];

export interface PracticeFilter {
  fields: Field[];
  mode: PracticeMode;
  order: (typeof PRACTICE_ORDERS)[number];
  /** Null until the user chooses a size. */
  size: SetSize | null;
}

/** Returns the questions of `fields` that each practice mode matches. */
export function matchQuestionsByMode(
  questions: Question[],
  fields: readonly Field[],
  results: QuestionResults,
  bookmarks: string[],
): Record<PracticeMode, Question[]> {
  const all = questions.filter((question) => fields.includes(question.field));
  const bookmarkedIds = new Set(bookmarks);
  return {
    all,
    unanswered: all.filter(({ id }) => !results[id]),
    wrong: findWrongQuestions(all, results),
    bookmarked: all.filter(({ id }) => bookmarkedIds.has(id)),
  };
}

export function findWrongQuestions(questions: Question[], results: QuestionResults): Question[] {
  return questions.filter(({ id }) => results[id]?.lastCorrect === false);
}

export function resolveSetSize(size: SetSize | null, matchCount: number): SetSize {
  return size ?? (matchCount <= 50 ? 'all' : 20);
}

export function countSetQuestions(size: SetSize | null, matchCount: number): number {
  const resolvedSize = resolveSetSize(size, matchCount);
  return resolvedSize === 'all' ? matchCount : Math.min(resolvedSize, matchCount);
}

export function drawPracticeQuestions(
  matches: Question[],
  filter: Pick<PracticeFilter, 'order' | 'size'>,
  context: { allQuestions: Question[]; sequentialCursorIds: string[]; random: Random },
): Question[] {
  const ordered =
    filter.order === 'random'
      ? shuffleItems(matches, context.random)
      : continueSequence(matches, context.allQuestions, context.sequentialCursorIds);
  return ordered.slice(0, countSetQuestions(filter.size, matches.length));
}

export function createPracticeItems(questions: Question[]): PracticeItem[] {
  return questions.map(({ id }) => ({ questionId: id }));
}

export function getCurrentItem(set: PracticeSet | null): PracticeItem | undefined {
  return set?.items[set.outcomes.length];
}

export function isSetComplete(set: PracticeSet): boolean {
  return set.outcomes.length >= set.items.length;
}

/** Removes the remaining items whose question is no longer installed. */
export function removeUnavailableItems(
  set: PracticeSet,
  isAvailable: (questionId: string) => boolean,
): PracticeSet {
  const items = set.items.filter(
    (item, index) => index < set.outcomes.length || isAvailable(item.questionId),
  );
  return { ...set, items };
}

export function getQuestionIdsByOutcome(set: PracticeSet, outcome: PracticeOutcome): string[] {
  return set.items
    .filter((_, index) => set.outcomes[index] === outcome)
    .map((item) => item.questionId);
}

/** Copies the answers that `attempts` hold for `set` to its unanswered items. */
export function applyAttemptsToSet(set: PracticeSet, attempts: Attempt[]): PracticeSet {
  const setAttempts = attempts.filter(({ sessionId }) => sessionId === set.id);
  const items = set.items.map((item) => {
    const attempt = setAttempts.find(({ questionId }) => questionId === item.questionId);
    if (!attempt || item.answer) return item;
    return { ...item, answer: attempt.answer, correct: attempt.correct };
  });
  return { ...set, items };
}

export function getItemOutcome({ answer, correct }: PracticeItem): PracticeOutcome {
  if (!answer) return 'skipped';
  return correct ? 'correct' : 'wrong';
}

/** A looked-up question and a lesson's closing questions run in memory while the stored set waits. */
export function isTemporarySet({ kind }: PracticeSet): boolean {
  return kind === 'single' || kind === 'lesson';
}
