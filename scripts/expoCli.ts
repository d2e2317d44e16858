/** Run it with `process.execPath`: the `expo` command itself needs a shell on Windows. */
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Lets the Expo CLI run without internet access. */
export const EXPO_OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};
