import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../../test/fakeServices';
import { createMemoryBackendClient } from '../../test/memoryBackendClient';
import { createStoreBillingDouble } from '../../test/native/storeBillingModule';
import { advanceTimers, changeAppState, pressControl, renderApp } from '../../test/renderApp';
import { BackendError } from './backendClient';
import { createMarketplaceBilling } from './marketplaceBilling';

const INSTALLED_TEXT = '1,000 questions are ready';

let services;
let marketplace;

beforeEach(async () => {
  services = createFakeServices({ backendClient: createMemoryBackendClient() });
  const { productId } = services.configuration;
  const double = createStoreBillingDouble(Platform.OS, productId);
  marketplace = double.marketplace;
  services.billing = createMarketplaceBilling(
    double.nativeModule,
    productId,
    services.backendClient,
  );
  await renderApp(services);
  await pressControl(/^Free version/);
});

test('a payment installs the full pack', async () => {
  await pressControl('Buy');
  expect(screen.getByText(INSTALLED_TEXT)).toBeOnTheScreen();
});

test('a verified payment leaves no unfinished transaction', async () => {
  await pressControl('Buy');
  expect(marketplace.hasUnfinishedTransaction).toBe(false);
});

test("a failed verification leaves StoreKit's transaction unfinished", async () => {
  services.backendClient.verifyPurchase = () => Promise.reject(new BackendError('server', '503'));
  await pressControl('Buy');
  expect(marketplace.hasUnfinishedTransaction).toBe(Platform.OS === 'ios');
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['offline', 'The store did not complete the request'],
  ['restricted', 'In-app purchases are unavailable'],
])('a purchase sheet that ends as %s shows "%s"', async (sheetOutcome, expectedText) => {
  marketplace.sheetOutcome = sheetOutcome;
  await pressControl('Buy');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a product that the account already owns', () => {
  beforeEach(() => services.billing.buy());

  test('is restored by Buy', async () => {
    await pressControl('Buy');
    expect(screen.getByText(INSTALLED_TEXT)).toBeOnTheScreen();
  });

  test('is restored from the account', async () => {
    await pressControl('Restore purchase');
    await pressControl('Restore with store account');
    expect(screen.getByText(INSTALLED_TEXT)).toBeOnTheScreen();
  });
});

describe('a deferred payment', () => {
  beforeEach(async () => {
    marketplace.sheetOutcome = 'deferred';
    await pressControl('Buy');
  });

  test('stays pending after a return to the app', async () => {
    await changeAppState('active');
    const expectedText = Platform.select({ ios: /Approval pending/, android: /within three days/ });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("unlocks on the marketplace's event", async () => {
    act(marketplace.capturePayment);
    await advanceTimers();
    expect(screen.getByText(INSTALLED_TEXT)).toBeOnTheScreen();
  });
});
