import { readConfiguration } from '../src/configuration';
import { createProductionEnvironment } from './productionEnvironment';

const DATABASE_URL = 'postgres://127.0.0.1/unused';
const { variables, removeFiles } = createProductionEnvironment(DATABASE_URL);

afterAll(removeFiles);

test('parses numbers and lists', () => {
  const configuration = readConfiguration({
    ...variables,
    APPLE_APP_ID: '42',
    TRUSTED_PROXIES: '192.0.2.0/24, ::1',
  });

  expect(configuration).toMatchObject({
    apple: { appAppleId: 42 },
    trustedProxies: ['192.0.2.0/24', '::1'],
  });
});

test('applies the defaults', () => {
  const configuration = readConfiguration({
    ...variables,
    PORT: undefined,
    PACK_DIRECTORY: undefined,
  });

  expect(configuration).toMatchObject({
    port: 8787,
    packDirectory: 'content/dist',
    logLevel: 'info',
  });
});

test.each([
  'DATABASE_URL',
  'RESTORE_CODE_SECRET',
  'PRODUCT_ID',
  'APPLE_BUNDLE_ID',
  'APPLE_APP_ID',
  'APPLE_ROOT_CERTIFICATE_FILES',
  'GOOGLE_PACKAGE_NAME',
  'GOOGLE_SERVICE_ACCOUNT_FILE',
  'TRUSTED_PROXIES',
])('names the missing variable %s', (name) => {
  expect(() => readConfiguration({ ...variables, [name]: undefined })).toThrow(
    `${name} is not set`,
  );
});

test.each([
  ['RESTORE_CODE_SECRET', 'short'],
  ['APPLE_APP_ID', 'de.example'],
  ['APPLE_ROOT_CERTIFICATE_FILES', variables.GOOGLE_SERVICE_ACCOUNT_FILE],
  ['GOOGLE_SERVICE_ACCOUNT_FILE', variables.APPLE_ROOT_CERTIFICATE_FILES],
  ['TRUSTED_PROXIES', 'true'],
  ['PORT', '70000'],
])('names the invalid variable %s', (name, value) => {
  expect(() => readConfiguration({ ...variables, [name]: value })).toThrow(`${name} must`);
});

test('names the cause of an unreadable file', () => {
  const missingFile = `${variables.GOOGLE_SERVICE_ACCOUNT_FILE}.missing`;
  expect(() =>
    readConfiguration({ ...variables, GOOGLE_SERVICE_ACCOUNT_FILE: missingFile }),
  ).toThrow('(ENOENT)');
});

describe('with a malformed private key in the service account file', () => {
  const environment = createProductionEnvironment(DATABASE_URL, 'malformed');

  afterAll(environment.removeFiles);

  test('names GOOGLE_SERVICE_ACCOUNT_FILE', () => {
    expect(() => readConfiguration(environment.variables)).toThrow(
      'GOOGLE_SERVICE_ACCOUNT_FILE must',
    );
  });
});
