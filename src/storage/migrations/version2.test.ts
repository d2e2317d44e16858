import { studyGoalSchema } from '../../schemas/studyGoal';
import { migrateToVersion2 } from './version2';

function migrateLimit(dailyLimit) {
  const { studyGoal } = migrateToVersion2({
    attempts: [],
    studyGoal: { examDate: null, dailyLimit },
  });
  return studyGoalSchema.parse(studyGoal).dailyMinutes;
}

test.each([
  [1, 15],
  [10, 15],
  [20, 30],
  [50, 60],
  [200, 180],
])('a daily limit of %i questions becomes %i minutes', (dailyLimit, expected) => {
  expect(migrateLimit(dailyLimit)).toBe(expected);
});

test('the default limit becomes the default minutes', () => {
  expect(migrateLimit(60)).toBe(30);
});

test('the migration leaves its own output unchanged', () => {
  const migrated = migrateToVersion2({
    attempts: [{ sessionId: 'set', questionId: 'HF1-0', answer: ['a'], correct: true }],
    practiceMarks: { skippedIds: ['HF1-1'], sequentialCursor: 'HF1-0' },
    practiceSet: { id: 'set', items: [{ questionId: 'HF1-0' }] },
    studyGoal: { examDate: null, dailyLimit: 20 },
  });
  expect(migrateToVersion2(migrated)).toEqual(migrated);
});
