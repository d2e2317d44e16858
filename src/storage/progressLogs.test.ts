import { createQuestion } from '../../test/packFixture';
import { createCardReview, createCardUndo } from '../domain/cards/cardLog';
import { createAttempt, formatAttemptTime } from '../domain/progress/attempt';
import { getLogDeclaration } from './progressLogs';

const date = new Date(0);
const context = {
  id: 'entry',
  sessionId: 'set',
  source: 'PRACTICE',
  date,
  time: formatAttemptTime(date),
};
const review = createCardReview('card', 'good', context);

// A launch skips validating a chunk only if its stored text equals that of its parsed entries.
test.each([
  ['an attempt', 'attempts', createAttempt(createQuestion(), ['a'], context)],
  ['a card review', 'cardReviews', review],
  ['an undo', 'cardReviews', createCardUndo(review)],
])('parsing %s keeps the order of its fields', (_description, logName, entry) => {
  const parsedEntry = getLogDeclaration(logName).entrySchema.parse(entry);
  expect(Object.keys(parsedEntry)).toEqual(Object.keys(entry));
});
