import { buildConfigurationSchema } from '../src/schemas/buildConfiguration';
import { readBuildConfiguration } from './buildConfiguration';
import { EXAMPLE_BUILD_VARIABLES } from './exampleBuildVariables';

const VARIABLE_NAMES = Object.keys(EXAMPLE_BUILD_VARIABLES);

test('returns a configuration that matches the schema', () => {
  const configuration = readBuildConfiguration(EXAMPLE_BUILD_VARIABLES);

  expect(buildConfigurationSchema.parse(configuration)).toEqual(configuration);
});

test('derives the marketplace page URLs from the identifiers', () => {
  expect(readBuildConfiguration(EXAMPLE_BUILD_VARIABLES).marketplaceUrls).toEqual({
    ios: 'https://apps.apple.com/app/id1234567890',
    android: 'https://play.google.com/store/apps/details?id=de.vierfeld.app',
  });
});

test.each(VARIABLE_NAMES)('names %s if no variable is set', (variableName) => {
  expect(() => readBuildConfiguration({})).toThrow(`${variableName} is not set`);
});

test.each(VARIABLE_NAMES)('rejects a blank %s', (variableName) => {
  const environment = { ...EXAMPLE_BUILD_VARIABLES, [variableName]: ' ' };

  expect(() => readBuildConfiguration(environment)).toThrow(variableName);
});

test.each([
  ['VIERFELD_BACKEND_URL', 'http://api.example.com', 'must be an HTTPS URL'],
  ['VIERFELD_BACKEND_URL', 'api.example.com', 'must be an HTTPS URL'],
  ['VIERFELD_APP_STORE_ID', 'id1234567890', "must be the app's numeric Apple ID"],
  ['VIERFELD_OPERATOR_EMAIL', 'kontakt', 'must be an email address'],
])('rejects %s=%s', (variableName, value, expectedMessage) => {
  const environment = { ...EXAMPLE_BUILD_VARIABLES, [variableName]: value };

  expect(() => readBuildConfiguration(environment)).toThrow(`${variableName} ${expectedMessage}`);
});
