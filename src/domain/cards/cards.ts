import { groupBy } from 'es-toolkit/array/groupBy';

import type { GlossaryTerm, KeyFigure, KeyFigureGroup } from '../../schemas/course';
import type { FinishedLessons } from '../../schemas/courseProgress';
import { toDayNumber, type LocalDate } from '../../utils/localDate';
import {
  findGlossaryTerm,
  findKeyFigure,
  findLessonOutline,
  memoizeByCatalog,
  type Catalog,
} from '../content/catalog';
import type { CardStates } from './cardLog';

export const MAX_SESSION_CARDS = 20;

/** A view of a glossary term or a key figure. */
export type CourseCard = { id: string; lessonId: string } & (
  { kind: 'term'; term: GlossaryTerm } | { kind: 'figure'; keyFigure: KeyFigure }
);

/** Returns the ID under which the card log holds the reviews of a piece of content. */
export function getCardId(kind: CourseCard['kind'] | 'examiner', contentId: string): string {
  return `${kind}:${contentId}`;
}

function createTermCard(term: GlossaryTerm): CourseCard {
  return { kind: 'term', id: getCardId('term', term.id), lessonId: term.lessonId, term };
}

export function createFigureCard(keyFigure: KeyFigure): CourseCard {
  const { id, lessonId } = keyFigure;
  return { kind: 'figure', id: getCardId('figure', id), lessonId, keyFigure };
}

export function findCourseCard(catalog: Catalog, cardId: string): CourseCard | undefined {
  const [kind, contentId = ''] = cardId.split(':');
  const term = kind === 'term' && findGlossaryTerm(catalog, contentId);
  if (term) return createTermCard(term);
  const keyFigure = kind === 'figure' && findKeyFigure(catalog, contentId);
  return keyFigure ? createFigureCard(keyFigure) : undefined;
}

export const getCourseCards = memoizeByCatalog(({ glossary, keyFigures }): CourseCard[] => [
  ...glossary.map(createTermCard),
  ...keyFigures.map(createFigureCard),
]);

export function getGroupCards(catalog: Catalog, group: KeyFigureGroup): CourseCard[] {
  return catalog.keyFigures.filter((keyFigure) => keyFigure.group === group).map(createFigureCard);
}

export function getLessonCards(catalog: Catalog, lessonId: string): CourseCard[] {
  return getCourseCards(catalog).filter((card) => card.lessonId === lessonId);
}

export function groupCardsByChapter(catalog: Catalog): Record<string, CourseCard[]> {
  return groupBy(
    getCourseCards(catalog),
    ({ lessonId }) => findLessonOutline(catalog, lessonId)?.chapterId ?? '',
  );
}

export function countLockedCards({ fullCounts, glossary, keyFigures }: Catalog): number {
  return fullCounts.glossaryTerms - glossary.length + (fullCounts.keyFigures - keyFigures.length);
}

/** Returns the cards that are in the review: those of finished lessons, and those rated in a drill. */
export function findActiveCards(
  catalog: Catalog,
  finishedLessons: FinishedLessons,
  cardStates: CardStates,
): CourseCard[] {
  return getCourseCards(catalog).filter(
    ({ id, lessonId }) => cardStates[id] || finishedLessons[lessonId],
  );
}

/** Sorts by due day. A new card comes after those that are due on `today`, and before the others. */
export function sortCardsByUrgency<Card extends { id: string }>(
  cards: Card[],
  cardStates: CardStates,
  today: LocalDate,
): Card[] {
  const newCardDay = toDayNumber(today) + 0.5;
  return cards
    .map((card, index) => ({ card, index, dueDay: cardStates[card.id]?.dueDay ?? newCardDay }))
    .sort((left, right) => left.dueDay - right.dueDay || left.index - right.index)
    .map(({ card }) => card);
}

/** Returns the active cards that are due or new, most urgent first. */
export function findDueCards(
  catalog: Catalog,
  finishedLessons: FinishedLessons,
  cardStates: CardStates,
  today: LocalDate,
): CourseCard[] {
  const day = toDayNumber(today);
  const dueCards = findActiveCards(catalog, finishedLessons, cardStates).filter(
    ({ id }) => (cardStates[id]?.dueDay ?? day) <= day,
  );
  return sortCardsByUrgency(dueCards, cardStates, today);
}

/** Counts the course cards that were rated on `today` and are no longer due. */
export function countCompletedCards(
  catalog: Catalog,
  cardStates: CardStates,
  today: LocalDate,
): number {
  const day = toDayNumber(today);
  return getCourseCards(catalog).filter(
    ({ id }) => cardStates[id]?.lastDay === day && cardStates[id].dueDay > day,
  ).length;
}
