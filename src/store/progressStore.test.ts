import * as fc from 'fast-check';

import { createTestAttempt } from '../../test/answers';
import { createFakeServices } from '../../test/fakeServices';
import { createFreePack } from '../../test/packFixture';
import {
  createUnlockedServices,
  launchStores,
  practiseQuestions,
  restartStores,
  startAnsweredSimulation,
} from '../../test/storeActions';
import { parseBackup, serializeBackup } from '../storage/backupFile';
import { NewerStorageVersionError } from '../storage/migrations/deviceMigration';
import { VERSION_KEY } from '../storage/keys';
import { EMPTY_PROGRESS_DATA } from '../storage/progressData';

const { questions } = createFreePack();

function createProgressData(attemptCount) {
  const attempts = Array.from({ length: attemptCount }, () => createTestAttempt());
  return { ...EMPTY_PROGRESS_DATA, attempts };
}

async function launchWithHistory(attemptCount) {
  const app = await launchStores();
  await app.progress.importProgress(createProgressData(attemptCount));
  return app;
}

describe.each([1, 49, 50, 5049])('with %i attempts', (attemptCount) => {
  test('Check writes less than 16 KB', async () => {
    const app = await launchWithHistory(attemptCount);
    const setId = app.practice.startSet([{ questionId: questions[0].id }]);
    await app.flushWrites();
    const setItem = jest.spyOn(app.services.keyValueStorage, 'setItem');
    await app.practice.checkAnswer(setId, questions[0], ['a']);
    expect(setItem.mock.calls.join('').length).toBeLessThan(16_000);
  });

  test('a launch reads one chunk of the log', async () => {
    const app = await launchWithHistory(attemptCount);
    const getItem = jest.spyOn(app.services.keyValueStorage, 'getItem');
    await restartStores(app);
    expect(getItem.mock.calls.filter(([key]) => key.includes(':attempts:'))).toHaveLength(1);
  });
});

test('a launch lists the keys once', async () => {
  const app = await launchWithHistory(100);
  const getAllKeys = jest.spyOn(app.services.keyValueStorage, 'getAllKeys');
  await restartStores(app);
  expect(getAllKeys).toHaveBeenCalledTimes(1);
});

test('unchanged snapshots are not written again', async () => {
  const app = await restartStores(await launchWithHistory(45));
  const setItem = jest.spyOn(app.services.keyValueStorage, 'setItem');
  await app.progress.saveSnapshot();
  expect(setItem).not.toHaveBeenCalled();
});

test('a snapshot whose write has failed is written at the next save', async () => {
  const app = await launchWithHistory(45);
  await practiseQuestions(app, [questions[0]]);
  const setItem = jest.spyOn(app.services.keyValueStorage, 'setItem');
  setItem.mockRejectedValueOnce(new Error('full'));
  await app.progress.saveSnapshot();
  await app.progress.saveSnapshot();
  expect(setItem.mock.calls.filter(([key]) => key.endsWith(':snapshot:attempts'))).toHaveLength(2);
});

test('an answer that is given while a snapshot is being saved counts once', async () => {
  const app = await launchWithHistory(45);
  const { calculateSha256 } = app.services.cryptography;
  jest.spyOn(app.services.cryptography, 'calculateSha256').mockImplementationOnce((bytes) => {
    app.progress.appendEntry('attempts', createTestAttempt());
    return calculateSha256(bytes);
  });
  await app.progress.saveSnapshot();
  expect((await restartStores(app)).progress.getState().summary.attemptCount).toBe(46);
});

test('a launch replays the attempts after the snapshot', async () => {
  const app = await launchWithHistory(45);
  await practiseQuestions(app, questions);
  expect((await restartStores(app)).progress.getState()).toEqual(app.progress.getState());
});

describe('a failed write', () => {
  let app;
  beforeEach(async () => {
    app = await launchStores();
    app.services.keyValueStorage.isFull = true;
    await practiseQuestions(app, questions.slice(0, 3));
  });

  test('is reported with its cause', () => {
    expect(app.storageStatus.getState().writeError.cause.message).toBe('database or disk is full');
  });

  test('keeps a snapshot from being stored', async () => {
    const { keyValueStorage } = app.services;
    const setItem = jest.spyOn(keyValueStorage, 'setItem');
    await app.progress.saveSnapshot();
    expect(setItem).not.toHaveBeenCalledWith(
      expect.stringContaining('snapshot'),
      expect.anything(),
    );
  });

  test('loses nothing once a retry succeeds', async () => {
    app.services.keyValueStorage.isFull = false;
    expect((await restartStores(app)).progress.getState().summary.attemptCount).toBe(3);
  });
});

test('a newer storage version is refused without a write', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set(VERSION_KEY, '3');
  await expect(launchStores(services)).rejects.toThrow(NewerStorageVersionError);
  expect([...services.keyValueStorage.values]).toEqual([[VERSION_KEY, '3']]);
});

