import type { FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod/mini';

import { parseInput } from '../../server/src/http/parseInput';
import { renderCheckoutPage } from './checkoutPage';
import { CHECKOUT_OUTCOMES, SANDBOX_PRICE, type CheckoutRepository } from './checkoutRepository';

const RETURN_PROTOCOLS = ['exp:', 'vierfeld:', 'vierfeld-dev:'];

const pageQuerySchema = z.object({ returnUrl: z.optional(z.string()) });
const formSchema = z.object({ outcome: z.enum(CHECKOUT_OUTCOMES) });

interface CheckoutRoute {
  Params: { id: string };
}

/** Returns the query's `returnUrl` if it opens the app, otherwise null. */
function parseReturnUrl(query: unknown): string | null {
  const { returnUrl } = parseInput(pageQuerySchema, query);
  if (!returnUrl || !URL.canParse(returnUrl)) {
    return null;
  }
  const { protocol, href } = new URL(returnUrl);
  return RETURN_PROTOCOLS.includes(protocol) ? href : null;
}

/** A Fastify plugin, so that the form parser applies to the sandbox routes only. */
export async function registerSandboxRoutes(
  app: FastifyInstance,
  { checkoutRepository }: { checkoutRepository: CheckoutRepository },
): Promise<void> {
  function sendPage(reply: FastifyReply, checkoutId: string): FastifyReply {
    const { status } = checkoutRepository.getCheckout(checkoutId);
    return reply.type('text/html; charset=utf-8').send(renderCheckoutPage(status));
  }

  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );

  app.get('/sandbox/price', async () => ({ price: SANDBOX_PRICE }));

  app.post('/sandbox/checkouts', async () => ({ checkoutId: checkoutRepository.createCheckout() }));

  app.get<CheckoutRoute>('/sandbox/checkouts/:id', async (request) =>
    checkoutRepository.getCheckout(request.params.id),
  );

  app.get<CheckoutRoute>('/sandbox/checkouts/:id/page', async (request, reply) =>
    sendPage(reply, request.params.id),
  );

  app.post<CheckoutRoute>('/sandbox/checkouts/:id/page', async (request, reply) => {
    const { outcome } = parseInput(formSchema, request.body);
    const returnUrl = parseReturnUrl(request.query);
    checkoutRepository.completeCheckout(request.params.id, outcome);
    return returnUrl ? reply.redirect(returnUrl, 303) : sendPage(reply, request.params.id);
  });
}
