import { failReads } from '../../../test/failingReads';
import { createFakeServices } from '../../../test/fakeServices';
import { createFaultyKeyValueStorage } from '../../../test/faultyKeyValueStorage';
import version1Storage from '../../../test/formats/storage-1.json';
import { launchStores } from '../../../test/storeActions';
import { StorageReadError } from '../deviceStorage';
import { DEVICE_VALUES } from '../deviceValues';
import { MIGRATION_JOURNAL_KEY, VERSION_KEY } from '../keys';

const PREFIX = 'vierfeld:progress:1:';

function createVersion1Services(changes = {}) {
  const services = createFakeServices();
  for (const [key, text] of Object.entries({ ...version1Storage, ...changes })) {
    services.keyValueStorage.values.set(key, text);
  }
  return services;
}

async function migrateValues(services) {
  await (await launchStores(services)).flushWrites();
  return services.keyValueStorage.values;
}

test('the skipped marks and the sequential position of version 1 are kept', async () => {
  const { progress } = await launchStores(createVersion1Services());
  expect(progress.getState()).toMatchObject({
    skippedIds: ['HF1-0'],
    sequentialCursorIds: ['HF1-0'],
  });
});

test('the open set of version 1 gets its answers from the log', async () => {
  const [attempt] = JSON.parse(version1Storage[`${PREFIX}attempts:0`]);
  const { sessionId: id, questionId, answer, correct } = attempt;
  const set = { id, kind: 'standard', items: [{ questionId, reason: 'new' }], outcomes: [] };
  const { progress } = await launchStores(
    createVersion1Services({ [`${PREFIX}practiceSet`]: JSON.stringify(set) }),
  );
  expect(progress.getState().practiceSet.items).toEqual([
    { questionId, reason: 'new', answer, correct },
  ]);
});

test('a migration stores the new version', async () => {
  expect((await migrateValues(createVersion1Services())).get(VERSION_KEY)).toBe('2');
});

test.each([`${PREFIX}practiceMarks`, MIGRATION_JOURNAL_KEY])(
  'a migration leaves no %s',
  async (key) => {
    expect((await migrateValues(createVersion1Services())).has(key)).toBe(false);
  },
);

test('a kill at any write of a migration leads to the same data', async () => {
  const uninterrupted = createVersion1Services();
  const setItem = jest.spyOn(uninterrupted.keyValueStorage, 'setItem');
  const multiRemove = jest.spyOn(uninterrupted.keyValueStorage, 'multiRemove');
  const expectedValues = await migrateValues(uninterrupted);
  const writeCount = setItem.mock.calls.length + multiRemove.mock.calls.length;
  const faultCounts = { kill: 0 };

  for (let operationIndex = 0; operationIndex < writeCount; operationIndex += 1) {
    const services = createVersion1Services();
    const keyValueStorage = createFaultyKeyValueStorage(
      services.keyValueStorage.values,
      faultCounts,
    );
    keyValueStorage.scheduleFault({ kind: 'kill', operationIndex });
    await migrateValues({ ...services, keyValueStorage });
    expect(await migrateValues(services)).toEqual(expectedValues);
  }
  expect(faultCounts.kill).toBeGreaterThanOrEqual(6);
});

test('a failed read postpones the migration', async () => {
  const services = createVersion1Services();
  failReads(services, /:practiceMarks$/);
  await expect(launchStores(services)).rejects.toThrow(StorageReadError);
  expect(Object.fromEntries(services.keyValueStorage.values)).toEqual(version1Storage);
});

describe('after the user continues without an unreadable value of version 1', () => {
  /** Calls `runSession` in a launch that skips the keys of `keyPattern`, then launches again. */
  async function launchAfterFailure(services, keyPattern, runSession = () => undefined) {
    const restoreReads = failReads(services, keyPattern);
    const degradedApp = await launchStores(services, { skipsFailedReads: true });
    runSession(degradedApp.progress);
    await degradedApp.flushWrites();
    restoreReads();
    const healthyApp = await launchStores(services);
    await healthyApp.flushWrites();
    return healthyApp.progress.getState();
  }

  test.each([...Object.keys(version1Storage), '.*'])('%s comes back migrated', async (key) => {
    const { progress } = await launchStores(createVersion1Services());
    const state = await launchAfterFailure(createVersion1Services(), new RegExp(`^${key}$`));
    expect(state).toEqual(progress.getState());
  });

  test('the readable values are migrated at once', async () => {
    const services = createVersion1Services();
    failReads(services, /:practiceMarks$/);
    const { progress } = await launchStores(services, { skipsFailedReads: true });
    expect(progress.getState().studyGoal.examDate).toBe('2027-03-02');
  });

  test('a question that was skipped meanwhile joins the older marks', async () => {
    const state = await launchAfterFailure(
      createVersion1Services(),
      /:practiceMarks$/,
      (progress) => progress.saveValue('skippedIds', ['HF1-4']),
    );
    expect(state.skippedIds).toEqual(['HF1-4', 'HF1-0']);
  });

  test('daily minutes that were chosen meanwhile join the older exam date', async () => {
    const state = await launchAfterFailure(createVersion1Services(), /:studyGoal$/, (progress) =>
      progress.saveValue('studyGoal', { ...progress.getState().studyGoal, dailyMinutes: 15 }),
    );
    expect(state.studyGoal).toMatchObject({ examDate: '2027-03-02', dailyMinutes: 15 });
  });

  test('the new version is stored once the value is migrated', async () => {
    const services = createVersion1Services();
    await launchAfterFailure(services, /:studyGoal$/);
    expect(services.keyValueStorage.values.get(VERSION_KEY)).toBe('2');
  });
});

test('version 1 opens on a full disk', async () => {
  const services = createVersion1Services();
  services.keyValueStorage.isFull = true;
  expect((await launchStores(services)).progress.getState().skippedIds).toEqual(['HF1-0']);
});

test('settings that lack a field keep the others', async () => {
  const services = createVersion1Services({ [DEVICE_VALUES.settings.key]: '{"theme":"light"}' });
  const { settings } = await launchStores(services);
  expect(settings.getState()).toEqual({ ...DEVICE_VALUES.settings.defaultValue, theme: 'light' });
});
