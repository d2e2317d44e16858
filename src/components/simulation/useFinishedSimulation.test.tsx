import { screen } from '@testing-library/react-native';

import { failReads } from '../../../test/failingReads';
import { openFromMore, pressControl, renderApp } from '../../../test/renderApp';
import { startAnsweredSimulation } from '../../../test/storeActions';

describe('a result whose read failed', () => {
  let restoreReads;

  beforeEach(async () => {
    const services = await renderApp(undefined, (stores) => {
      startAnsweredSimulation(stores, 10);
      stores.simulation.submitSimulation();
    });
    restoreReads = failReads(services, /:simulation:/);
    await openFromMore(/^Statistics/);
    await pressControl(/^Short/);
  });

  test('opens after a retry', async () => {
    restoreReads();
    await pressControl('Try again');
    expect(screen.getByText(/Grade 1/)).toBeOnTheScreen();
  });

  test('advises the restart that iOS needs', () => {
    expect(screen.getByText(/close the app completely/)).toBeOnTheScreen();
  });
});
