import { setUpBackend } from '../../test/onlineServices';
import { launchStores } from '../../test/storeActions';

const backend = setUpBackend();

test('the old pack outlasts an update whose pointer cannot be stored', async () => {
  const services = backend.createOnlineServices();
  const app = await launchStores(services);
  await app.purchase.buyFullVersion();
  const { version } = app.content.getState().catalog;
  await backend.stub.publishPackVersion(version + 1);
  services.clock.advanceDays(7);
  services.keyValueStorage.isFull = true;
  await app.purchase.synchronizePurchase();
  const { content } = await launchStores(services);
  expect(content.getState().catalog).toMatchObject({ tier: 'FULL', version });
});
