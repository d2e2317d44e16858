import { takeWhile } from 'es-toolkit/array/takeWhile';
import { uniq } from 'es-toolkit/array/uniq';

import type { Question } from '../../schemas/question';
import {
  findTopic,
  getFieldQuestions,
  getFieldTopics,
  getTopicQuestions,
  type Catalog,
} from '../content/catalog';

/** Lists the questions that preceded `questionId` in its field, as far as `catalog` tells. */
function listPrecedingQuestions(catalog: Catalog, questionId: string): Question[] {
  const question = catalog.questionsById.get(questionId);
  if (question) {
    return takeWhile(getFieldQuestions(catalog, question.field), (other) => other !== question);
  }
  // A question's ID has the form `<topic ID>-NN`. The number says nothing about the order.
  const topic = findTopic(catalog, questionId.replace(/-\d+$/, ''));
  if (!topic) return [];
  const earlierTopics = takeWhile(getFieldTopics(catalog, topic.field), (other) => other !== topic);
  return earlierTopics.flatMap(({ id }) => getTopicQuestions(catalog, id));
}

export function hasWithdrawnCursor(cursorIds: string[], catalog: Catalog): boolean {
  return cursorIds.some((id) => catalog.withdrawnQuestionIds.includes(id));
}

/**
 * Moves each cursor on a question that `catalog` has withdrawn back to a remaining one. Its field
 * then continues at the next remaining question or, if `previousCatalog` lacks the withdrawn one
 * too, at the start of its topic.
 */
export function moveWithdrawnCursors(
  cursorIds: string[],
  catalog: Catalog,
  previousCatalog: Catalog,
): string[] {
  const movedIds = cursorIds.flatMap((cursorId) => {
    if (!catalog.withdrawnQuestionIds.includes(cursorId)) return [cursorId];
    return listPrecedingQuestions(previousCatalog, cursorId)
      .map(({ id }) => id)
      .filter((id) => catalog.questionsById.has(id))
      .slice(-1);
  });
  return uniq(movedIds);
}
