import { screen } from '@testing-library/react-native';

import { failReads } from '../../../test/failingReads';
import { openFromMore, pressControl, renderApp } from '../../../test/renderApp';
import { startAnsweredSimulation } from '../../../test/storeActions';

test('a result whose read failed opens after a retry', async () => {
  const services = await renderApp(undefined, (stores) => {
    startAnsweredSimulation(stores, 10);
    stores.simulation.submitSimulation();
  });
  const restoreReads = failReads(services, /:simulation:/);
  await openFromMore(/^Statistics/);
  await pressControl(/^Short/);
  restoreReads();
  await pressControl('Try again');
  expect(screen.getByText(/Grade 1/)).toBeOnTheScreen();
});
