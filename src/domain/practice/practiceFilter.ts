import type { PracticeFilter, PracticeMode, SetSize } from '../../schemas/practiceFilter';
import { FIELDS, type Question } from '../../schemas/question';
import type { QuestionStates } from '../progress/progressSummary';
import { findWrongQuestions } from './practice';

export const DEFAULT_PRACTICE_FILTER: PracticeFilter = {
  fields: [...FIELDS],
  mode: 'all',
  level: 'both',
  order: 'random',
  size: null,
};

/** Returns the questions of `fields` and `level` that each practice mode matches. */
export function matchQuestionsByMode(
  questions: Question[],
  { fields, level }: Pick<PracticeFilter, 'fields' | 'level'>,
  questionStates: QuestionStates,
  bookmarks: string[],
): Record<PracticeMode, Question[]> {
  const all = questions.filter(
    ({ field, difficulty }) => fields.includes(field) && (level === 'both' || difficulty === level),
  );
  const bookmarkedIds = new Set(bookmarks);
  return {
    all,
    unanswered: all.filter(({ id }) => !questionStates[id]),
    wrong: findWrongQuestions(all, questionStates),
    bookmarked: all.filter(({ id }) => bookmarkedIds.has(id)),
  };
}

export function hasUnansweredQuestions(
  questions: Question[],
  questionStates: QuestionStates,
): boolean {
  return questions.some(({ id }) => !questionStates[id]);
}

/**
 * Sets `filter` to the unanswered questions, or to all if none is left. Its fields and level stay
 * unless they would match nothing.
 */
export function createNewQuestionsFilter(
  filter: PracticeFilter,
  questions: Question[],
  questionStates: QuestionStates,
): PracticeFilter {
  const mode = hasUnansweredQuestions(questions, questionStates) ? 'unanswered' : 'all';
  const hasMatches = matchQuestionsByMode(questions, filter, questionStates, [])[mode].length > 0;
  const { fields, level } = hasMatches ? filter : DEFAULT_PRACTICE_FILTER;
  return { ...filter, mode, fields, level };
}

export function resolveSetSize(size: SetSize | null, matchCount: number): SetSize {
  return size ?? (matchCount <= 50 ? 'all' : 20);
}

export function countSetQuestions(size: SetSize | null, matchCount: number): number {
  const resolvedSize = resolveSetSize(size, matchCount);
  return resolvedSize === 'all' ? matchCount : Math.min(resolvedSize, matchCount);
}
