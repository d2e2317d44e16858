import { createHmac, randomBytes } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { InvalidCredentialError, RateLimitError } from '../errors';
import type { FailureLimit } from '../orders/orderService';

export const MAX_FAILURE_COUNT = 20;
const FAILURE_WINDOW_MS = 10 * 60 * 1000;

/** Returns the limit of the client that sent `request`. */
export type FailureLimitFactory = (request: FastifyRequest) => FailureLimit;

export function createFailureLimitFactory(app: FastifyInstance): FailureLimitFactory {
  const addressSecret = randomBytes(32);
  const countRequest = app.createRateLimit({
    max: MAX_FAILURE_COUNT,
    timeWindow: FAILURE_WINDOW_MS,
    keyGenerator: (request) =>
      createHmac('sha256', addressSecret).update(normalizeIP(request.ip)).digest('hex'),
  });

  return (request) => ({
    async runVerification(verifyToken) {
      // Counted in advance and refunded afterwards, so concurrent requests cannot exceed the limit.
      const limit = await countRequest(request);
      try {
        if (!limit.isAllowed && limit.isExceeded) {
          throw new RateLimitError(limit.ttlInSeconds);
        }
        const purchase = await verifyToken();
        await countRequest(request, { refund: true });
        return purchase;
      } catch (error) {
        if (!(error instanceof InvalidCredentialError)) {
          await countRequest(request, { refund: true });
        }
        throw error;
      }
    },
  });
}
