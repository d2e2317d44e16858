import { sortBy } from 'es-toolkit/array/sortBy';
import { union } from 'es-toolkit/array/union';

import type { PracticeFilter } from '../../schemas/practiceFilter';
import type { Question } from '../../schemas/question';
import { shuffleItems, type Random } from '../../utils/random';
import { findQuestions, type Catalog } from '../content/catalog';
import type { QuestionStates } from '../progress/progressSummary';
import { countSetQuestions } from './practiceFilter';
import { continueSequence } from './sequence';

interface DrawContext {
  catalog: Catalog;
  attemptCount: number;
  sequentialCursorIds: string[];
  random: Random;
}

/** Returns the questions that open a new user's first set; none once there is an attempt. */
function getStarterQuestions(catalog: Catalog, attemptCount: number): Question[] {
  return attemptCount === 0 ? findQuestions(catalog, catalog.starterQuestionIds) : [];
}

function shuffleMatches(matches: Question[], context: DrawContext): Question[] {
  const starters = getStarterQuestions(context.catalog, context.attemptCount);
  const matchingStarters = starters.filter((question) => matches.includes(question));
  return union(matchingStarters, shuffleItems(matches, context.random));
}

export function drawPracticeQuestions(
  matches: Question[],
  filter: Pick<PracticeFilter, 'order' | 'size'>,
  context: DrawContext,
): Question[] {
  const ordered =
    filter.order === 'random'
      ? shuffleMatches(matches, context)
      : continueSequence(matches, context.catalog.questions, context.sequentialCursorIds);
  return ordered.slice(0, countSetQuestions(filter.size, matches.length));
}

/** Puts the questions that are not answered correctly first, and each part easiest first. */
export function sortUnsolvedFirst(
  questions: Question[],
  questionStates: QuestionStates,
): Question[] {
  return sortBy(questions, [({ id }) => (questionStates[id]?.lastCorrect ? 1 : 0), 'points']);
}
