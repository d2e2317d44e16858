import * as fc from 'fast-check';

import { createTestAttempt } from '../../../test/answers';
import { addDays } from '../../../test/planInput';
import { toDayNumber } from '../../utils/localDate';
import { applyAttempts, EMPTY_SUMMARY } from './progressSummary';

const summarizeAttempts = (attempts) =>
  applyAttempts(EMPTY_SUMMARY, attempts.map(createTestAttempt));

function getIntervalDays(attempts) {
  const { dueDay, lastDay } = summarizeAttempts(attempts).questionStates['HF1-0'];
  return dueDay - lastDay;
}

test('a question state counts its attempts', () => {
  const { questionStates } = summarizeAttempts([
    { correct: true },
    { correct: true },
    { correct: false },
  ]);
  expect(questionStates['HF1-0']).toMatchObject({
    timesSeen: 3,
    timesCorrect: 2,
    lastCorrect: false,
  });
});

test('only the last 200 results are kept', () => {
  const { recentResults } = summarizeAttempts(
    Array.from({ length: 201 }, (_, index) => ({ correct: index > 0 })),
  );
  expect(recentResults).toEqual(Array(200).fill(true));
});

test('a trend holds the last 10 sessions that contained the field', () => {
  const attempts = Array.from({ length: 24 }, (_, index) => ({
    sessionId: String(index),
    field: index % 2 === 0 ? 'HF1' : 'HF2',
  }));
  expect(summarizeAttempts(attempts).trends.HF1.map((entry) => Number(entry.sessionId))).toEqual([
    4, 6, 8, 10, 12, 14, 16, 18, 20, 22,
  ]);
});

test('a session that another one interrupts stays one trend entry', () => {
  const { trends } = summarizeAttempts([
    { sessionId: 'a' },
    { sessionId: 'b' },
    { sessionId: 'a', correct: false },
  ]);
  expect(trends.HF1).toEqual([
    { sessionId: 'b', answeredCount: 1, correctCount: 1 },
    { sessionId: 'a', answeredCount: 2, correctCount: 1 },
  ]);
});

test('look-ups push no session out of a trend', () => {
  const lookups = Array.from({ length: 10 }, (_, index) => ({
    sessionId: `lookup-${index}`,
    isLookup: true,
  }));
  const { trends } = summarizeAttempts([{ sessionId: 'set' }, ...lookups]);
  expect(trends.HF1.map((entry) => entry.sessionId)).toEqual(['set']);
});

test('study days come from the local date, not from the timestamp', () => {
  const { studyDays } = summarizeAttempts([
    { localDate: '2027-01-09', answeredAt: '2027-01-08T23:30:00.000Z' },
  ]);
  expect(studyDays).toEqual([toDayNumber('2027-01-09')]);
});

describe('the review interval', () => {
  test('is 1 day after a wrong first answer (Again)', () => {
    expect(getIntervalDays([{ correct: false }])).toBe(1);
  });

  test('is 2 days after a correct first answer (Good)', () => {
    expect(getIntervalDays([{ correct: true }])).toBe(2);
  });

  test('grows after a correct review', () => {
    expect(getIntervalDays([{ localDate: '2027-01-08' }, { localDate: '2027-01-10' }])).toBe(11);
  });

  test('treats an answer with an earlier date like one on the same day', () => {
    expect(getIntervalDays([{}, { localDate: '2026-01-01' }])).toBe(getIntervalDays([{}, {}]));
  });
});

test('resuming from a serialised summary equals one fold over the whole log', () => {
  const attemptFields = fc.record({
    questionId: fc.constantFrom('a', 'b', 'c'),
    sessionId: fc.nat(12).map(String),
    correct: fc.boolean(),
    localDate: fc.nat(400).map((offset) => addDays('2027-01-01', offset)),
  });
  const logs = fc.array(attemptFields.map(createTestAttempt));
  fc.assert(
    fc.property(logs, logs, (head, tail) => {
      const snapshot = JSON.parse(JSON.stringify(applyAttempts(EMPTY_SUMMARY, head)));
      expect(applyAttempts(snapshot, tail)).toEqual(
        applyAttempts(EMPTY_SUMMARY, [...head, ...tail]),
      );
    }),
  );
});