describe('a reset', () => {
  let app;
  beforeEach(async () => {
    app = await launchStores(await createUnlockedServices());
    await practiseQuestions(app, questions);
    app.progress.addBookmark(questions[0].id);
    startAnsweredSimulation(app, 3);
    await app.progress.resetProgress();
    app = await restartStores(app);
  });

  test('gives the progress of a new installation', async () => {
    expect(app.progress.getState()).toEqual((await launchStores()).progress.getState());
  });

  test('leaves no answer in storage', () => {
    expect([...app.services.keyValueStorage.values.values()].join()).not.toContain(questions[0].id);
  });

  test('keeps the entitlement', () => {
    expect(app.entitlements.getState().entitlement.fullUnlocked).toBe(true);
  });

  test('keeps the pack', () => {
    expect(app.content.getState().catalog.tier).toBe('FULL');
  });

  test('keeps the study goal', async () => {
    const studyGoal = { ...EMPTY_PROGRESS_DATA.studyGoal, examDate: '2027-03-02' };
    app.progress.saveValue('studyGoal', studyGoal);
    await app.progress.resetProgress();
    expect((await restartStores(app)).progress.getState().studyGoal).toEqual(studyGoal);
  });
});

test('a failed import changes nothing', async () => {
  const app = await launchWithHistory(10);
  const { keyValueStorage } = app.services;
  const storedValues = new Map(keyValueStorage.values);
  const { setItem } = keyValueStorage;
  keyValueStorage.setItem = (key, value) =>
    key.endsWith(':attempts:2') ? Promise.reject(new Error('full')) : setItem(key, value);
  await expect(app.progress.importProgress(createProgressData(200))).rejects.toThrow('full');
  expect(keyValueStorage.values).toEqual(storedValues);
});

test('an import whose data is stored altered changes nothing', async () => {
  const app = await launchWithHistory(10);
  const { keyValueStorage } = app.services;
  const storedValues = new Map(keyValueStorage.values);
  const { setItem } = keyValueStorage;
  keyValueStorage.setItem = (key, value) =>
    setItem(key, key.endsWith(':attempts:2') ? value.slice(0, -1) : value);
  await expect(app.progress.importProgress(createProgressData(200))).rejects.toThrow('attempts:2');
  expect(keyValueStorage.values).toEqual(storedValues);
});

test('the previous progress outlasts an import whose commit cannot be stored', async () => {
  const app = await launchWithHistory(10);
  const { keyValueStorage } = app.services;
  const { setItem } = keyValueStorage;
  keyValueStorage.setItem = (key, value) =>
    key.endsWith(':committed') ? Promise.reject(new Error('full')) : setItem(key, value);
  await app.progress.importProgress(createProgressData(200));
  expect((await restartStores(app)).progress.getState().summary.attemptCount).toBe(10);
});

test('progress on locked questions survives an import and an export on the free tier', async () => {
  const app = await launchStores();
  const data = {
    ...createProgressData(0),
    bookmarks: ['HF3-300'],
    attempts: [createTestAttempt({ questionId: 'HF3-300' })],
  };
  await app.progress.importProgress(data);
  expect(await app.progress.exportProgress()).toEqual(data);
});

test('a backup holds neither the entitlement nor question text', async () => {
  const app = await launchStores(await createUnlockedServices());
  await practiseQuestions(app, questions);
  expect(serializeBackup(await app.progress.exportProgress(), new Date())).not.toMatch(
    /ORDER-1|ABCD-EFGH|Fragetext|Erklärung/,
  );
});

test('export, reset and import give identical statistics, bookmarks, history and due dates', async () => {
  const studyDays = fc.array(
    fc.record({
      practised: fc.shuffledSubarray(questions),
      isCorrect: fc.boolean(),
      bookmarked: fc.constantFrom(...questions),
      correctTaskCount: fc.nat(10),
      isSubmitted: fc.boolean(),
      dayOffset: fc.integer({ min: -2, max: 20 }),
    }),
  );
  await fc.assert(
    fc.asyncProperty(studyDays, async (days) => {
      const app = await launchStores();
      for (const day of days) {
        app.services.clock.advanceDays(day.dayOffset);
        await practiseQuestions(app, day.practised, day.isCorrect);
        app.progress.addBookmark(day.bookmarked.id);
        startAnsweredSimulation(app, day.correctTaskCount);
        if (day.isSubmitted) app.simulation.submitSimulation();
        else app.simulation.pauseSimulation();
      }
      const expectedProgress = app.progress.getState();
      const fileText = serializeBackup(await app.progress.exportProgress(), new Date());
      await app.progress.resetProgress();
      await app.progress.importProgress(parseBackup(fileText).backup);
      expect(app.progress.getState()).toEqual(expectedProgress);
    }),
    { numRuns: 30 },
  );
});

test.each([1, 2, 3])(
  'an import whose key listing %i fails reports what is stored',
  async (failingCall) => {
    const app = await launchWithHistory(10);
    const { getAllKeys } = app.services.keyValueStorage;
    let callCount = 0;
    app.services.keyValueStorage.getAllKeys = () =>
      ++callCount === failingCall ? Promise.reject(new Error('I/O error')) : getAllKeys();
    const expectedCount = await app.progress.importProgress(createProgressData(200)).then(
      () => 210,
      () => 10,
    );
    expect((await restartStores(app)).progress.getState().summary.attemptCount).toBe(expectedCount);
  },
);
