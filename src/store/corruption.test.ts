import { createFreePack } from '../../test/packFixture';
import {
  createUnlockedServices,
  launchStores,
  practiseQuestions,
  startAnsweredSimulation,
} from '../../test/storeActions';
import { UNREADABLE_KEY_PREFIX } from '../storage/keys';

const { questions } = createFreePack();
let services;
let intactValues;

beforeAll(async () => {
  const app = await launchStores(await createUnlockedServices());
  await app.progress.resetProgress();
  app.settings.updateSettings({ theme: 'light' });
  app.progress.addBookmark(questions[0].id);
  for (let round = 0; round < 4; round += 1) await practiseQuestions(app, questions);
  startAnsweredSimulation(app, 5);
  app.simulation.submitSimulation();
  await app.progress.saveSnapshot();
  startAnsweredSimulation(app, 2);
  app.practice.startSet([{ questionId: questions[0].id }]);
  await app.flushWrites();
  services = app.services;
  intactValues = new Map(services.keyValueStorage.values);
});

/** Launches with `corruptedValue` under `key`, and then reads everything through an export. */
async function launchCorrupted(key, corruptedValue) {
  const { values } = services.keyValueStorage;
  values.clear();
  intactValues.forEach((value, otherKey) => values.set(otherKey, value));
  values.set(key, corruptedValue);
  const app = await launchStores(services);
  const exported = await app.progress.exportProgress();
  await app.flushWrites();
  return { app, exported, values };
}

test('one invalid attempt does not cost the others in its chunk', async () => {
  const key = 'vierfeld:progress:1:attempts:0';
  const [attempt, ...otherAttempts] = JSON.parse(intactValues.get(key));
  const damagedChunk = JSON.stringify([{ ...attempt, localDate: null }, ...otherAttempts]);
  const { values } = await launchCorrupted(key, damagedChunk);
  expect(JSON.parse(values.get(key))).toEqual(otherAttempts);
});

test('a launch validates a last chunk that has changed since its snapshot', async () => {
  const key = 'vierfeld:progress:1:attempts:2';
  const damagedChunk = intactValues.get(key).replace('"correct":true', '"correct":null');
  const { exported } = await launchCorrupted(key, damagedChunk);
  expect(exported.attempts).toHaveLength(124);
});

function countOtherAttempts(key) {
  return 125 - (key.includes(':attempts:') ? JSON.parse(intactValues.get(key)).length : 0);
}

describe.each([
  ['truncated', (value) => `${value.slice(0, value.length / 2)}\u0000`],
  ['of another shape', () => '[{"unexpected":null}]'],
  ['empty', () => ''],
])('with any one stored value %s', (_description, corruptValue) => {
  test('the app starts, and every other value is untouched', async () => {
    for (const [key, value] of intactValues) {
      const { values } = await launchCorrupted(key, corruptValue(value));
      const otherEntries = [...intactValues].filter(([otherKey]) => otherKey !== key);
      expect([...values]).toEqual(expect.arrayContaining(otherEntries));
    }
  });

  test('only the attempts in that value are missing', async () => {
    for (const [key, value] of intactValues) {
      const { exported } = await launchCorrupted(key, corruptValue(value));
      expect(exported.attempts).toHaveLength(countOtherAttempts(key));
    }
  });

  test('it is reported and preserved, if it holds user data', async () => {
    for (const [key, value] of intactValues) {
      const { app, values } = await launchCorrupted(key, corruptValue(value));
      const preservedValues = [...values]
        .filter(([name]) => name.startsWith(UNREADABLE_KEY_PREFIX))
        .map(([, text]) => text);
      const isUserData = !/:(snapshot|committed)/.test(key);
      expect(app.storageStatus.getState().hasInvalidValue).toBe(isUserData);
      expect(preservedValues).toEqual(isUserData ? [corruptValue(value)] : []);
    }
  });
});
