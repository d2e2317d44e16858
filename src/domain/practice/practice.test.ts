import { createTestAttempt } from '../../../test/answers';
import { applyAttemptsToSet, needsReplaceConfirmation } from './practice';

test.each([
  [[{}, {}], false],
  [[{ answer: ['a'] }, {}], true],
  [[{ answer: [] }, {}], true],
  [[{ answer: ['a'], reason: 'new' }, { reason: 'new' }], false],
])('replacing a set with the items %j needs a confirmation: %s', (items, expected) => {
  expect(needsReplaceConfirmation({ items })).toBe(expected);
});

test('an item takes the first of two attempts on its question', () => {
  const attempts = [createTestAttempt({ answer: ['a'] }), createTestAttempt({ answer: ['b'] })];
  const [{ sessionId, questionId }] = attempts;
  const set = { id: sessionId, items: [{ questionId }] };
  expect(applyAttemptsToSet(set, attempts).items[0].answer).toEqual(['a']);
});
