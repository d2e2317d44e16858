import { scheduleReview } from './reviewSchedule';

const MEMORY = { stability: 30, difficulty: 5 };

test('a wrong answer after 30 days brings the question back within 3 days', () => {
  expect(scheduleReview(MEMORY, 30, false).intervalDays).toBeLessThanOrEqual(3);
});

test('a correct answer after 30 days more than doubles the interval', () => {
  expect(scheduleReview(MEMORY, 30, true).intervalDays).toBeGreaterThan(60);
});
