import { continueSequence, getSequentialPositions, moveCursor, removeCursors } from './sequence';

const questions = ['HF1-0', 'HF1-1', 'HF1-2', 'HF2-0', 'HF2-1'].map((id) => ({
  id,
  field: id.slice(0, 3),
}));
const questionsById = new Map(questions.map((question) => [question.id, question]));
const getIds = (list) => list.map((question) => question.id);

test.each([
  [[], ['HF1-0', 'HF1-1', 'HF1-2', 'HF2-0', 'HF2-1']],
  [['withdrawn'], ['HF1-0', 'HF1-1', 'HF1-2', 'HF2-0', 'HF2-1']],
  [['HF1-0'], ['HF1-1', 'HF1-2', 'HF2-0', 'HF2-1', 'HF1-0']],
  [
    ['HF2-0', 'HF1-1'],
    ['HF1-2', 'HF2-1', 'HF1-0', 'HF1-1', 'HF2-0'],
  ],
  [
    ['HF1-2', 'HF2-1'],
    ['HF2-0', 'HF2-1', 'HF1-0', 'HF1-1', 'HF1-2'],
  ],
])('sequential order with the cursors %j is %j', (cursorIds, expected) => {
  expect(getIds(continueSequence(questions, questions, cursorIds))).toEqual(expected);
});

test('a cursor counts although the filter does not match its question', () => {
  const matches = [questions[0], questions[2]];
  expect(getIds(continueSequence(matches, questions, ['HF1-1']))).toEqual(['HF1-2', 'HF1-0']);
});

test('a position counts the questions of its field up to the cursor', () => {
  expect(getSequentialPositions(questions, ['HF2-0', 'HF1-1'])).toEqual({
    HF1: 2,
    HF2: 1,
    HF3: 0,
    HF4: 0,
    CROSS: 0,
  });
});

test('of two cursors in one field, as a merge leaves them, the first counts', () => {
  expect(getSequentialPositions(questions, ['HF1-0', 'HF1-2']).HF1).toBe(1);
});

test('moving a cursor keeps those of other fields and of locked questions', () => {
  expect(moveCursor(['HF2-0', 'HF1-0', 'locked'], 'HF1-1', questionsById)).toEqual([
    'HF1-1',
    'HF2-0',
    'locked',
  ]);
});

test('resetting a field removes only its cursor', () => {
  expect(removeCursors(['HF2-0', 'HF1-0'], ['HF1'], questionsById)).toEqual(['HF2-0']);
});
