import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { picker } from '../../test/native/documentPicker';
import { createFakeServices } from '../../test/fakeServices';
import { createFreePack } from '../../test/packFixture';
import { openFromMore, pressControl, renderApp } from '../../test/renderApp';
import { practiseQuestions } from '../../test/storeActions';
import { deviceBackupFileStorage } from './deviceBackupFileStorage';

jest.mock('expo-document-picker', () => jest.requireActual('../../test/native/documentPicker'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(async () => {
  const services = { ...createFakeServices(), backupFileStorage: deviceBackupFileStorage };
  await renderApp(services, (stores) => practiseQuestions(stores, createFreePack().questions));
  await openFromMore(/^Backup/);
});

test('the file that the share sheet receives can be picked for an import', async () => {
  await pressControl('Export backup');
  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall;
  picker.content = new File(sharedUri).textSync();
  await pressControl('Choose a file');
  expect(screen.getByText('30 answers')).toBeOnTheScreen();
});

test('a share sheet that fails is reported', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is running'));
  await pressControl('Export backup');
  expect(screen.getByText(/could not be created/)).toBeOnTheScreen();
});

test('a document that its provider cannot deliver is reported', async () => {
  picker.content = '{}';
  jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('FileNotFoundException'));
  await pressControl('Choose a file');
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
});

test('a cancelled picker reports no failure', async () => {
  picker.content = null;
  await pressControl('Choose a file');
  expect(screen.queryByText(/could not be opened/)).toBeNull();
});
