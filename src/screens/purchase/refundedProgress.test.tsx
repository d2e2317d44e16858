import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { createMemoryBackendClient } from '../../../test/memoryBackendClient';
import { createFullPack } from '../../../test/packFixture';
import { changeAppState, openFromMore, pressControl, renderApp } from '../../../test/renderApp';
import { createUnlockedServices, practiseQuestions } from '../../../test/storeActions';
import { createPracticeItems } from '../../domain/practice/practice';

const fullPack = createFullPack(2);
const paidQuestion = fullPack.questions.find(({ free }) => !free);

let services;

beforeEach(async () => {
  services = createFakeServices({ backendClient: createMemoryBackendClient(fullPack) });
  await createUnlockedServices(fullPack, services);
});

/** Returns to the app when the weekly check is due, which finds a refund. */
async function receiveRefund() {
  const refundedReply = { fullUnlocked: false, orderId: 'ORDER-1', restoreCode: null };
  services.backendClient.restorePurchase = async () => refundedReply;
  services.clock.advanceDays(7);
  await changeAppState('active');
}

test('Home does not offer to restore the refunded purchase', async () => {
  await renderApp(services, (stores) => practiseQuestions(stores, [paidQuestion]));
  await receiveRefund();
  expect(screen.getByText('Your progress is from the full version')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore purchase' })).toBeNull();
});

test('a set whose question has left the device names the refund', async () => {
  await renderApp(services, ({ practice }) =>
    practice.startSet(createPracticeItems([paidQuestion])),
  );
  await receiveRefund();
  await pressControl(/^Resume practice/);
  expect(screen.getByText(/^Your purchase is no longer valid/)).toBeOnTheScreen();
});

test('a paused simulation leads to the offer', async () => {
  await renderApp(services, ({ simulation }) => simulation.startSimulation({ kind: 'STANDARD' }));
  await receiveRefund();
  await pressControl(/^Continue/);
  expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
});

test('a question that was opened alone is locked, and promises no stored set', async () => {
  await renderApp(services, ({ progress }) => progress.saveValue('bookmarks', [paidQuestion.id]));
  await openFromMore(/^Bookmarks/);
  await pressControl(/Fragetext/);
  await receiveRefund();
  expect(screen.getByText(/has ended because the purchase was refunded/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Go on without missing questions' })).toBeNull();
});
