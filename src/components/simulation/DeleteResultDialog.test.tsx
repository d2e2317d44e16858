import { screen } from '@testing-library/react-native';

import { createFullPack, createPack } from '../../../test/packFixture';
import { openFromMore, pressControl, renderApp } from '../../../test/renderApp';
import { createPausedSimulation, submitPausedSimulation } from '../../../test/simulations';
import { createUnlockedServices } from '../../../test/storeActions';

const tasks = createFullPack().questions.slice(0, 50);

async function openDeleteDialog(kind) {
  await renderApp(await createUnlockedServices(createPack(tasks, { tier: 'FULL' })), (stores) =>
    submitPausedSimulation(stores, createPausedSimulation(tasks, tasks.length, { kind })),
  );
  await openFromMore(/^Statistics/);
  await pressControl('Delete simulation');
}

test('the dialog names the result', async () => {
  await openDeleteDialog('SHORT');
  expect(screen.getByText(/^“Short” of 8 January with 100.0 points/)).toBeOnTheScreen();
});

test('the dialog says that deleting the latest standard result changes the readiness', async () => {
  await openDeleteDialog('STANDARD');
  expect(screen.getByText(/^Your readiness will change from 100% to \d\d%$/)).toBeOnTheScreen();
});

test('the dialog does not mention a readiness that stays', async () => {
  await openDeleteDialog('SHORT');
  expect(screen.queryByText(/^Your readiness will change/)).toBeNull();
});
