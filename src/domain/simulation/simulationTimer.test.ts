import { calculateRemainingSec, formatCountdown, isTimeLow } from './simulationTimer';

test.each([
  [0, 10],
  [1, 10],
  [1000, 9],
  [9999, 1],
  [10_000, 0],
  [99_000, 0],
])('after %i ms of 10 seconds, %i seconds remain', (monotonicMs, expected) => {
  expect(calculateRemainingSec(10_000, monotonicMs)).toBe(expected);
});

test.each([
  [151, false],
  [150, true],
  [0, true],
])('%i of 1,500 seconds is low: %s', (remainingSec, expected) => {
  expect(isTimeLow(remainingSec, 1500)).toBe(expected);
});

test.each([
  [10_800, '3:00:00'],
  [3600, '1:00:00'],
  [3599, '59:59'],
  [65, '01:05'],
  [0, '00:00'],
])('%i seconds are shown as %s', (remainingSec, expected) => {
  expect(formatCountdown(remainingSec)).toBe(expected);
});
