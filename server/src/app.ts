import path from 'node:path';

import { fastifyRateLimit } from '@fastify/rate-limit';
import { fastifyStatic } from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';

import type { PackCatalog } from '../../src/schemas/api';
import { handleError, handleNotFound } from './http/errorHandlers';
import { createFailureLimitFactory } from './http/failureLimit';
import { createLoggerOptions, type LogOptions } from './http/logging';
import { registerNotificationRoutes } from './http/notificationRoutes';
import { registerPackRoutes } from './http/packRoutes';
import { registerPurchaseRoutes } from './http/purchaseRoutes';
import { createOrderService, type OrderServiceOptions } from './orders/orderService';
import { createCatalogReader } from './packs/packCatalog';
import type { NotificationVerifier } from './marketplaces/marketplaceVerifier';

const MAX_BODY_BYTES = 64 * 1024;
/** Leaves room for the longest accepted purchase token in `Authorization`. */
const MAX_HEADER_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export interface AppOptions extends OrderServiceOptions {
  packDirectory: string;
  log: LogOptions;
  appleNotificationVerifier?: NotificationVerifier;
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string[];
}

export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const packDirectory = path.resolve(options.packDirectory);
  const orderService = createOrderService(options);

  const app = Fastify({
    logger: createLoggerOptions(options.log),
    bodyLimit: MAX_BODY_BYTES,
    http: { maxHeaderSize: MAX_HEADER_BYTES },
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies ?? false,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store, no-transform');
  });
  await app.register(fastifyRateLimit, { global: false });
  await app.register(fastifyStatic, { root: packDirectory, serve: false, cacheControl: false });

  const getFailureLimit = createFailureLimitFactory(app);
  const readCatalog = createCatalogReader(packDirectory, (message) => app.log.error(message));

  /** The app offers Buy only after this reply, so it fails while no purchase can be delivered. */
  async function readDeliverableCatalog(): Promise<PackCatalog> {
    await options.repository.checkConnection();
    return readCatalog();
  }

  registerPurchaseRoutes(app, orderService, getFailureLimit);
  registerPackRoutes(app, orderService, getFailureLimit, readDeliverableCatalog);
  if (options.appleNotificationVerifier) {
    registerNotificationRoutes(app, orderService, options.appleNotificationVerifier);
  }
  app.get('/health', async () => {
    await readDeliverableCatalog();
    return { status: 'ok' };
  });
  return app;
}
