import * as fc from 'fast-check';

import { createTestAttempt } from '../../test/answers';
import { applyCardEntries, createCardReview, EMPTY_CARD_SUMMARY } from '../domain/cards/cardLog';
import { applyAttempts, EMPTY_SUMMARY } from '../domain/progress/progressSummary';
import { CARD_RATINGS } from '../schemas/courseProgress';
import { fromDayNumber, parseLocalDate } from '../utils/localDate';
import { cardSummaryCodec, summaryCodec } from './snapshotCodecs';

const contentId = fc.constantFrom('first', 'second', 'third');
const localDate = fc.integer({ min: 20_000, max: 20_100 }).map(fromDayNumber);

const encodeAndDecode = (codec, state) =>
  codec.decode(JSON.parse(JSON.stringify(codec.encode(state))));

test('decoding restores an encoded progress summary', () => {
  const attempt = fc
    .record({
      questionId: contentId,
      localDate,
      correct: fc.boolean(),
      isAfterLesson: fc.boolean(),
    })
    .map(createTestAttempt);
  fc.assert(
    fc.property(fc.array(attempt, { size: 'medium' }), (attempts) => {
      const summary = applyAttempts(EMPTY_SUMMARY, attempts);
      expect(encodeAndDecode(summaryCodec, summary)).toEqual(summary);
    }),
  );
});

test('decoding restores an encoded card summary', () => {
  const context = fc.record({ id: fc.uuid(), date: localDate.map(parseLocalDate) });
  const review = fc
    .tuple(contentId, fc.constantFrom(...CARD_RATINGS), context)
    .map((parameters) => createCardReview(...parameters));
  fc.assert(
    fc.property(fc.array(review), (reviews) => {
      const summary = applyCardEntries(EMPTY_CARD_SUMMARY, reviews);
      expect(encodeAndDecode(cardSummaryCodec, summary)).toEqual(summary);
    }),
  );
});
