import { createFakeServices } from '../../test/fakeServices';
import { createFreePack, createFullPack } from '../../test/packFixture';
import { createUnlockedServices, launchStores, restartStores } from '../../test/storeActions';

const freePack = createFreePack();
const fullPack = createFullPack();
const formerlyFreeId = fullPack.questions.find(({ id }) =>
  freePack.questions.every((question) => question.id !== id),
).id;

let app;
let readText;

// An offline device with the full version launches while its pack file cannot be read.
beforeEach(async () => {
  const services = createFakeServices({
    freePack: { ...freePack, withdrawnQuestionIds: [formerlyFreeId] },
  });
  const healthyApp = await launchStores(await createUnlockedServices(fullPack, services));
  healthyApp.practice.startSet([{ questionId: formerlyFreeId }]);
  readText = jest
    .spyOn(services.packFileStorage, 'readText')
    .mockRejectedValue(new Error('I/O error'));
  app = await restartStores(healthyApp);
});

test('the app opens with the free pack', () => {
  expect(app.content.getState().catalog.tier).toBe('FREE');
});

test('the failure keeps its cause', () => {
  expect(app.content.getState().readFailure).toHaveProperty('cause.cause.message', 'I/O error');
});

test('the open set keeps a question that only the full pack has', () => {
  expect(app.progress.getState().practiceSet.items).toEqual([{ questionId: formerlyFreeId }]);
});

test('a return to the app loads the pack once it is readable', async () => {
  readText.mockRestore();
  await app.purchase.synchronizePurchase();
  expect(app.content.getState().catalog.tier).toBe('FULL');
});

test('the download button loads the pack once it is readable', async () => {
  readText.mockRestore();
  await app.packUpdates.downloadFullPack();
  expect(app.content.getState().catalog.tier).toBe('FULL');
});

test('a download that fails keeps the file', async () => {
  await app.packUpdates.downloadFullPack();
  expect(app.services.packFileStorage.files.size).toBe(1);
});

test('a retry that fails keeps the catalog, so that no screen re-renders', async () => {
  const { catalog } = app.content.getState();
  await app.content.retryFailedRead();
  expect(app.content.getState().catalog === catalog).toBe(true);
});

test('a retry that fails after another one has succeeded keeps the full pack', async () => {
  let rejectSlowRead;
  const slowRead = new Promise((_, reject) => (rejectSlowRead = reject));
  readText.mockRestore();
  jest.spyOn(app.services.packFileStorage, 'readText').mockReturnValueOnce(slowRead);
  const slowRetry = app.content.retryFailedRead();
  await app.content.retryFailedRead();

  rejectSlowRead(new Error('I/O error'));
  await slowRetry;

  expect(app.content.getState().catalog.tier).toBe('FULL');
});
