import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';

import type { OrderService } from '../orders/orderService';
import type { FailureLimitFactory } from './failureLimit';
import { parseInput } from './parseInput';

const MAX_TOKEN_LENGTH = 16 * 1024;
const formFieldSchema = z.string().check(z.minLength(1), z.maxLength(256));

const verifyBodySchema = z.object({
  /** Not trusted: the reply carries the order ID that the marketplace attests for `token`. */
  orderId: z.nullish(z.string().check(z.maxLength(256))),
  token: z.string().check(z.minLength(1), z.maxLength(MAX_TOKEN_LENGTH)),
});
const restoreBodySchema = z.object({ orderId: formFieldSchema, restoreCode: formFieldSchema });

export function registerPurchaseRoutes(
  app: FastifyInstance,
  orderService: OrderService,
  getFailureLimit: FailureLimitFactory,
): void {
  app.post('/purchase/verify', async (request) => {
    const { token } = parseInput(verifyBodySchema, request.body);
    return orderService.verifyPurchase(token, getFailureLimit(request));
  });

  app.post('/purchase/restore', async (request) => {
    const { orderId, restoreCode } = parseInput(restoreBodySchema, request.body);
    return orderService.restorePurchase(orderId, restoreCode);
  });
}
