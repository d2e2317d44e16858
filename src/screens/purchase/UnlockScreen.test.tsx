import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { createMemoryBackendClient } from '../../../test/memoryBackendClient';
import { createFreePack, createFullPack } from '../../../test/packFixture';
import { advanceTimers, openTab, pressControl, renderApp } from '../../../test/renderApp';
import { createUnlockedServices, startAnsweredSimulation } from '../../../test/storeActions';
import { BackendError } from '../../services/backendClient';
import { BillingError } from '../../services/billing';

let services;

function failRequests(methodName, reason) {
  return jest
    .spyOn(services.backendClient, methodName)
    .mockRejectedValue(new BackendError(reason, 'failure'));
}

async function openUnlock(prepareDevice) {
  await renderApp(services, prepareDevice);
  await pressControl(/^(Free|Full) version/);
}

beforeEach(() => {
  services = createFakeServices({ backendClient: createMemoryBackendClient(createFullPack(2)) });
});

test("the offer shows the marketplace's price", async () => {
  await openUnlock();
  expect(screen.getByText('9,99 €')).toBeOnTheScreen();
});

test.each([
  ['network', 'Connection needed for purchase'],
  ['server', 'Buying is not possible right now'],
])('after a %s error, "%s" replaces the offer', async (reason, expectedText) => {
  failRequests('getPackCatalog', reason);
  await openUnlock();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
});

test('the offer says that AI models wrote the content', async () => {
  await openUnlock();
  expect(screen.getByText(/written and checked by AI models/)).toBeOnTheScreen();
});

test.each(['Privacy', 'Imprint'])('the offer leads to %s', async (title) => {
  await openUnlock();
  await pressControl(title);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('Buy returns after a retry once in-app billing is available', async () => {
  jest
    .spyOn(services.billing, 'buy')
    .mockRejectedValueOnce(new BillingError('unavailable', 'restricted'));
  await openUnlock();
  await pressControl('Buy');
  await pressControl('Try again');
  expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
});

test("without in-app billing, the platform's marketplace page is offered", async () => {
  jest
    .spyOn(services.billing, 'getPrice')
    .mockRejectedValue(new BillingError('unavailable', 'restricted'));
  await openUnlock();
  await pressControl('Open the store page');
  expect(openBrowserAsync).toHaveBeenCalledWith(`https://store.example/${Platform.OS}`);
});

test('a paid purchase that awaits its verification replaces the offer', async () => {
  failRequests('verifyPurchase', 'network');
  await openUnlock();
  await pressControl('Buy');
  expect(screen.getByRole('heading')).toHaveTextContent('Purchase pending');
});

test('Home shows a purchase whose verification failed as pending', async () => {
  failRequests('verifyPurchase', 'network');
  await openUnlock();
  await pressControl('Buy');
  await pressControl('Close');
  expect(screen.getByText('Purchase pending')).toBeOnTheScreen();
});

test.each([
  [/^Order ID/, 'ORDER-1'],
  [/^Restore code/, 'ABCD-EFGH'],
])('once unlocked, %s can be copied', async (name, expected) => {
  services = await createUnlockedServices();
  await openUnlock();
  await pressControl(name);
  expect(setStringAsync).toHaveBeenCalledWith(expected);
});

test('a failed verification is repeated while the app stays open', async () => {
  const outage = failRequests('verifyPurchase', 'server');
  await openUnlock();
  await pressControl('Buy');
  outage.mockRestore();
  await advanceTimers(15_000);
  expect(screen.getByText('1,000 questions are ready')).toBeOnTheScreen();
});

test('a refused verification offers a mail to the operator with the order ID', async () => {
  const purchase = { orderId: 'ORDER-1', token: 'token', state: 'purchased' };
  jest.spyOn(services.billing, 'buy').mockResolvedValue({ status: 'purchased', purchase });
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  failRequests('verifyPurchase', 'refused');
  await openUnlock();
  await pressControl('Buy');
  await pressControl('Write an email');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:mail@operator.example.*ORDER-1/),
  );
});

test('after a failed download, Practice offers the download and not the purchase', async () => {
  failRequests('getPackRange', 'network');
  await renderApp(services, ({ purchase }) => purchase.buyFullVersion());
  await openTab('Practice');
  expect(
    screen.getByRole('button', { name: /more questions, Download the content/ }),
  ).toBeOnTheScreen();
});

describe('after a refund', () => {
  beforeEach(async () => {
    await createUnlockedServices(createFullPack(2), services);
    const refundedReply = { fullUnlocked: false, orderId: 'ORDER-1', restoreCode: null };
    services.backendClient.restorePurchase = async () => refundedReply;
    services.clock.advanceDays(7);
    await renderApp(services);
  });

  test('Home says why the app has locked', () => {
    expect(screen.getByText(/ORDER-1 was refunded or revoked/)).toBeOnTheScreen();
  });

  test('a locked screen names the refund', async () => {
    await openTab('Learn');
    await pressControl('Practical');
    await pressControl(/^Rehearsal/);
    expect(screen.getByText(/has ended because the purchase was refunded/)).toBeOnTheScreen();
  });

  test('the notice can be dismissed', async () => {
    await pressControl('Got it');
    expect(screen.queryByText(/was refunded or revoked/)).toBeNull();
  });
});

test('an update that is not published yet leads on to studying', async () => {
  services.freePack = createFreePack(3);
  await createUnlockedServices(createFullPack(2), services);
  await openUnlock();
  await pressControl('Download update');
  expect(screen.getByRole('button', { name: 'Start studying' })).toBeOnTheScreen();
});

describe('with an outdated pack whose automatic update failed', () => {
  let outage;

  beforeEach(async () => {
    services.freePack = createFreePack(2);
    await createUnlockedServices(createFullPack(1), services);
    outage = failRequests('getPackCatalog', 'network');
  });

  test('Home offers the update', async () => {
    await renderApp(services);
    expect(screen.getByText('Full version · update available')).toBeOnTheScreen();
  });

  test('Unlock installs the update', async () => {
    await openUnlock();
    outage.mockRestore();
    await pressControl('Download update');
    expect(screen.getByText('1,000 questions are ready')).toBeOnTheScreen();
  });

  test('Unlock says that the update waits for a paused simulation', async () => {
    await openUnlock((stores) => startAnsweredSimulation(stores, 1));
    expect(screen.getByText('The update waits for your simulation')).toBeOnTheScreen();
  });
});
