import { sortBy } from 'es-toolkit/array/sortBy';
import { union } from 'es-toolkit/array/union';

import type { PracticeFilter } from '../../schemas/practiceFilter';
import type { Question } from '../../schemas/question';
import { shuffleItems, type Random } from '../../utils/random';
import { findQuestions, type Catalog } from '../content/catalog';
import type { QuestionStates } from '../progress/progressSummary';
import { countSetQuestions } from './practiceFilter';
import { continueSequence, usesCursors } from './sequence';

interface DrawContext {
  catalog: Catalog;
  questionStates: QuestionStates;
  skippedIds: string[];
  sequentialCursorIds: string[];
  random: Random;
}

/** A starter question comes first until it is answered or skipped. */
function shuffleMatches(matches: Question[], context: DrawContext): Question[] {
  const { catalog, questionStates, skippedIds, random } = context;
  const starters = findQuestions(catalog, catalog.starterQuestionIds)
    .filter(({ id }) => !questionStates[id] && !skippedIds.includes(id))
    .filter((question) => matches.includes(question));
  return union(starters, shuffleItems(matches, random));
}

/** Returns the `count` of `matches` that have gone longest without an attempt, in their order. */
function selectLeastRecent(
  matches: Question[],
  count: number,
  questionStates: QuestionStates,
): Question[] {
  const oldestFirst = sortBy(matches, [({ id }) => questionStates[id]?.lastAttemptIndex ?? -1]);
  const selected = new Set(oldestFirst.slice(0, count));
  return matches.filter((question) => selected.has(question));
}

export function drawPracticeQuestions(
  matches: Question[],
  filter: PracticeFilter,
  context: DrawContext,
): Question[] {
  const { catalog, questionStates, sequentialCursorIds } = context;
  const count = countSetQuestions(filter.size, matches.length);
  if (filter.order === 'random') return shuffleMatches(matches, context).slice(0, count);
  if (!usesCursors(filter)) return selectLeastRecent(matches, count, questionStates);
  return continueSequence(matches, catalog.questions, sequentialCursorIds).slice(0, count);
}

/** Puts the questions that are not answered correctly first, and each part easiest first. */
export function sortUnsolvedFirst(
  questions: Question[],
  questionStates: QuestionStates,
): Question[] {
  return sortBy(questions, [({ id }) => (questionStates[id]?.lastCorrect ? 1 : 0), 'points']);
}
