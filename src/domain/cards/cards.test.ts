import { createFreePack, createFullPack } from '../../../test/packFixture';
import { createCatalog } from '../content/catalog';
import { applyCardEntries, createCardReview, EMPTY_CARD_SUMMARY } from './cardLog';
import { countCompletedCards, countLockedCards, findDueCards } from './cards';
import { countFirstRatings, getCardQueue } from './cardSession';

const catalog = createCatalog(createFullPack());
const TODAY = '2027-01-08';
const FINISHED = { 'primer-lesson-0': TODAY };
const TERM = 'term:term-primer-lesson-0';
const FIGURE = 'figure:figure-primer-lesson-0';

function rateToday(cardId, rating) {
  const review = createCardReview(cardId, rating, { id: 'review', date: new Date(2027, 0, 8, 12) });
  return applyCardEntries(EMPTY_CARD_SUMMARY, [review]).cardStates;
}

function findDueIds(finishedLessons, cardStates, today = TODAY) {
  return findDueCards(catalog, finishedLessons, cardStates, today).map(({ id }) => id);
}

test("only a finished lesson's cards are due", () => {
  expect(findDueIds(FINISHED, {})).toEqual([TERM, FIGURE]);
});

test('a known card is no longer due', () => {
  expect(findDueIds(FINISHED, rateToday(TERM, 'good'))).toEqual([FIGURE]);
});

test('a card rated again stays due, before the new ones', () => {
  expect(findDueIds(FINISHED, rateToday(FIGURE, 'again'))).toEqual([FIGURE, TERM]);
});

test('a drilled card returns although its lesson is unfinished', () => {
  expect(findDueIds({}, rateToday(TERM, 'good'), '2027-01-10')).toEqual([TERM]);
});

test.each([
  [TERM, 'good', 1],
  [TERM, 'again', 0],
  ['examiner:examiner-0', 'good', 0],
])('%s rated %s counts as %i completed', (cardId, rating, expected) => {
  expect(countCompletedCards(catalog, rateToday(cardId, rating), TODAY)).toBe(expected);
});

test('the free pack counts the cards of the locked lessons', () => {
  const lockedLessonCount = catalog.lessons.length - createFreePack().lessons.length;
  expect(countLockedCards(createCatalog(createFreePack()))).toBe(2 * lockedLessonCount);
});

test.each([
  ['abcdefg', 'bcdeafg'],
  ['ab', 'ba'],
  ['a', 'a'],
])('rating the first of %s again leaves %s', (cardIds, expected) => {
  expect(getCardQueue([...cardIds], [{ cardId: 'a', rating: 'again' }])).toEqual([...expected]);
});

test('a repeated card counts with its first rating', () => {
  const reviews = ['again', 'good'].map((rating) => ({ cardId: 'a', rating }));
  expect(countFirstRatings(reviews, 'good')).toBe(0);
});
