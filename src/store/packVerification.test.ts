import { createUnlockedServices } from '../../test/storeActions';
import { openAppStores } from './appStores';

let stores;
let packBytes;
let checksumRead;
let verification;

// A device with the full version has rendered its first screen, and the checksum's read is pending.
beforeEach(async () => {
  const services = await createUnlockedServices();
  [packBytes] = services.packFileStorage.files.values();
  const pendingRead = new Promise((resolve, reject) => (checksumRead = { resolve, reject }));
  jest.spyOn(services.packFileStorage, 'readBytes').mockReturnValueOnce(pendingRead);
  stores = await openAppStores(services);
  verification = stores.content.verifyInstalledPack();
});

test('a read that fails after the launch has synchronised the purchase is retried', async () => {
  await stores.purchase.synchronizePurchase();
  checksumRead.reject(new Error('I/O error'));
  await verification;
  expect(stores.content.getState().catalog.tier).toBe('FULL');
});

test('a matching checksum does not undo a refund', async () => {
  await stores.content.uninstallFullPack();
  checksumRead.resolve(packBytes);
  await verification;
  expect(stores.content.getState().catalog.tier).toBe('FREE');
});
