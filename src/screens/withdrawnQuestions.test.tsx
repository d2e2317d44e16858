// Release 1 stored these devices with its real packs. In each, the result, the bookmarks, the open
// set and the paused simulation hold questions that the tier's pack 2 lacks.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakeServices';
import { freePack, fullPack } from '../../test/realPacks';
import {
  openFromMore,
  openTab,
  pressControl,
  readStoredProgress,
  renderApp,
} from '../../test/renderApp';
import { createUnlockedServices } from '../../test/storeActions';

async function openLastTask() {
  await pressControl('Overview');
  await pressControl(/^Task \d+, /);
}

describe.each([
  { tier: 'free', attemptCount: 11, kind: 'Short', score: 70.8 },
  { tier: 'full', attemptCount: 16, kind: 'Standard', score: 14.5 },
])('a $tier device of release 1 with the current pack', ({ tier, attemptCount, kind, score }) => {
  let services;

  async function openResult() {
    await openTab('Simulation');
    await pressControl(new RegExp(`^${kind} · `));
  }

  beforeEach(async () => {
    services = createFakeServices({ freePack });
    const fixture = readFileSync(
      path.join(__dirname, `../../test/formats/storage-1-${tier}-questions.json`),
    );
    for (const [key, value] of Object.entries(JSON.parse(fixture))) {
      services.keyValueStorage.values.set(key, value);
    }
    if (tier === 'full') await createUnlockedServices(fullPack, services);
    await renderApp(services);
  });

  test('keeps its attempts and its score', async () => {
    expect(await readStoredProgress(services)).toMatchObject({
      summary: { attemptCount },
      history: [{ score }],
    });
  });

  test('is not told that its progress needs the full version', () => {
    expect(screen.queryByText('Your progress is from the full version')).toBeNull();
  });

  test('says that tasks of its result were withdrawn', async () => {
    await openResult();
    expect(screen.getByText(/^\d+ tasks were withdrawn$/)).toBeOnTheScreen();
  });

  test('reviews a remaining task of its result', async () => {
    await openResult();
    await pressControl(/^Review tasks/);
    await pressControl(/^Task \d+ · /);
    expect(screen.getByText(/^Task \d+ of [18]0$/)).toBeOnTheScreen();
  });

  test('says how many bookmarks are gone', async () => {
    await openFromMore(/^Bookmarks/);
    expect(screen.getByText(/^2 bookmarked questions/)).toBeOnTheScreen();
  });

  test('continues its set at a remaining question', async () => {
    await pressControl(/^Resume practice/);
    expect(screen.getByRole('button', { name: 'Check' })).toBeOnTheScreen();
  });

  test('submits its paused simulation with the two answers to remaining tasks', async () => {
    await pressControl(/^Continue, 2 of \d+ tasks answered, .* withdrawn tasks are left out$/);
    await openLastTask();
    await pressControl('Submit');
    await pressControl('Submit now');
    expect((await readStoredProgress(services)).summary.attemptCount).toBe(attemptCount + 2);
  });
});
