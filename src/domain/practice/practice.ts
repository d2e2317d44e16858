import type { Attempt, PracticeItem, PracticeOutcome, PracticeSet } from '../../schemas/progress';
import type { Question } from '../../schemas/question';
import type { Catalog } from '../content/catalog';
import { countMissingQuestionIds } from '../content/missingQuestions';
import type { QuestionStates } from '../progress/progressSummary';

export function findWrongQuestions(
  questions: Question[],
  questionStates: QuestionStates,
): Question[] {
  return questions.filter(({ id }) => questionStates[id]?.lastCorrect === false);
}

/** Counts the mistakes whose questions need another pack. */
export function countNotInstalledMistakes(
  catalog: Catalog,
  questionStates: QuestionStates,
): number {
  const wrongIds = Object.keys(questionStates).filter((id) => !questionStates[id]?.lastCorrect);
  return countMissingQuestionIds(catalog, wrongIds).notInstalledCount;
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

export function hasWithdrawnItems(set: PracticeSet, catalog: Catalog): boolean {
  const questionIds = set.items.map((item) => item.questionId);
  return countMissingQuestionIds(catalog, questionIds).withdrawnCount > 0;
}

/** Removes the remaining items whose question `catalog` lacks. */
export function removeMissingItems(set: PracticeSet, catalog: Catalog): PracticeSet {
  const items = set.items.filter(
    (item, index) => index < set.outcomes.length || catalog.questionsById.has(item.questionId),
  );
  return { ...set, items };
}

/** Copies the answers that `attempts` hold for `set` to its unanswered items. */
export function applyAttemptsToSet(set: PracticeSet, attempts: Attempt[]): PracticeSet {
  const setAttempts = attempts.filter(({ sessionId }) => sessionId === set.id);
  // Reversed, so that a question's first attempt stays in the map.
  const attemptsByQuestion = new Map(
    setAttempts.reverse().map((attempt) => [attempt.questionId, attempt]),
  );
  const items = set.items.map((item) => {
    const attempt = attemptsByQuestion.get(item.questionId);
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

/** Leaving its screen keeps a set, unless it is temporary or its last question is checked. */
export function isKeptOnLeave(set: PracticeSet): boolean {
  return !isTemporarySet(set) && !set.items[set.items.length - 1]?.answer;
}

/** The daily plan selects its remaining questions again, so replacing its set loses nothing. */
export function needsReplaceConfirmation({ items }: PracticeSet): boolean {
  const isFromDailyPlan = items.some((item) => item.reason);
  return !isFromDailyPlan && items.some((item) => item.answer);
}
