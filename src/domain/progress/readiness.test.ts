import * as fc from 'fast-check';

import { calculateReadiness, lacksOnlySimulation } from './readiness';

function createReadiness({ correctCount = 140, ...overrides } = {}) {
  return calculateReadiness({
    attemptCount: 1000,
    answeredCount: 600,
    availableCount: 1000,
    recentResults: Array.from({ length: 200 }, (_, index) => index < correctCount),
    lastSimulationScore: 67,
    ...overrides,
  });
}

const inputs = fc.record({
  attemptCount: fc.nat(200),
  answeredCount: fc.nat(1000),
  correctCount: fc.nat(200),
  isFullPackMissing: fc.boolean(),
  lastSimulationScore: fc.option(fc.nat(1000).map((tenths) => tenths / 10)),
});

test.each([
  [{}, 'ready'],
  [{ attemptCount: 50 }, 'ready'],
  [{ attemptCount: 49 }, 'notEnoughData'],
  [{ answeredCount: 599 }, 'almost'],
  [{ correctCount: 139 }, 'almost'],
  [{ lastSimulationScore: 66.9 }, 'almost'],
  [{ lastSimulationScore: null }, 'almost'],
  [{ isFullPackMissing: true }, 'almost'],
  [{ correctCount: 100 }, 'almost'],
  [{ correctCount: 99 }, 'notYet'],
])('with all goals just met except %j, the level is %s', (overrides, expected) => {
  expect(createReadiness(overrides).level).toBe(expected);
});

test.each([
  [{ attemptCount: 0, answeredCount: 0, recentResults: [], lastSimulationScore: null }, 0],
  [{ lastSimulationScore: null }, 66],
  [{ lastSimulationScore: 33.5 }, 83],
  [{ answeredCount: 300 }, 83],
  [{ correctCount: 70 }, 83],
  [{ attemptCount: 25 }, 83],
  [{ answeredCount: 599 }, 99],
  [{ answeredCount: 80, correctCount: 154, lastSimulationScore: 77.3 }, 71],
])('with %j, the percentage is %i', (overrides, expected) => {
  expect(createReadiness(overrides).percentage).toBe(expected);
});

test('100 % means ready', () => {
  fc.assert(
    fc.property(inputs, (input) => {
      const { percentage, level } = createReadiness(input);
      expect(percentage === 100).toBe(level === 'ready');
    }),
    { numRuns: 1000 },
  );
});

test.each([
  [468, 1000, 132],
  [0, 30, 18],
  [700, 1000, 0],
])(
  'with %i of %i questions answered, %i are missing',
  (answeredCount, availableCount, expected) => {
    expect(createReadiness({ answeredCount, availableCount }).missingQuestionCount).toBe(expected);
  },
);

test.each([
  [{ lastSimulationScore: null }, true],
  [{ lastSimulationScore: null, answeredCount: 599 }, false],
  [{}, false],
])('with %j, only a simulation is lacking: %s', (overrides, expected) => {
  expect(lacksOnlySimulation(createReadiness(overrides))).toBe(expected);
});

test('there is no accuracy before the first attempt', () => {
  expect(createReadiness({ attemptCount: 0, recentResults: [] }).accuracy).toBeNull();
});
