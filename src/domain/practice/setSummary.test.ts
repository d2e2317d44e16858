import { summarizeSet } from './setSummary';

function createSet({ correct = 0, wrong = 0, skipped = 0, remaining = 0 }) {
  const outcomes = Object.entries({ correct, wrong, skipped }).flatMap(([outcome, count]) =>
    Array(count).fill(outcome),
  );
  const items = Array.from({ length: outcomes.length + remaining }, (_, index) => ({
    questionId: `q${index}`,
  }));
  return { items, outcomes };
}

test.each([
  [{ correct: 1, skipped: 9 }, 0.1],
  [{ correct: 1, wrong: 1, remaining: 8 }, 0.5],
  [{ skipped: 10 }, null],
])('the correct ratio of %j is %s', (counts, expected) => {
  expect(summarizeSet(createSet(counts)).correctRatio).toBe(expected);
});

test.each([
  [{ correct: 10 }, 'perfect'],
  [{ correct: 9, skipped: 1 }, 'good'],
  [{ correct: 7, wrong: 3 }, 'good'],
  [{ correct: 6, wrong: 3, skipped: 1 }, 'low'],
  [{ correct: 1, skipped: 9 }, 'skipped'],
  [{ skipped: 10 }, 'skipped'],
  [{ correct: 1, remaining: 9 }, 'endedEarly'],
])('the rating of %j is %s', (counts, expected) => {
  expect(summarizeSet(createSet(counts)).rating).toBe(expected);
});
