import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { startDevServer } from '../../dev/server/startDevServer';
import { EXPO_CLI_PATH, EXPO_OFFLINE_VARIABLES } from '../../scripts/expoCli';
import { BACKEND_PORT, PREVIEW_PORT } from './environment';

const DEV_DIRECTORY = path.join(__dirname, '../../dev');
const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist', String(PREVIEW_PORT));

/** Exports the dev entry point for the browser, and serves it beside the dev backend. */
async function servePreview() {
  // Metro caches inlined environment variables, so `--clear` applies the backend's port.
  // Gesture handling depends on class names, so `--no-minify` matches `npm run dev`.
  const exportArguments = [
    'export',
    '--platform',
    'web',
    '--clear',
    '--no-minify',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...exportArguments, DEV_DIRECTORY], {
    env: {
      ...process.env,
      ...EXPO_OFFLINE_VARIABLES,
      EXPO_PUBLIC_DEV_BACKEND_PORT: String(BACKEND_PORT),
    },
  });
  await startDevServer({ host: '127.0.0.1', port: BACKEND_PORT });
  await fastify()
    .register(fastifyStatic, { root: OUTPUT_DIRECTORY })
    .listen({ host: '127.0.0.1', port: PREVIEW_PORT });
}

void servePreview();
