import { screen } from '@testing-library/react-native';

import { failReads } from '../../../test/failingReads';
import { createFreePack, createFullPack } from '../../../test/packFixture';
import { openFromMore, pressControl, renderApp } from '../../../test/renderApp';
import { createSampleProgress } from '../../../test/sampleProgress';
import { practiseQuestions } from '../../../test/storeActions';
import { serializeBackup } from '../../storage/backupFile';

let services;
let storedValues;

beforeEach(async () => {
  services = await renderApp(undefined, async (stores) => {
    await practiseQuestions(stores, createFreePack().questions);
    await practiseQuestions(stores, createFreePack().questions);
  });
  storedValues = new Map(services.keyValueStorage.values);
  await openFromMore(/^Backup/);
});

test.each([
  ['{"format":"vierfeld-backup","vers', 100, /is incomplete/],
  ['{"name":"other"}', 100, /not a Vierfeld backup/],
  ['{"format":"vierfeld-backup","version":3}', 100, /newer version/],
  ['', 50_000_001, /larger than 50 MB/],
])('the file %j of %i bytes is refused with its cause', async (text, byteSize, message) => {
  services.backupFileStorage.pickFile = async () => ({ byteSize, readText: async () => text });
  await pressControl('Choose a file');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(services.keyValueStorage.values).toEqual(storedValues);
});

test('a cancelled preview changes nothing', async () => {
  await pressControl('Export backup');
  await pressControl('Choose a file');
  expect(screen.getByText('60 answers')).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(services.keyValueStorage.values).toEqual(storedValues);
});

test('the preview says that deleted items come back', async () => {
  await pressControl('Export backup');
  await pressControl('Choose a file');
  expect(screen.getByText(/deleted here comes back/)).toBeOnTheScreen();
});

test('an import of progress from the full version offers the restore', async () => {
  const now = services.clock.getDate();
  const { questions } = createFullPack();
  const sample = createSampleProgress({ questions, attemptCount: 10, simulationCount: 0, now });
  services.backupFileStorage.content = serializeBackup(sample, now);
  await pressControl('Choose a file');
  await pressControl('Merge progress');
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
});

test('an import that cannot be stored is reported', async () => {
  await pressControl('Export backup');
  await pressControl('Choose a file');
  services.keyValueStorage.isFull = true;
  await pressControl('Merge progress');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

describe('an export with a failed read', () => {
  beforeEach(async () => {
    failReads(services, /:attempts:0$/);
    await pressControl('Export backup');
  });

  test('shares no file', () => {
    expect(services.backupFileStorage.content).toBeNull();
  });

  test('shares the readable part on request', async () => {
    await pressControl('Continue without this part');
    expect(JSON.parse(services.backupFileStorage.content).attempts).toHaveLength(10);
  });
});
