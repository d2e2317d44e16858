import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl, renderApp } from '../../../test/renderApp';
import { BackendError } from '../../services/backendClient';

let services;

beforeEach(async () => {
  services = await renderApp();
  jest.spyOn(services.backendClient, 'getPackCatalog').mockResolvedValue({});
  await pressControl(/^Free version/);
  await pressControl('Restore purchase');
});

test('offers the marketplace account before the form', () => {
  expect(screen.getAllByRole('button', { name: /^Restore with/ })[0]).toHaveAccessibleName(
    'Restore with store account',
  );
});

test('names a missing field', async () => {
  fireEvent.changeText(screen.getByLabelText('Order ID'), 'ORDER');
  await pressControl('Restore with code');
  expect(screen.getByText('Enter your restore code.')).toBeOnTheScreen();
});

async function submitFailingCode(reason) {
  jest
    .spyOn(services.backendClient, 'restorePurchase')
    .mockRejectedValue(new BackendError(reason, 'failure'));
  fireEvent.changeText(screen.getByLabelText('Order ID'), 'ORDER');
  fireEvent.changeText(screen.getByLabelText('Restore code'), 'CODE');
  await pressControl('Restore with code');
}

test.each([
  ['refused', 'Restore failed'],
  ['network', 'Server not reachable'],
  ['rateLimited', 'Too many requests'],
  ['notFound', 'The server is not answering properly'],
  ['server', 'Try again'],
])('answers a %s error with "%s"', async (reason, expectedText) => {
  await submitFailingCode(reason);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a refunded order offers a mail that names it', async () => {
  const refundedReply = { fullUnlocked: false, orderId: 'ORDER-7', restoreCode: null };
  jest.spyOn(services.backendClient, 'restorePurchase').mockResolvedValue(refundedReply);
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.changeText(screen.getByLabelText('Order ID'), 'ORDER-7');
  fireEvent.changeText(screen.getByLabelText('Restore code'), 'CODE');
  await pressControl('Restore with code');
  await pressControl('Write an email');
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^mailto:.*ORDER-7/));
});

test('correcting the input removes the failure notice', async () => {
  await submitFailingCode('refused');
  fireEvent.changeText(screen.getByLabelText('Restore code'), 'CODE2');
  expect(screen.queryByText('Restore failed')).toBeNull();
});

describe('the notice of an account without the purchase', () => {
  beforeEach(() => pressControl('Restore with store account'));

  test('appears', () => {
    expect(screen.getByText('No purchase found')).toBeOnTheScreen();
  });

  test('ends when the user turns to the form', () => {
    fireEvent.changeText(screen.getByLabelText('Order ID'), 'ORDER');
    expect(screen.queryByText('No purchase found')).toBeNull();
  });

  test('does not carry over to Unlock', async () => {
    await pressControl('Back');
    expect(screen.queryByText('No purchase found')).toBeNull();
  });
});
