import { PHASE_PLANS } from './phasePlans';
import {
  calculateOvertimeSec,
  calculatePhaseTimes,
  getPhaseVerdict,
  getRehearsalVerdict,
} from './rehearsal';

const phases = PHASE_PLANS['four-step'];

test('each phase lasts from the previous offset to its own', () => {
  const phaseTimes = calculatePhaseTimes(phases, [160, 420]);

  expect(phaseTimes.map(({ actualSec }) => actualSec)).toEqual([160, 260, 0, 0]);
});

test.each([
  [899, 0],
  [900, 0],
  [970, 70],
])('a run of %i seconds has %i seconds of overtime', (totalSec, expectedSec) => {
  expect(calculateOvertimeSec(calculatePhaseTimes(phases, [100, 200, 300, totalSec]))).toBe(
    expectedSec,
  );
});

test.each([
  [419, 'tooShort'],
  [420, 'inTime'],
  [900, 'inTime'],
  [901, 'tooLong'],
])('%i seconds for a plan of 14 minutes are %s', (actualSec, expectedVerdict) => {
  expect(getRehearsalVerdict([{ title: '', plannedSec: 840, actualSec }])).toBe(expectedVerdict);
});

test('a run that fills the time limit is not too short for an overlong plan', () => {
  expect(getRehearsalVerdict([{ title: '', plannedSec: 3600, actualSec: 900 }])).toBe('inTime');
});

test.each([
  [0, 'tooShort'],
  [89, 'tooShort'],
  [90, 'inTime'],
  [180, 'inTime'],
  [181, 'tooLong'],
])('%i seconds for a phase of 3 minutes are %s', (actualSec, expectedVerdict) => {
  expect(getPhaseVerdict({ title: '', plannedSec: 180, actualSec })).toBe(expectedVerdict);
});
