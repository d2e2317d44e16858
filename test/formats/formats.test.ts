// The JSON files here are what released versions wrote. Add one per new version; never edit one.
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

describe('device storage version 1', () => {
  let app;

  beforeAll(async () => {
    const services = createFakeServices();
    for (const [key, value] of Object.entries(JSON.parse(readFixture('storage-1.json')))) {
      services.keyValueStorage.values.set(key, value);
    }
    const packBytes = readFixture('pack-1.json');
    const checksum = await services.cryptography.calculateSha256(packBytes);
    await services.packFileStorage.appendBytes(`full-1-${checksum}.json`, packBytes);
    app = await launchStores(services);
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

test('pack format 1 opens unchanged', () => {
  const pack = JSON.parse(readFixture('pack-1.json'));
  expect(packFileSchema.parse(pack)).toEqual(pack);
});

test('backup version 1 imports whole', async () => {
  const { progress } = await launchStores();
  await progress.importProgress(parseBackup(String(readFixture('backup-1.json'))).backup);
  expect(progress.getState()).toMatchObject(EXPECTED_PROGRESS);
});
