import { createTestRehearsal, createUserConcept } from '../../test/practicalExamFixture';
import { launchStores, restartStores } from '../../test/storeActions';
import { parseBackup, serializeBackup } from '../storage/backupFile';

const concepts = [createUserConcept()];
const rehearsals = [createTestRehearsal()];

async function launchWithConcept() {
  const stores = await launchStores();
  stores.progress.saveValue('concepts', concepts);
  stores.progress.saveValue('rehearsals', rehearsals);
  return stores;
}

test('a reset keeps the Konzepte and clears the rehearsals', async () => {
  const stores = await launchWithConcept();

  await stores.progress.resetProgress();

  expect((await restartStores(stores)).progress.getState()).toMatchObject({
    concepts,
    rehearsals: [],
  });
});

test('a backup holds the Konzepte and the rehearsals', async () => {
  const { progress } = await launchWithConcept();

  const backupText = serializeBackup(await progress.exportProgress(), new Date());

  expect(parseBackup(backupText)).toMatchObject({ backup: { concepts, rehearsals } });
});

test('an import adds its version of an edited Konzept', async () => {
  const { progress } = await launchWithConcept();

  await progress.importProgress({ concepts: [createUserConcept({ title: 'Andere Fassung' })] });

  expect(progress.getState().concepts).toMatchObject([...concepts, { title: 'Andere Fassung' }]);
});
