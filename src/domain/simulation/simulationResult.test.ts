import { range } from 'es-toolkit/math/range';

import { calculateGrade, calculateScore } from '../question/scoring';
import { calculateDisplayedRatio } from './simulationResult';

const MAX_POINTS = 120 * 4;

test('the displayed percentage of any points has the grade of their score', () => {
  const mismatches = range(1, MAX_POINTS + 1).flatMap((max) =>
    range(max + 1)
      .filter(
        (points) =>
          calculateGrade(Math.round(100 * calculateDisplayedRatio(points, max))) !==
          calculateGrade(calculateScore(points, max)),
      )
      .map((points) => `${points} of ${max}`),
  );
  expect(mismatches).toEqual([]);
});
