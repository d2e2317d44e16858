import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/renderApp';
import { BackendError } from '../../services/backendClient';

let services;

beforeEach(async () => {
  services = await renderApp();
  jest.spyOn(services.backendClient, 'getPackCatalog').mockResolvedValue({});
  await pressControl(/^Free version/);
  await pressControl('Restore purchase');
});

test('offers the store account before the form', () => {
  expect(screen.getAllByRole('button', { name: /^Restore with/ })[0]).toHaveAccessibleName(
    'Restore with store account',
  );
});

test('names a missing field', async () => {
  fireEvent.changeText(screen.getByLabelText('Order ID'), 'ORDER');
  await pressControl('Restore with code');
  expect(screen.getByText('Enter your restore code.')).toBeOnTheScreen();
});

test.each([
  ['refused', 'Restore failed'],
  ['server', 'Try again'],
])('answers a %s error with "%s"', async (reason, expectedText) => {
  jest
    .spyOn(services.backendClient, 'restorePurchase')
    .mockRejectedValue(new BackendError(reason, 'failure'));
  fireEvent.changeText(screen.getByLabelText('Order ID'), 'ORDER');
  fireEvent.changeText(screen.getByLabelText('Restore code'), 'CODE');
  await pressControl('Restore with code');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
