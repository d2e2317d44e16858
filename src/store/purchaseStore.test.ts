import { STUB_ORDER_ID, STUB_PURCHASE_TOKEN, STUB_RESTORE_CODE } from '../../test/backendStub';
import { relaunchAndSynchronize, setUpBackend } from '../../test/onlineServices';
import { launchStores, startAnsweredSimulation } from '../../test/storeActions';
import { BackendError } from '../services/backendClient';
import { BillingError } from '../services/billing';

const OWNED_PURCHASE = { orderId: null, token: STUB_PURCHASE_TOKEN, state: 'purchased' };
const backend = setUpBackend();
let app;
let services;

const getQuestionCount = (stores) => stores.content.getState().catalog.questions.length;
const getStatus = (stores = app) => stores.purchase.getState().status;

beforeEach(async () => {
  services = backend.createOnlineServices();
  app = await launchStores(services);
  await app.flushWrites();
});

describe('buying', () => {
  test('installs the full pack', async () => {
    await app.purchase.buyFullVersion();
    expect(getQuestionCount(app)).toBe(1000);
  });

  test("stores the backend's order ID when the marketplace gives none", async () => {
    await app.purchase.buyFullVersion();
    expect(app.entitlements.getState().entitlement).toMatchObject({
      orderId: STUB_ORDER_ID,
      restoreCode: STUB_RESTORE_CODE,
    });
  });

  test('installs the first full pack even while a simulation is open', async () => {
    startAnsweredSimulation(app, 1);
    await app.purchase.buyFullVersion();
    expect(getQuestionCount(app)).toBe(1000);
  });

  test('opens the marketplace once for a double tap', async () => {
    const buy = jest.spyOn(services.billing, 'buy');
    await Promise.all([app.purchase.buyFullVersion(), app.purchase.buyFullVersion()]);
    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('does not open the marketplace again once unlocked', async () => {
    const buy = jest.spyOn(services.billing, 'buy');
    await app.purchase.buyFullVersion();
    await app.purchase.buyFullVersion();
    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('changes nothing when cancelled', async () => {
    const storedValues = new Map(services.keyValueStorage.values);
    jest.spyOn(services.billing, 'buy').mockResolvedValue({ status: 'cancelled' });
    await app.purchase.buyFullVersion();
    expect(services.keyValueStorage.values).toEqual(storedValues);
  });

  test('restores a product that is already owned', async () => {
    services.billing.ownedPurchase = OWNED_PURCHASE;
    await app.purchase.buyFullVersion();
    expect(getQuestionCount(app)).toBe(1000);
  });

  test('does not finish the transaction while the entitlement cannot be stored', async () => {
    services.keyValueStorage.isFull = true;
    await app.purchase.buyFullVersion();
    expect(services.billing.isFinished).toBe(false);
  });
});

describe('an app that is killed', () => {
  /** Resolves at call `callIndex` of the method, which then never returns. */
  function blockAtCall(service, methodName, callIndex) {
    const original = service[methodName];
    const spy = jest.spyOn(service, methodName);
    for (let index = 0; index < callIndex; index += 1) spy.mockImplementationOnce(original);
    return new Promise((resolve) => spy.mockImplementationOnce(() => new Promise(resolve)));
  }

  test.each([
    ['after the payment', 'backendClient', 'verifyPurchase', 0],
    ['after the verification', 'keyValueStorage', 'setItem', 0],
    ['after storing the entitlement', 'billing', 'finishPurchase', 0],
    ['after finishing the transaction', 'backendClient', 'getPackCatalog', 0],
    ['after fetching the metadata', 'backendClient', 'getPackRange', 0],
    ['during the download', 'backendClient', 'getPackRange', 3],
    ['after the download', 'packFileStorage', 'readBytes', 0],
    ['after validating the pack', 'keyValueStorage', 'setItem', 1],
    ['after the installation', 'packFileStorage', 'listFiles', 0],
  ])('%s is unlocked at the next launch', async (_step, serviceName, methodName, callIndex) => {
    const blocked = blockAtCall(services[serviceName], methodName, callIndex);
    void app.purchase.buyFullVersion();
    await blocked;

    const relaunched = await launchStores(services);
    await relaunched.purchase.synchronizePurchase();
    expect(getQuestionCount(relaunched)).toBe(1000);
    expect(services.billing.isFinished).toBe(true);
  });
});

describe.each(['network', 'server', 'rateLimited', 'refused'])(
  'after a verification failed as %s',
  (reason) => {
    beforeEach(async () => {
      jest
        .spyOn(services.backendClient, 'verifyPurchase')
        .mockRejectedValueOnce(new BackendError(reason, 'failure'));
      await app.purchase.buyFullVersion();
    });

    test('the purchase is pending with that reason and its cause', () => {
      expect(app.purchase.getState()).toMatchObject({
        status: 'verificationPending',
        reason,
        cause: expect.any(BackendError),
      });
    });

    test('nothing is unlocked', () => {
      expect(app.entitlements.getState().entitlement).toBeNull();
    });

    test('it cannot be dismissed', () => {
      app.purchase.dismissOutcome();
      expect(getStatus()).toBe('verificationPending');
    });

    test('it stays pending while the marketplace does not answer', async () => {
      services.billing.getOwnedPurchase = () =>
        Promise.reject(new BillingError('network', 'timeout'));
      await app.purchase.synchronizePurchase();
      expect(getStatus()).toBe('verificationPending');
    });

    test('the next launch retries it', async () => {
      expect(getQuestionCount(await relaunchAndSynchronize(app))).toBe(1000);
    });

    test('it stops being pending when the marketplace no longer reports it', async () => {
      services.billing.ownedPurchase = null;
      await app.purchase.synchronizePurchase();
      expect(getStatus()).toBe('idle');
    });
  },
);

test('a pending payment is not sent for verification', async () => {
  const verifyPurchase = jest.spyOn(services.backendClient, 'verifyPurchase');
  services.billing.ownedPurchase = { ...OWNED_PURCHASE, state: 'pending' };
  await app.purchase.synchronizePurchase();
  expect(getStatus()).toBe('paymentPending');
  expect(verifyPurchase).not.toHaveBeenCalled();
});

test('a refunded purchase unlocks nothing', async () => {
  await backend.stub.refundOrder();
  await app.purchase.buyFullVersion();
  expect(getStatus()).toBe('refunded');
  expect(getQuestionCount(app)).toBe(30);
});

test('a free-tier launch calls no backend', async () => {
  const spies = Object.keys(services.backendClient).map((name) =>
    jest.spyOn(services.backendClient, name),
  );
  services.clock.advanceDays(30);
  await relaunchAndSynchronize(app);
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

describe('the offer', () => {
  test("has the marketplace's price", async () => {
    await app.offer.loadOffer();
    expect(app.offer.getState()).toEqual({ status: 'ready', price: '9,99 €' });
  });

  test.each([
    ['network', 'backendClient', 'getPackCatalog', new BackendError('network', 'timeout')],
    ['server', 'backendClient', 'getPackCatalog', new BackendError('server', 'status 503')],
    ['marketplace', 'billing', 'getPrice', new BillingError('network', 'timeout')],
    ['billingUnavailable', 'billing', 'getPrice', new BillingError('unavailable', 'restricted')],
  ])('fails as %s when %s.%s fails', async (reason, serviceName, methodName, error) => {
    jest.spyOn(services[serviceName], methodName).mockRejectedValue(error);
    await app.offer.loadOffer();
    expect(app.offer.getState()).toEqual({ status: 'failed', reason, cause: error });
  });
});

describe('restoring', () => {
  test('from the marketplace account installs the full pack', async () => {
    services.billing.ownedPurchase = OWNED_PURCHASE;
    await app.purchase.restoreFromMarketplace();
    expect(getQuestionCount(app)).toBe(1000);
  });

  test('from an account without the product says so', async () => {
    await app.purchase.restoreFromMarketplace();
    expect(getStatus()).toBe('nothingToRestore');
  });

  test('with a code ignores case, surrounding spaces, and spaces or dashes', async () => {
    const installed = new Promise((resolve) =>
      app.content.subscribe(({ download }) => download.status === 'idle' && resolve()),
    );
    await app.purchase.restoreWithCode(
      ` ${STUB_ORDER_ID.toLowerCase().replace(/-/g, ' ')} `,
      ` ${STUB_RESTORE_CODE.toLowerCase().replace(/-/g, ' – ')}\n`,
    );
    await installed;
    expect(getQuestionCount(app)).toBe(1000);
  });

  test.each([
    ['refused', 'refused'],
    ['notFound', 'server'],
    ['network', 'network'],
    ['rateLimited', 'rateLimited'],
  ])('with a backend error %s gives %s', async (reason, expected) => {
    jest
      .spyOn(services.backendClient, 'restorePurchase')
      .mockRejectedValue(new BackendError(reason, 'failure'));
    expect(await app.purchase.restoreWithCode(STUB_ORDER_ID, STUB_RESTORE_CODE)).toMatchObject({
      reason: expected,
    });
  });

  test('a refunded order fails', async () => {
    await backend.stub.refundOrder();
    expect(await app.purchase.restoreWithCode(STUB_ORDER_ID, STUB_RESTORE_CODE)).toEqual({
      status: 'refunded',
    });
  });
});

test('a payment that the marketplace captures despite an error is delivered', async () => {
  services.billing.ownedPurchase = OWNED_PURCHASE;
  jest.spyOn(services.billing, 'buy').mockRejectedValue(new BillingError('network', 'timeout'));
  await app.purchase.buyFullVersion();
  expect(getQuestionCount(app)).toBe(1000);
});

test('a purchase that awaits approval stays pending, although the marketplace lists none', async () => {
  jest.spyOn(services.billing, 'buy').mockResolvedValue({ status: 'approvalPending' });
  await app.purchase.buyFullVersion();
  await app.purchase.synchronizePurchase();
  expect(getStatus()).toBe('approvalPending');
});

test('a refunded purchase is not verified again on a return to the app', async () => {
  await backend.stub.refundOrder();
  await app.purchase.buyFullVersion();
  const verifyPurchase = jest.spyOn(services.backendClient, 'verifyPurchase');
  await app.purchase.synchronizePurchase();
  expect(verifyPurchase).not.toHaveBeenCalled();
});
