import { fastifyCors } from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { createApp, type AppOptions } from '../../server/src/app';
import { createCheckoutRepository } from './checkoutRepository';
import { registerSandboxRoutes } from './sandboxRoutes';
import { createSandboxVerifier } from './sandboxVerifier';

type DevAppOptions = Pick<AppOptions, 'repository' | 'packDirectory' | 'getCurrentTime'>;

/** Returns the production routes with CORS, and with a sandbox in place of the marketplaces. */
export async function createDevApp(options: DevAppOptions): Promise<FastifyInstance> {
  const { getCurrentTime = () => new Date() } = options;
  const app = await createApp({
    ...options,
    verifiers: [createSandboxVerifier(getCurrentTime)],
    restoreCodeSecret: 'vierfeld-development-restore-code-secret',
    log: { level: 'warn' },
  });
  await app.register(fastifyCors, {
    origin: '*',
    exposedHeaders: ['Accept-Ranges', 'Content-Range', 'ETag', 'Retry-After'],
    maxAge: 600,
  });
  await app.register(registerSandboxRoutes, {
    checkoutRepository: createCheckoutRepository(getCurrentTime),
  });
  return app;
}
