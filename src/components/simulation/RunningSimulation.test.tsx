import { screen } from '@testing-library/react-native';

import { createFullPack } from '../../../test/packFixture';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createPausedSimulation } from '../../../test/simulations';
import { createUnlockedServices } from '../../../test/storeActions';

const session = createPausedSimulation(createFullPack().questions.slice(0, 10), 6);
const saveSession = ({ progress }) => progress.saveOpenSimulation(session);

test('the runner names the case and the position in it', async () => {
  await renderApp(await createUnlockedServices(), saveSession);
  await pressControl(/^Continue, /);
  expect(screen.getByText('Case 2 · Task 2 of 4')).toBeOnTheScreen();
});

test.each([
  [[], true],
  [['Next'], false],
  [['Previous'], false],
  [['Overview', /^Task 2,/], true],
])('after a resume within a case and %p, the scenario is expanded: %s', async (names, expanded) => {
  await renderApp(await createUnlockedServices(), saveSession);
  for (const name of [/^Continue, /, ...names]) await pressControl(name);
  expect(screen.getByRole('button', { name: /^Case \d/, expanded })).toBeOnTheScreen();
});

test('without the full version, Continue offers the restore in place of the runner', async () => {
  await renderApp(undefined, saveSession);
  await pressControl(/^Continue, /);
  expect(screen.getByRole('button', { name: 'Restore with store account' })).toBeOnTheScreen();
});
