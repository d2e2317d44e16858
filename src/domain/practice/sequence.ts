import { partition } from 'es-toolkit/array/partition';

import type { PracticeFilter } from '../../schemas/practiceFilter';
import { FIELDS, type Field, type Question } from '../../schemas/question';

/** A set of mistakes or bookmarks would move the cursors back over questions that were passed. */
export function usesCursors({ order, mode }: PracticeFilter): boolean {
  return order === 'sequential' && mode !== 'wrong' && mode !== 'bookmarked';
}

/** Returns the index in `questions` of the first of `cursorIds` that is among them, or -1. */
function findCursorIndex(questions: Question[], cursorIds: string[]): number {
  const indexes = cursorIds.map((cursorId) => questions.findIndex(({ id }) => id === cursorId));
  return indexes.find((index) => index !== -1) ?? -1;
}

function getPassedQuestions(questions: Question[], field: Field, cursorIds: string[]): Question[] {
  const fieldQuestions = questions.filter((question) => question.field === field);
  return fieldQuestions.slice(0, findCursorIndex(fieldQuestions, cursorIds) + 1);
}

/** Returns, per field, how many of its questions sequential practice has passed. */
export function getSequentialPositions(
  questions: Question[],
  cursorIds: string[],
): Record<Field, number> {
  const entries = FIELDS.map((field) => [
    field,
    getPassedQuestions(questions, field, cursorIds).length,
  ]);
  return Object.fromEntries(entries);
}

/**
 * Orders `matches` as in `allQuestions`, with each field starting after its cursor. The questions
 * that were passed follow, starting after the newest cursor, so a second round reaches every field.
 */
export function continueSequence(
  matches: Question[],
  allQuestions: Question[],
  cursorIds: string[],
): Question[] {
  const matchIds = new Set(matches.map(({ id }) => id));
  const passed = new Set(
    FIELDS.flatMap((field) => getPassedQuestions(allQuestions, field, cursorIds)),
  );
  const [passedQuestions, remainingQuestions] = partition(allQuestions, (question) =>
    passed.has(question),
  );
  const restartIndex = findCursorIndex(passedQuestions, cursorIds) + 1;
  return [
    ...remainingQuestions,
    ...passedQuestions.slice(restartIndex),
    ...passedQuestions.slice(0, restartIndex),
  ].filter(({ id }) => matchIds.has(id));
}

/** Removes the cursors of `fields`. A cursor on a question that is not installed stays. */
export function removeCursors(
  cursorIds: string[],
  fields: readonly Field[],
  questionsById: ReadonlyMap<string, Question>,
): string[] {
  return cursorIds.filter((id) => !fields.some((field) => field === questionsById.get(id)?.field));
}

/** Moves the cursor of the question's field to `questionId`. */
export function moveCursor(
  cursorIds: string[],
  questionId: string,
  questionsById: ReadonlyMap<string, Question>,
): string[] {
  const field = questionsById.get(questionId)?.field;
  return field ? [questionId, ...removeCursors(cursorIds, [field], questionsById)] : cursorIds;
}
