import type {
  PracticeItem,
  PracticeMarks,
  PracticeOutcome,
  PracticeSet,
} from '../../schemas/progress';
import type { Field, Question } from '../../schemas/question';
import { shuffleItems, type Random } from '../../utils/random';
import type { QuestionResults } from '../progress/statistics';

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

/** Orders `matches` as in `allQuestions`, starting after `cursor` and wrapping around. */
function continueSequence(
  matches: Question[],
  allQuestions: Question[],
  cursor: string | null,
): Question[] {
  const startIndex = allQuestions.findIndex(({ id }) => id === cursor) + 1;
  const matchIds = new Set(matches.map(({ id }) => id));
  return [...allQuestions.slice(startIndex), ...allQuestions.slice(0, startIndex)].filter(
    ({ id }) => matchIds.has(id),
  );
}

export function drawPracticeQuestions(
  matches: Question[],
  filter: Pick<PracticeFilter, 'order' | 'size'>,
  context: { allQuestions: Question[]; sequentialCursor: string | null; random: Random },
): Question[] {
  const ordered =
    filter.order === 'random'
      ? shuffleItems(matches, context.random)
      : continueSequence(matches, context.allQuestions, context.sequentialCursor);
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

export function updatePracticeMarks(
  marks: PracticeMarks,
  setKind: PracticeSet['kind'],
  questionId: string,
  outcome: PracticeOutcome,
): PracticeMarks {
  const otherSkippedIds = marks.skippedIds.filter((id) => id !== questionId);
  return {
    skippedIds: outcome === 'skipped' ? [...otherSkippedIds, questionId] : otherSkippedIds,
    sequentialCursor: setKind === 'sequential' ? questionId : marks.sequentialCursor,
  };
}
