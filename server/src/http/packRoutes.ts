import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';

import type { PackCatalog } from '../../../src/schemas/api';
import { InvalidCredentialError } from '../errors';
import type { OrderService } from '../orders/orderService';
import { getPackFileName } from '../packs/packCatalog';
import type { FailureLimitFactory } from './failureLimit';
import { parseInput } from './parseInput';

const downloadQuerySchema = z.object({ version: z.string().check(z.regex(/^[1-9]\d{0,14}$/)) });

function getBearerCredential(request: FastifyRequest): string | undefined {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function registerPackRoutes(
  app: FastifyInstance,
  orderService: OrderService,
  getFailureLimit: FailureLimitFactory,
  readCatalog: () => Promise<PackCatalog>,
): void {
  app.get('/pack/free/meta', () => readCatalog());

  app.get('/pack/full', async (request, reply) => {
    const { version } = parseInput(downloadQuerySchema, request.query);
    const credential = getBearerCredential(request);
    if (!credential || !(await orderService.hasEntitlement(credential, getFailureLimit(request)))) {
      throw new InvalidCredentialError('The Bearer credential matches no active order');
    }
    return reply.sendFile(getPackFileName('full', Number(version)));
  });
}
