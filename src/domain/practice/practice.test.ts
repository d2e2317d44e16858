import { needsReplaceConfirmation } from './practice';

test.each([
  [[{}, {}], false],
  [[{ answer: ['a'] }, {}], true],
  [[{ answer: [] }, {}], true],
  [[{ answer: ['a'], reason: 'new' }, { reason: 'new' }], false],
])('replacing a set with the items %j needs a confirmation: %s', (items, expected) => {
  expect(needsReplaceConfirmation({ items })).toBe(expected);
});
