import * as fc from 'fast-check';

import { CARD_RATINGS } from '../../schemas/courseProgress';
import { mergeChronologically } from '../backup/mergeRules';
import { applyCardEntries, createCardReview, createCardUndo, EMPTY_CARD_SUMMARY } from './cardLog';
import { getIntervalDays } from './cardSchedule';

function createReview(id, { cardId = 'term:a', rating = 'good', day = 0 } = {}) {
  return createCardReview(cardId, rating, { id, date: new Date(2027, 0, 1 + day, 12) });
}

function foldLog(entries) {
  return applyCardEntries(EMPTY_CARD_SUMMARY, entries).cardStates;
}

function mergeLogs(device, incoming) {
  return mergeChronologically(device, incoming, (entry) => entry.reviewedAt);
}

const reviewOptions = fc.record({
  cardId: fc.constantFrom('term:a', 'figure:b'),
  rating: fc.constantFrom(...CARD_RATINGS),
  day: fc.nat(60),
});

/** The days are unordered, as after a change of the clock. */
function generateLog(deviceName) {
  return fc
    .array(reviewOptions, { maxLength: 8 })
    .map((options) =>
      options.map((option, index) => createReview(`${deviceName}-${index}`, option)),
    );
}

test.each([
  ['again', 0],
  ['hard', 1],
  ['good', 2],
])('a new card rated %s is due in %i days', (rating, expected) => {
  expect(getIntervalDays(undefined, rating, 100)).toBe(expected);
});

test('the interval grows when a due card is known again', () => {
  const state = foldLog([createReview('first')])['term:a'];
  expect(getIntervalDays(state, 'good', state.dueDay)).toBeGreaterThan(2);
});

test('a better rating always gives a longer interval', () => {
  fc.assert(
    fc.property(generateLog('device'), fc.nat(90), (log, elapsedDays) => {
      const state = foldLog(log)['term:a'];
      const day = (state?.lastDay ?? 0) + elapsedDays;
      const [again, hard, good] = CARD_RATINGS.map((rating) => getIntervalDays(state, rating, day));
      expect(hard).toBeGreaterThan(again);
      expect(good).toBeGreaterThan(hard);
    }),
  );
});

test('an undo restores the state before its review, also from a snapshot', () => {
  fc.assert(
    fc.property(generateLog('device'), reviewOptions, (log, options) => {
      const review = createReview('undone', options);
      const snapshot = JSON.stringify(applyCardEntries(EMPTY_CARD_SUMMARY, [...log, review]));
      const replacement = createReview('replacement', { ...options, rating: 'hard' });
      const summary = applyCardEntries(JSON.parse(snapshot), [createCardUndo(review), replacement]);
      expect(summary.cardStates).toEqual(foldLog([...log, replacement]));
    }),
  );
});

test('undoing the first review makes the card new again', () => {
  const review = createReview('first');
  expect(foldLog([review, createCardUndo(review)])).toEqual({});
});

test('folding entry by entry equals folding the whole log', () => {
  fc.assert(
    fc.property(generateLog('device'), fc.array(fc.boolean()), (reviews, undoFlags) => {
      const log = reviews.flatMap((review, index) =>
        undoFlags[index] ? [review, createCardUndo(review)] : [review],
      );
      const summary = log.reduce(
        (state, entry) => applyCardEntries(state, [entry]),
        EMPTY_CARD_SUMMARY,
      );
      expect(summary).toEqual(applyCardEntries(EMPTY_CARD_SUMMARY, log));
    }),
  );
});

test('an undone review stays undone in a merge with a log that lacks the undo', () => {
  fc.assert(
    fc.property(
      generateLog('shared'),
      generateLog('other'),
      fc.boolean(),
      (shared, other, isUndoIncoming) => {
        const review = createReview('undone', { cardId: 'term:undone', day: 30 });
        const logs = [
          [...shared, review, createCardUndo(review)],
          [...shared, review, ...other],
        ];
        const [device, incoming] = isUndoIncoming ? logs.reverse() : logs;
        expect(foldLog(mergeLogs(device, incoming))['term:undone']).toBeUndefined();
      },
    ),
  );
});

test("an undo leaves another device's later review of the card", () => {
  const review = createReview('undone', { rating: 'again' });
  const laterReview = createReview('later', { day: 3 });
  const merged = mergeLogs([review, laterReview], [review, createCardUndo(review)]);
  expect(foldLog(merged)).toEqual(foldLog([laterReview]));
});
