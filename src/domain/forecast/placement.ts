import { sortBy } from 'es-toolkit/array/sortBy';
import { union } from 'es-toolkit/array/union';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { FIELDS, type Question } from '../../schemas/question';
import { shuffleItems, type Random } from '../../utils/random';
import type { Catalog } from '../content/catalog';
import { apportionByExamWeight, countByField } from '../content/fieldCounts';
import type { QuestionStates } from '../progress/progressSummary';
import { isPreliminary } from './forecast';

const PLACEMENT_QUESTION_COUNT = 20;

/** Returns the exam-level questions whose answer the forecast would count as a first attempt. */
function findCandidates(catalog: Catalog, questionStates: QuestionStates): Question[] {
  return catalog.questions.filter(
    ({ id, difficulty }) =>
      difficulty === 'NORMAL' && !questionStates[id] && !catalog.starterQuestionIds.includes(id),
  );
}

/** Less than `PLACEMENT_QUESTION_COUNT` if too few unanswered questions are left. */
export function countPlacementQuestions(catalog: Catalog, questionStates: QuestionStates): number {
  return Math.min(PLACEMENT_QUESTION_COUNT, findCandidates(catalog, questionStates).length);
}

/** Returns whether a whole test is left that would still sharpen an existing forecast. */
export function isPlacementUseful(observationCount: number, questionCount: number): boolean {
  return isPreliminary(observationCount) && questionCount === PLACEMENT_QUESTION_COUNT;
}

/** Weights the fields like the exam, and repeats no topic while others remain. Easiest first. */
export function selectPlacementQuestions(
  catalog: Catalog,
  questionStates: QuestionStates,
  random: Random,
): Question[] {
  const candidates = shuffleItems(findCandidates(catalog, questionStates), random);
  const counts = apportionByExamWeight(PLACEMENT_QUESTION_COUNT, countByField(candidates));
  const ordered = union(
    uniqBy(candidates, ({ topic }) => topic),
    candidates,
  );
  const questions = FIELDS.flatMap((field) =>
    ordered.filter((question) => question.field === field).slice(0, counts[field]),
  );
  return sortBy(questions, ['points']);
}
