import { createHmac, randomBytes } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';

import { ApiError, InvalidCredentialError } from '../errors';

export const MAX_FAILURE_COUNT = 20;
const FAILURE_WINDOW_MS = 10 * 60 * 1000;

/**
 * Returns route hooks that count a client's invalid credentials and answer 429 at the limit. Each
 * call creates its own counters, so mistyped restore codes cannot block a purchase or a download.
 */
export function createFailureLimitHooks(app: FastifyInstance): RouteShorthandOptions {
  const addressSecret = randomBytes(32);
  const checkLimit = app.createRateLimit({
    max: MAX_FAILURE_COUNT,
    timeWindow: FAILURE_WINDOW_MS,
    keyGenerator: (request) =>
      createHmac('sha256', addressSecret).update(normalizeIP(request.ip)).digest('hex'),
  });

  return {
    async onRequest(request, reply) {
      const limit = await checkLimit(request, { increment: false });
      if (!limit.isAllowed && limit.isExceeded) {
        reply.header('retry-after', limit.ttlInSeconds);
        throw new ApiError(429, 'Too many invalid credentials');
      }
    },
    async onError(request, _reply, error) {
      if (error instanceof InvalidCredentialError) {
        await checkLimit(request, { increment: true });
      }
    },
  };
}
