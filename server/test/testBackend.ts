import { createMemoryOrderRepository } from '../../dev/server/memoryOrderRepository';
import { createApp, type AppOptions } from '../src/app';
import { createOrderService } from '../src/orders/orderService';
import { createAppleVerifier } from '../src/marketplaces/appleVerifier';
import { createGoogleVerifier } from '../src/marketplaces/googleVerifier';
import { importVoidedPurchases } from '../src/marketplaces/googleVoidedPurchases';
import { startGooglePlayFake } from './googlePlayFake';
import { createPackDirectory } from './packDirectory';
import {
  APPLE_APP_ID,
  appleSigner,
  APPLICATION_ID,
  PRODUCT_ID,
  PURCHASE_TIME,
} from './marketplaceFixtures';

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;

/** Creates the app with the real verifiers, on the test certificate chain and the Google fake. */
export async function createTestBackend(overrides: Partial<AppOptions> = {}) {
  const googlePlay = await startGooglePlayFake();
  const { purchasesApi } = googlePlay;
  const packDirectory = createPackDirectory();
  const clock = { time: PURCHASE_TIME };
  const logLines: string[] = [];
  const appleVerifier = createAppleVerifier({
    rootCertificates: [appleSigner.rootCertificate],
    bundleId: APPLICATION_ID,
    appAppleId: APPLE_APP_ID,
    productId: PRODUCT_ID,
  });
  const googleVerifier = createGoogleVerifier({
    purchasesApi,
    packageName: APPLICATION_ID,
    productId: PRODUCT_ID,
  });
  const options: AppOptions = {
    repository: createMemoryOrderRepository(),
    verifiers: [appleVerifier, googleVerifier],
    appleNotificationVerifier: appleVerifier,
    restoreCodeSecret: 'test-restore-code-secret',
    packDirectory: packDirectory.path,
    getCurrentTime: () => new Date(clock.time),
    log: { level: 'debug', stream: { write: (line) => logLines.push(line) } },
    ...overrides,
  };
  const app = await createApp(options);

  function postJson(url: string, payload: object) {
    return app.inject({ method: 'POST', url, payload });
  }

  function verifyPurchase(token: string) {
    return postJson('/purchase/verify', { orderId: null, token });
  }

  return {
    app,
    clock,
    logLines,
    packDirectory,
    repository: options.repository,
    googlePlay: googlePlay.state,
    googleVerifier,
    postJson,
    verifyPurchase,
    async getRestoreCode(token: string) {
      return (await verifyPurchase(token)).json<{ restoreCode: string }>().restoreCode;
    },
    restorePurchase(orderId: string, restoreCode: string) {
      return postJson('/purchase/restore', { orderId, restoreCode });
    },
    downloadPack(credential: string, headers: Record<string, string> = {}, version = '1') {
      return app.inject({
        url: '/pack/full',
        query: { version },
        headers: { authorization: `Bearer ${credential}`, ...headers },
      });
    },
    importPlayRefunds() {
      const { recordPurchase } = createOrderService(options);
      return importVoidedPurchases(purchasesApi, APPLICATION_ID, recordPurchase);
    },
    async close() {
      await Promise.all([app.close(), googlePlay.close()]);
      packDirectory.removeDirectory();
    },
  };
}
