import { createBackendClient } from '../src/services/backendClient';
import { startBackendStub, STUB_PURCHASE_TOKEN, type BackendStub } from './backendStub';
import { createFakeServices } from './fakeServices';
import { restartStores } from './storeActions';

/** Runs a backend stub for each test of the calling file. */
export function setUpBackend() {
  const backend = {
    stub: undefined as BackendStub | undefined,
    createOnlineServices: () =>
      createFakeServices({
        backendClient: createBackendClient(backend.stub!.url),
        purchaseToken: STUB_PURCHASE_TOKEN,
      }),
  };
  beforeEach(async () => {
    backend.stub = await startBackendStub();
  });
  afterEach(() => backend.stub!.close());
  return backend;
}

/** Restarts, and runs the purchase synchronisation that follows each launch. */
export async function relaunchAndSynchronize(app: Parameters<typeof restartStores>[0]) {
  const restarted = await restartStores(app);
  await restarted.purchase.synchronizePurchase();
  return restarted;
}
