import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_OFFLINE_VARIABLES } from '../scripts/expoCli';
import { EXAMPLE_BUILD_VARIABLES } from './exampleBuildVariables';

/** Runs app.config.ts with all plugins and returns the native files that a prebuild would write. */
function introspectNativeProject(variables: Record<string, string>) {
  const cliArguments = [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, cliArguments, {
    cwd: path.resolve(__dirname, '..'),
    env: { ...process.env, ...EXPO_OFFLINE_VARIABLES, EXPO_NO_DOTENV: '1', ...variables },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output)._internal.modResults;
}

describe('release build', () => {
  const { android, ios } = introspectNativeProject(EXAMPLE_BUILD_VARIABLES);
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  test("keeps only INTERNET and VIBRATE of the template's Android permissions", () => {
    const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];
    const requestedNames = permissions
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(requestedNames).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  });

  test('disables cloud backup on Android', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('forbids cleartext traffic on Android', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  test('disables the automatic initialization of Firebase messaging', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  test('raises the AsyncStorage limit to 200 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  test('launches the Android activity as singleTop', () => {
    expect(application.activity[0].$['android:launchMode']).toBe('singleTop');
  });

  test.each([
    'android.enableMinifyInReleaseBuilds',
    'android.enableShrinkResourcesInReleaseBuilds',
  ])('sets %s', (key) => {
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: 'true' });
  });

  test('has an iOS scene manifest', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication',
    );
  });

  test('has no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('has no App Transport Security exception', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});

test('VIERFELD_IOS_LOCAL_NETWORKING=1 lets a development build reach Metro', () => {
  const { ios } = introspectNativeProject({
    ...EXAMPLE_BUILD_VARIABLES,
    VIERFELD_IOS_LOCAL_NETWORKING: '1',
  });

  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});
