import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createUnlockedServices } from '../../../test/storeActions';
import { BillingError } from '../../services/billing';

let services;

async function openUnlock() {
  await renderApp(services);
  await pressControl(/^(Free|Full) version/);
}

beforeEach(() => {
  services = createFakeServices();
  jest.spyOn(services.backendClient, 'getPackCatalog').mockResolvedValue({});
});

test("the offer shows the store's price", async () => {
  await openUnlock();
  expect(screen.getByText('9,99 €')).toBeOnTheScreen();
});

test('offline, the offer cannot be bought', async () => {
  services.backendClient.getPackCatalog.mockRestore();
  await openUnlock();
  expect(screen.getByText('Connection needed for purchase')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
});

test("without in-app billing, the platform's store page is offered", async () => {
  jest
    .spyOn(services.billing, 'getPrice')
    .mockRejectedValue(new BillingError('unavailable', 'restricted'));
  await openUnlock();
  await pressControl('Open the store page');
  expect(openBrowserAsync).toHaveBeenCalledWith(`https://store.example/${Platform.OS}`);
});

test('Home shows a purchase whose verification failed as pending', async () => {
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
