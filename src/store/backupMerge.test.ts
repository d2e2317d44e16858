import { createTestAttempt } from '../../test/answers';
import { exportBackup, transferProgress } from '../../test/backups';
import { createFreePack } from '../../test/packFixture';
import {
  launchStores,
  practiseQuestions,
  restartStores,
  startAnsweredSimulation,
} from '../../test/storeActions';
import {
  BackupSizeError,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '../storage/backupFile';

const { questions } = createFreePack();
const [first, second] = questions;
const ITEMS = [{ questionId: first.id }, { questionId: second.id }];

const getProgress = (app) => app.progress.getState();

function submitSimulation(app, correctCount = 3) {
  const { id } = startAnsweredSimulation(app, correctCount);
  app.simulation.submitSimulation();
  return id;
}

function saveExamDate(app, examDate) {
  app.progress.saveValue('studyGoal', { ...getProgress(app).studyGoal, examDate });
}

describe('an import', () => {
  let phone;
  let tablet;

  beforeEach(async () => {
    phone = await launchStores();
    tablet = await launchStores();
  });

  test('of an older wrong answer does not undo a newer correct one', async () => {
    await practiseQuestions(tablet, [first], false);
    phone.services.clock.advanceDays(1);
    await practiseQuestions(phone, [first], true);
    await transferProgress(tablet, phone);
    expect(getProgress(phone).summary.questionStates[first.id].lastCorrect).toBe(true);
  });

  test('orders the results of both devices by time', async () => {
    const olderIds = [submitSimulation(tablet), submitSimulation(tablet)];
    phone.services.clock.advanceDays(1);
    const newestId = submitSimulation(phone);
    await transferProgress(tablet, phone);
    expect(getProgress(phone).history.map(({ id }) => id)).toEqual([
      newestId,
      ...olderIds.reverse(),
    ]);
  });

  test.each([
    ['2027-03-02', '2027-03-02'],
    [null, '2027-06-01'],
  ])('on a device with the exam date %s gives %s', async (examDate, expected) => {
    saveExamDate(phone, examDate);
    saveExamDate(tablet, '2027-06-01');
    await transferProgress(tablet, phone);
    expect(getProgress(phone).studyGoal.examDate).toBe(expected);
  });

  test('brings the open set to a device without one', async () => {
    await tablet.practice.checkAnswer(tablet.practice.startSet(ITEMS), first, ['a']);
    await transferProgress(tablet, phone);
    expect(getProgress(phone).practiceSet).toEqual(getProgress(tablet).practiceSet);
  });

  test("keeps the device's open set", async () => {
    const setId = phone.practice.startSet(ITEMS);
    tablet.practice.startSet(ITEMS);
    await transferProgress(tablet, phone);
    expect(getProgress(phone).practiceSet.id).toBe(setId);
  });

  test('adds the answers that the other device gave in the same set', async () => {
    const setId = phone.practice.startSet(ITEMS);
    await transferProgress(phone, tablet);
    await tablet.practice.checkAnswer(setId, first, ['b']);
    await transferProgress(tablet, phone);
    expect(getProgress(phone).practiceSet.items[0].answer).toEqual(['b']);
  });

  test('does not reopen a set that the device has finished', async () => {
    const setId = phone.practice.startSet([{ questionId: first.id }]);
    const backup = await exportBackup(phone);
    await phone.practice.checkAnswer(setId, first, ['a']);
    phone.practice.advanceSet(setId);
    await phone.progress.importProgress(backup);
    expect(getProgress(phone).practiceSet).toBeNull();
  });

  test("keeps the device's open simulation", async () => {
    const { id } = startAnsweredSimulation(phone, 1);
    tablet.services.clock.advanceDays(1);
    startAnsweredSimulation(tablet, 1);
    await transferProgress(tablet, phone);
    expect(getProgress(phone).openSimulation.id).toBe(id);
  });

  test('yields to a simulation that is started while it runs', async () => {
    tablet.services.clock.advanceDays(1);
    startAnsweredSimulation(tablet, 1);
    const backup = await exportBackup(tablet);
    let startedId;
    const { getAllKeys } = phone.services.keyValueStorage;
    jest.spyOn(phone.services.keyValueStorage, 'getAllKeys').mockImplementationOnce(() => {
      startedId = startAnsweredSimulation(phone, 1).id;
      return getAllKeys();
    });
    await phone.progress.importProgress(backup);
    expect(getProgress(await restartStores(phone)).openSimulation.id).toBe(startedId);
  });

  test('does not reopen a simulation that the device has submitted', async () => {
    startAnsweredSimulation(phone, 1);
    const backup = await exportBackup(phone);
    phone.simulation.submitSimulation();
    await phone.progress.importProgress(backup);
    expect(getProgress(phone).openSimulation).toBeNull();
  });

  test('with a repeated pending attempt exports it once', async () => {
    submitSimulation(tablet, 0);
    const [result] = (await exportBackup(tablet)).simulations;
    const attempt = createTestAttempt();
    await phone.progress.importProgress({
      simulations: [{ ...result, pendingAttempts: [attempt, attempt] }],
    });
    expect((await exportBackup(phone)).attempts).toEqual([attempt]);
  });

  test('with the maximal sequence number allows further results', async () => {
    submitSimulation(tablet);
    const [result] = (await exportBackup(tablet)).simulations;
    await phone.progress.importProgress({
      simulations: [{ ...result, sequenceNumber: Number.MAX_SAFE_INTEGER }],
    });
    submitSimulation(phone);
    expect((await exportBackup(phone)).simulations).toHaveLength(2);
  });

  test('is refused if the merged progress would not fit in a backup', async () => {
    const attempts = [createTestAttempt({ answer: ['x'.repeat(MAX_BACKUP_BYTES)] })];
    await expect(phone.progress.importProgress({ attempts })).rejects.toThrow(BackupSizeError);
  });

  test('and a reset that start together run in their order', async () => {
    await Promise.all([
      phone.progress.importProgress({ bookmarks: [first.id] }),
      phone.progress.resetProgress(),
      phone.progress.importProgress({ bookmarks: [second.id] }),
    ]);
    expect(getProgress(await restartStores(phone)).bookmarks).toEqual([second.id]);
  });

  test('is complete in an export that starts while it runs', async () => {
    const [, backup] = await Promise.all([
      phone.progress.importProgress({ bookmarks: [first.id] }),
      exportBackup(phone),
    ]);
    expect(backup.bookmarks).toEqual([first.id]);
  });
});

describe.each([':1:bookmarks', ':1:attempts:1', ':1:committed', ':1:snapshot'])(
  'while an import writes %s',
  (keySuffix) => {
    /** Imports 60 attempts and a bookmark, and returns the progress of the next launch. */
    async function importDuring(runAction) {
      const app = await launchStores();
      const { keyValueStorage } = app.services;
      const { setItem } = keyValueStorage;
      keyValueStorage.setItem = (key, value) => {
        if (key.endsWith(keySuffix)) {
          keyValueStorage.setItem = setItem;
          runAction(app);
        }
        return setItem(key, value);
      };
      const attempts = Array.from({ length: 60 }, () => createTestAttempt());
      await app.progress.importProgress({ attempts, bookmarks: [second.id] });
      return getProgress(await restartStores(app));
    }

    test('an answer is kept', async () => {
      const { summary } = await importDuring(({ practice }) =>
        practice.checkAnswer(practice.startSet(ITEMS), first, ['a']),
      );
      expect(summary.attemptCount).toBe(61);
    });

    test('a new bookmark joins the imported ones', async () => {
      const { bookmarks } = await importDuring(({ progress }) => progress.addBookmark(first.id));
      expect(bookmarks).toEqual([first.id, second.id]);
    });

    test('a submitted simulation is kept', async () => {
      expect((await importDuring(submitSimulation)).history).toHaveLength(1);
    });
  },
);

test("an imported attempt's unknown field does not reach the next backup", async () => {
  const app = await launchStores();
  const attempt = createTestAttempt();
  const data = { ...(await exportBackup(app)), attempts: [{ ...attempt, note: 'unknown' }] };

  await app.progress.importProgress(parseBackup(serializeBackup(data, new Date(0))).backup);

  expect((await exportBackup(app)).attempts).toEqual([attempt]);
});
