import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';

import type { OrderService } from '../orders/orderService';
import type { NotificationVerifier } from '../marketplaces/marketplaceVerifier';
import { parseInput } from './parseInput';

const notificationBodySchema = z.object({ signedPayload: z.string().check(z.minLength(1)) });

export function registerNotificationRoutes(
  app: FastifyInstance,
  orderService: OrderService,
  verifier: NotificationVerifier,
): void {
  app.post('/notifications/apple', async (request, reply) => {
    const { signedPayload } = parseInput(notificationBodySchema, request.body);
    const purchase = await verifier.verifyNotification(signedPayload);
    if (purchase) {
      await orderService.recordPurchase(purchase);
    }
    return reply.send();
  });
}
