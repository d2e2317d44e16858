import * as fc from 'fast-check';

import { createFreePack } from '../../../test/packFixture';
import { createCatalog } from '../content/catalog';
import { isUpdateBlocked, isUpdateCheckDue } from './packUpdates';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const NOW = new Date('2027-01-08T10:00:00Z');

const getTimestamp = (ageMs) => new Date(NOW.getTime() - ageMs).toISOString();

function isDue(overrides) {
  const schedule = {
    verifiedAt: getTimestamp(0),
    lastCheck: null,
    installedVersion: 2,
    bundledVersion: 2,
  };
  return isUpdateCheckDue({ ...schedule, ...overrides }, NOW);
}

describe('isUpdateCheckDue', () => {
  test.each([
    [WEEK_MS - 1, false],
    [WEEK_MS, true],
    [-WEEK_MS, true],
  ])('%i ms after the verification is %s', (ageMs, expected) => {
    expect(isDue({ verifiedAt: getTimestamp(ageMs) })).toBe(expected);
  });

  test('a recent check postpones the next one', () => {
    const lastCheck = { checkedAt: getTimestamp(0), latestPack: null };
    expect(isDue({ verifiedAt: getTimestamp(WEEK_MS), lastCheck })).toBe(false);
  });

  test('a pack older than the bundled one is due whenever it was checked', () => {
    fc.assert(
      fc.property(fc.integer({ min: -WEEK_MS, max: WEEK_MS }), (ageMs) => {
        const lastCheck = { checkedAt: getTimestamp(ageMs), latestPack: { version: 1 } };
        return isDue({ installedVersion: 1, lastCheck });
      }),
    );
  });

  test('an outdated pack needs no check once its update is known', () => {
    const lastCheck = { checkedAt: getTimestamp(0), latestPack: { version: 2 } };
    expect(isDue({ installedVersion: 1, lastCheck })).toBe(false);
  });
});

describe('isUpdateBlocked', () => {
  const catalog = createCatalog(createFreePack());

  function isBlocked(overrides) {
    const simulation = {
      status: 'PAUSED',
      questionIds: [catalog.questions[0].id],
      startedAt: getTimestamp(2 * WEEK_MS),
    };
    return isUpdateBlocked({ ...simulation, ...overrides }, catalog, NOW);
  }

  test.each([
    ['PAUSED', WEEK_MS - 1, true],
    ['PAUSED', WEEK_MS, false],
    ['IN_PROGRESS', WEEK_MS, true],
  ])('a %s simulation last used %i ms ago is %s', (status, ageMs, expected) => {
    expect(isBlocked({ status, updatedAt: getTimestamp(ageMs) })).toBe(expected);
  });

  test('a simulation without updatedAt counts from its start', () => {
    expect(isBlocked({ startedAt: getTimestamp(0) })).toBe(true);
  });

  test('a simulation whose questions are not installed blocks nothing', () => {
    expect(isBlocked({ updatedAt: getTimestamp(0), questionIds: ['of-a-newer-pack'] })).toBe(false);
  });
});
