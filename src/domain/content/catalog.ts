import { sumBy } from 'es-toolkit/math/sumBy';

import type { Chapter, GlossaryTerm, KeyFigure, Lesson, LessonOutline } from '../../schemas/course';
import type { LegalSummary, Pack, Topic } from '../../schemas/pack';
import type { ExampleConcept } from '../../schemas/practicalExam';
import type { Field, Question } from '../../schemas/question';
import { parseLegalReference } from './legalReference';

/** A pack with lookup tables. */
export interface Catalog extends Pack {
  questionsById: Map<string, Question>;
  questionsByField: Record<string, Question[]>;
  questionsByTopic: Record<string, Question[]>;
  /** Includes locked lessons and those of the practical exam. */
  lessonOutlinesById: Map<string, LessonOutline>;
  lessonsById: Map<string, Lesson>;
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}

function groupQuestions(
  questions: Question[],
): Pick<Catalog, 'questionsByField' | 'questionsByTopic'> {
  const questionsByField: Record<string, Question[]> = {};
  const questionsByTopic: Record<string, Question[]> = {};
  for (const question of questions) {
    const { field, topic } = question;
    (questionsByField[field] ??= []).push(question);
    (questionsByTopic[topic] ??= []).push(question);
  }
  return { questionsByField, questionsByTopic };
}

function groupByLesson(questions: Question[]): Record<string, Question[]> {
  const questionsByLesson: Record<string, Question[]> = {};
  for (const question of questions) {
    for (const lessonId of question.lessonIds) (questionsByLesson[lessonId] ??= []).push(question);
  }
  return questionsByLesson;
}

export function createCatalog(pack: Pack): Catalog {
  return {
    ...pack,
    ...groupQuestions(pack.questions),
    questionsById: indexById(pack.questions),
    lessonOutlinesById: indexById([...getCourseLessons(pack), ...pack.practicalExamLessons]),
    lessonsById: indexById(pack.lessons),
  };
}

/** Wraps `deriveValue` so that it runs once for each catalog. */
export function memoizeByCatalog<Value>(
  deriveValue: (catalog: Catalog) => Value,
): (catalog: Catalog) => Value {
  const values = new WeakMap<Catalog, Value>();
  return (catalog) => {
    if (!values.has(catalog)) values.set(catalog, deriveValue(catalog));
    return values.get(catalog) as Value;
  };
}

const getQuestionsByLesson = memoizeByCatalog(({ questions }) => groupByLesson(questions));
const getGlossaryTermsById = memoizeByCatalog(({ glossary }) => indexById(glossary));
const getKeyFiguresById = memoizeByCatalog(({ keyFigures }) => indexById(keyFigures));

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
  return catalog.questionsByField[field] ?? [];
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

export function findChapter(catalog: Catalog, chapterId: string): Chapter | undefined {
  return catalog.chapters.find((chapter) => chapter.id === chapterId);
}

/** Returns all lessons for the written exam in course order, locked ones included. */
export function getCourseLessons({ chapters }: Pick<Pack, 'chapters'>): LessonOutline[] {
  return chapters.flatMap((chapter) => chapter.lessons);
}

export function findLessonOutline(catalog: Catalog, lessonId: string): LessonOutline | undefined {
  return catalog.lessonOutlinesById.get(lessonId);
}

/** Returns undefined for a locked lesson. */
export function findLesson(catalog: Catalog, lessonId: string): Lesson | undefined {
  return catalog.lessonsById.get(lessonId);
}

/** Returns the questions that name the lesson, as their main one or not. */
export function getLessonQuestions(catalog: Catalog, lessonId: string): Question[] {
  return getQuestionsByLesson(catalog)[lessonId] ?? [];
}

export function findGlossaryTerm(catalog: Catalog, termId: string): GlossaryTerm | undefined {
  return getGlossaryTermsById(catalog).get(termId);
}

export function findKeyFigure(catalog: Catalog, keyFigureId: string): KeyFigure | undefined {
  return getKeyFiguresById(catalog).get(keyFigureId);
}

export function findExampleConcept(
  catalog: Catalog,
  exampleId: string,
): ExampleConcept | undefined {
  return catalog.exampleConcepts.find((example) => example.id === exampleId);
}
