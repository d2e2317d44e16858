import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { createProductionEnvironment } from './productionEnvironment';

async function readServerUrl(log: Readable): Promise<string> {
  for await (const line of createInterface({ input: log })) {
    const url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) {
      return url;
    }
  }
  throw new Error('The server process exited before it listened');
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry point, which also migrates the database, on a free loopback port. */
export async function startServerProcess(databaseUrl: string) {
  const { variables, removeFiles } = createProductionEnvironment(databaseUrl);
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.join(__dirname, '..'),
    env: { ...variables, NODE_ENV: 'production' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit').finally(removeFiles);
  const url = await readServerUrl(child.stdout);
  // Discards the remaining log, which would otherwise fill the pipe.
  child.stdout.resume();

  return {
    url,
    postJson(route: string, body: object) {
      return fetch(`${url}${route}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
    },
    /** Sends SIGTERM and returns the exit code. */
    async stopProcess() {
      child.kill('SIGTERM');
      await exitPromise;
      return child.exitCode;
    },
  };
}
