import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { EXPO_CLI_PATH, EXPO_OFFLINE_VARIABLES } from '../scripts/expoCli';
import { runCommand } from '../server/src/runCommand';
import { startDevServer } from './server/startDevServer';

function startMetro(metroPort: string, backendPort: number): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', metroPort, __dirname], {
    stdio: 'inherit',
    env: {
      ...EXPO_OFFLINE_VARIABLES,
      // Headless mode skips the optional DevTools download, but also hides the QR code.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...process.env,
      EXPO_PUBLIC_DEV_BACKEND_PORT: String(backendPort),
    },
  });
}

/** Runs the dev backend on `PORT` and Metro on `--port`, until Metro exits. */
async function runDevEnvironment(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });
  const backend = await startDevServer();
  try {
    console.log(`Browser preview: http://localhost:${values.port}`);
    const metro = startMetro(values.port, backend.port);
    process.on('SIGINT', () => metro.kill('SIGINT'));
    process.on('SIGTERM', () => metro.kill('SIGTERM'));
    await once(metro, 'exit');
    process.exitCode = metro.exitCode ?? 0;
  } finally {
    await backend.close();
  }
}

runCommand(runDevEnvironment);
