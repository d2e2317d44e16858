import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { ExaminerQuestion } from '../../schemas/practicalExam';
import type { ConceptDraft } from '../../schemas/practicalExamProgress';
import { toDayNumber, type LocalDate } from '../../utils/localDate';
import { shuffleItems, type Random } from '../../utils/random';
import type { CardStates } from '../cards/cardLog';
import { getCardId, sortCardsByUrgency } from '../cards/cards';

export const CONVERSATION_QUESTION_COUNT = 10;
export const CONVERSATION_MINUTES = 15;
const METHOD_QUESTION_COUNT = 3;
const LEARNING_DOMAIN_QUESTION_COUNT = 2;

export interface DrawContext {
  concept: ConceptDraft | undefined;
  cardStates: CardStates;
  today: LocalDate;
  random: Random;
}

export function getExaminerCardId({ id }: ExaminerQuestion): string {
  return getCardId('examiner', id);
}

function allowsValue<T>(allowedValues: T[], value: T | null | undefined): boolean {
  return allowedValues.length === 0 || allowedValues.some((allowed) => allowed === value);
}

function fitsConcept(question: ExaminerQuestion, concept: ConceptDraft | undefined): boolean {
  return (
    allowsValue(question.methods, concept?.method) &&
    allowsValue(question.learningDomains, concept?.learningDomain) &&
    allowsValue(question.formats, concept?.format)
  );
}

/** Puts the questions that fit the Konzept first. Each group is ordered by urgency, then at random. */
export function sortExaminerQuestions(
  questions: ExaminerQuestion[],
  { concept, cardStates, today, random }: DrawContext,
): ExaminerQuestion[] {
  const cards = shuffleItems(questions, random).map((question) => ({
    id: getExaminerCardId(question),
    question,
  }));
  const sorted = sortCardsByUrgency(cards, cardStates, today).map(({ question }) => question);
  return partition(sorted, (question) => fitsConcept(question, concept)).flat();
}

/** Starts with the Konzept's method and Lernbereich, and continues with one question per subject. */
export function drawConversation(
  questions: ExaminerQuestion[],
  context: DrawContext,
): ExaminerQuestion[] {
  const fitting = questions.filter((question) => fitsConcept(question, context.concept));
  const candidates = sortExaminerQuestions(fitting, context);
  const onMethod = candidates.filter(({ methods }) => methods.length > 0);
  const onLearningDomain = candidates.filter(({ learningDomains }) => learningDomains.length > 0);
  const opening = [
    ...onMethod.slice(0, METHOD_QUESTION_COUNT),
    ...onLearningDomain.slice(0, LEARNING_DOMAIN_QUESTION_COUNT),
  ];
  const onePerSubject = uniqBy([...opening, ...candidates], ({ subject }) => subject);
  return uniq([...opening, ...onePerSubject, ...candidates]).slice(0, CONVERSATION_QUESTION_COUNT);
}

/** Counts the questions whose last rating is `good`. */
export function countKnownQuestions(questions: ExaminerQuestion[], cardStates: CardStates): number {
  return questions.filter(
    (question) => cardStates[getExaminerCardId(question)]?.lastRating === 'good',
  ).length;
}

export function countQuestionsRatedOn(
  questions: ExaminerQuestion[],
  cardStates: CardStates,
  date: LocalDate,
): number {
  const day = toDayNumber(date);
  return questions.filter((question) => cardStates[getExaminerCardId(question)]?.lastDay === day)
    .length;
}
