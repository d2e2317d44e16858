import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { LegalSummary, Pack, Topic } from '../../schemas/pack';
import type { Field, Question } from '../../schemas/question';
import { parseLegalReference } from './legalReference';

/** A pack with lookup tables. */
export interface Catalog extends Pack {
  questionsById: Map<string, Question>;
  questionsByTopic: Record<string, Question[]>;
}

export function createCatalog(pack: Pack): Catalog {
  return {
    ...pack,
    questionsById: new Map(pack.questions.map((question) => [question.id, question])),
    questionsByTopic: groupBy(pack.questions, (question) => question.topic),
  };
}

/** Omits the IDs that the catalog does not hold. */
export function findQuestions(catalog: Catalog, questionIds: string[]): Question[] {
  return questionIds.flatMap((id) => catalog.questionsById.get(id) ?? []);
}

export function hasAllQuestions(catalog: Catalog, questionIds: string[]): boolean {
  return questionIds.every((id) => catalog.questionsById.has(id));
}

export function findTopic(catalog: Catalog, topicId: string): Topic | undefined {
  return catalog.topics.find((topic) => topic.id === topicId);
}

export function getFieldTopics(catalog: Catalog, field: Field): Topic[] {
  return catalog.topics.filter((topic) => topic.field === field);
}

export function getTopicQuestions(catalog: Catalog, topicId: string): Question[] {
  return catalog.questionsByTopic[topicId] ?? [];
}

export function getFieldQuestions(catalog: Catalog, field: Field): Question[] {
  return catalog.questions.filter((question) => question.field === field);
}

export function countFullQuestions(topics: Topic[]): number {
  return sumBy(topics, (topic) => topic.fullQuestionCount);
}

export function countLockedQuestions(catalog: Catalog, topics: Topic[]): number {
  const availableCount = sumBy(topics, (topic) => getTopicQuestions(catalog, topic.id).length);
  return countFullQuestions(topics) - availableCount;
}

export function findLegalSummary(catalog: Catalog, citation: string): LegalSummary | undefined {
  const reference = parseLegalReference(citation);
  return catalog.legalSummaries.find(
    ({ law, section }) => law === reference?.law && section === reference.section,
  );
}

export function findCitingQuestions(catalog: Catalog, { law, section }: LegalSummary): Question[] {
  const prefix = `${section} `;
  const suffix = ` ${law}`;
  return catalog.questions.filter(({ legalRefs }) =>
    legalRefs.some((citation) => citation.startsWith(prefix) && citation.endsWith(suffix)),
  );
}
