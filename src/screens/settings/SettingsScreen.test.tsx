import { screen } from '@testing-library/react-native';

import { createFreePack } from '../../../test/packFixture';
import { changeAppState, openFromMore, pressControl, renderApp } from '../../../test/renderApp';
import { practiseQuestions } from '../../../test/storeActions';
import { COLOR_SCHEMES } from '../../constants/theme';

async function openSettings(prepareDevice) {
  const services = await renderApp(undefined, prepareDevice);
  await openFromMore(/^Settings/);
  return services;
}

test('the language can be overridden', async () => {
  await openSettings();
  await pressControl('Deutsch', 'radio');
  const removeSoftHyphens = (text) => text.replaceAll('\u00ad', '');
  expect(screen.getByText('Einstellungen', { normalizer: removeSoftHyphens })).toBeOnTheScreen();
});

test('the theme changes from dark to light', async () => {
  await openSettings();
  expect(screen.getByText('Settings')).toHaveStyle({ color: COLOR_SCHEMES.dark.text });
  await pressControl('Light', 'radio');
  expect(screen.getByText('Settings')).toHaveStyle({ color: COLOR_SCHEMES.light.text });
});

test('no reminder is scheduled by default', async () => {
  const { reminderScheduler } = await openSettings();
  expect(reminderScheduler.dates).toEqual([]);
});

test('a denied permission leaves the reminder off and says why', async () => {
  const { reminderScheduler } = await openSettings();
  reminderScheduler.isPermitted = false;
  await pressControl(/^Study reminder/, 'switch');
  expect(screen.getByRole('switch', { name: /^Study reminder/ })).not.toBeChecked();
  expect(screen.getByText('Notifications are not allowed')).toBeOnTheScreen();
});

test('on a day that is done, the first reminder is tomorrow', async () => {
  const { reminderScheduler } = await openSettings((stores) =>
    practiseQuestions(stores, createFreePack().questions.slice(0, 20)),
  );
  await pressControl(/^Study reminder/, 'switch');
  expect(reminderScheduler.dates[0]).toEqual(new Date('2027-01-09T18:00:00'));
});

test('the denial notice ends when the permission is granted in the system settings', async () => {
  const { reminderScheduler } = await openSettings();
  reminderScheduler.isPermitted = false;
  await pressControl(/^Study reminder/, 'switch');
  reminderScheduler.isPermitted = true;
  await changeAppState('active');
  expect(screen.queryByText('Notifications are not allowed')).toBeNull();
});
