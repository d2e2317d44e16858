import { setTimeout as delay } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

/** Docker sends SIGKILL 10 seconds after SIGTERM. */
const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Exits once the requests in flight are answered, or after `SHUTDOWN_TIMEOUT_MS` at the latest. */
export async function shutDownServer(app: FastifyInstance): Promise<never> {
  // Node closes only the connections that are idle when `close` is called.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await Promise.race([app.close(), delay(SHUTDOWN_TIMEOUT_MS)]);
  process.exit(0);
}
