import { screen } from '@testing-library/react-native';

import { failReads } from '../../../test/failingReads';
import { createFakeServices } from '../../../test/fakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createUnlockedServices } from '../../../test/storeActions';
import { VERSION_KEY } from '../../storage/keys';

test('data of a newer version asks for an update', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set(VERSION_KEY, '3');
  await renderApp(services);
  expect(screen.getByText('Please update Vierfeld')).toBeOnTheScreen();
});

test('a failed read at launch can be retried', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(services);
  await pressControl('Try again');
  expect(screen.getByText('Start your first question')).toBeOnTheScreen();
});

describe.each(['android', 'ios'])('a value that stays unreadable on %s', (platform) => {
  beforeEach(async () => {
    const services = createFakeServices();
    services.keyValueStorage.values.set('vierfeld:progress:0:bookmarks', '["HF1-0"]');
    failReads(services, /:bookmarks$/, platform);
    await renderApp(services);
  });

  test('cannot be skipped before a retry', () => {
    expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
  });

  test('can be skipped after a retry', async () => {
    await pressControl('Try again');
    await pressControl('Continue without this part');
    expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
  });
});

test('a render error can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  const getDate = jest.spyOn(services.clock, 'getDate').mockReturnValue(null);
  await renderApp(services);
  getDate.mockRestore();
  consoleError.mockRestore();
  await pressControl('Try again');
  expect(screen.getByText('Start your first question')).toBeOnTheScreen();
});

test('a render error that a damaged pack causes ends with a retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await createUnlockedServices();
  const [packBytes] = services.packFileStorage.files.values();
  packBytes[Buffer.from(packBytes).indexOf('hyphenatedWords')] += 1;
  await renderApp(services);
  consoleError.mockRestore();
  await pressControl('Try again');
  expect(screen.getByTestId('tab-bar')).toBeOnTheScreen();
});
