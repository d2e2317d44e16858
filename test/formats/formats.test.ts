// The JSON files here are what released versions wrote. Add one per new version; never edit one.
import { omit } from 'es-toolkit/object/omit';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { packFileSchema } from '../../src/schemas/pack';
import { parseBackup } from '../../src/storage/backupFile';
import { createFakeServices } from '../fakeServices';
import { launchStores } from '../storeActions';

const EXPECTED_PROGRESS = {
  summary: { attemptCount: 8, questionStates: { 'HF1-0': { lastCorrect: true } } },
  bookmarks: ['HF1-3'],
  studyGoal: { examDate: '2027-03-02', dailyMinutes: 60 },
  history: [{ kind: 'SHORT', score: 100, grade: 1, localDate: '2027-01-08' }],
  openSimulation: { status: 'PAUSED', remainingSec: 1500 },
};

const readFixture = (fileName) => readFileSync(path.join(__dirname, fileName));

async function launchFromFixtures(version) {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(JSON.parse(readFixture(`storage-${version}.json`)))) {
    services.keyValueStorage.values.set(key, value);
  }
  const packBytes = readFixture(`pack-${version}.json`);
  const checksum = await services.cryptography.calculateSha256(packBytes);
  await services.packFileStorage.appendBytes(`full-${version}-${checksum}.json`, packBytes);
  return launchStores(services);
}

describe('device storage version 1', () => {
  let app;

  beforeAll(async () => {
    app = await launchFromFixtures(1);
  });

  test('has no unreadable value', async () => {
    await app.progress.exportProgress();
    expect(app.storageStatus.getState().hasInvalidValue).toBe(false);
  });

  test.each([
    ['progress', { ...EXPECTED_PROGRESS, practiceSet: { outcomes: ['skipped'] } }],
    ['settings', { theme: 'light', language: 'de' }],
    ['entitlements', { entitlement: { orderId: 'ORDER-1', restoreCode: 'ABCD-EFGH' } }],
    ['content', { catalog: { tier: 'FULL' } }],
  ])('restores the %s store', (storeName, expected) => {
    expect(app[storeName].getState()).toMatchObject(expected);
  });
});

test.each([1, 2])('pack format %d opens unchanged', (version) => {
  const pack = JSON.parse(readFixture(`pack-${version}.json`));
  expect(packFileSchema.parse(pack)).toEqual(pack);
});

test('backup version 1 imports whole', async () => {
  const { progress } = await launchStores();
  await progress.importProgress(parseBackup(String(readFixture('backup-1.json'))).backup);
  expect(progress.getState()).toMatchObject(EXPECTED_PROGRESS);
});

describe('version 2', () => {
  // The backup was exported from the device of the storage fixture, which has every kind of progress.
  const backupText = String(readFixture('backup-2.json'));
  const expectedProgress = omit(JSON.parse(backupText), ['format', 'version', 'exportedAt']);

  test('device storage restores all progress', async () => {
    const { progress } = await launchFromFixtures(2);
    expect(await progress.exportProgress()).toMatchObject(expectedProgress);
  });

  test.each([
    ['progress', { summary: { attemptCount: 9 } }],
    ['settings', { theme: 'light', language: 'de' }],
    ['entitlements', { entitlement: { fullUnlocked: true } }],
    ['content', { catalog: { tier: 'FULL', version: 2 } }],
  ])('device storage restores the %s store', async (storeName, expected) => {
    const app = await launchFromFixtures(2);
    expect(app[storeName].getState()).toMatchObject(expected);
  });

  test('the backup imports whole', async () => {
    const { progress } = await launchStores();
    await progress.importProgress(parseBackup(backupText).backup);
    expect(await progress.exportProgress()).toMatchObject(expectedProgress);
  });
});
