import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { createMemoryBackendClient } from '../../../test/memoryBackendClient';
import { createFullPack } from '../../../test/packFixture';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createUnlockedServices, practiseQuestions } from '../../../test/storeActions';
import { createPracticeItems } from '../../domain/practice/practice';

const fullPack = createFullPack(2);
const paidQuestion = fullPack.questions.find(({ free }) => !free);

/** Launches a buyer's app, whose due check finds a refund. */
async function renderRefundedApp(prepareDevice) {
  const services = createFakeServices({ backendClient: createMemoryBackendClient(fullPack) });
  await createUnlockedServices(fullPack, services);
  const refundedReply = { fullUnlocked: false, orderId: 'ORDER-1', restoreCode: null };
  services.backendClient.restorePurchase = async () => refundedReply;
  services.clock.advanceDays(7);
  await renderApp(services, prepareDevice);
}

test('Home does not offer to restore the refunded purchase', async () => {
  await renderRefundedApp((stores) => practiseQuestions(stores, [paidQuestion]));
  expect(screen.getByText('Your progress is from the full version')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore purchase' })).toBeNull();
});

test('a set whose question has left the device names the refund', async () => {
  await renderRefundedApp(({ practice }) => practice.startSet(createPracticeItems([paidQuestion])));
  await pressControl(/^Resume practice/);
  expect(screen.getByText(/^Your purchase is no longer valid/)).toBeOnTheScreen();
});

test('a paused simulation leads to the offer', async () => {
  await renderRefundedApp(({ simulation }) => simulation.startSimulation({ kind: 'STANDARD' }));
  await pressControl(/^Continue/);
  expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
});
