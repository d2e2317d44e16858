import { auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import Fastify, { type FastifyReply } from 'fastify';

import { createGooglePurchasesApi } from '../src/marketplaces/googleClient';
import {
  APPLICATION_ID,
  GOOGLE_ORDER_ID,
  GOOGLE_TOKEN,
  PRODUCT_ID,
  PURCHASE_TIME,
} from './marketplaceFixtures';

const BASE_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const TOKEN_PATH = `${BASE_PATH}/products/${PRODUCT_ID}/tokens`;

interface Failure {
  status: number;
  reason: string;
}

interface GooglePlayState {
  /** The purchase behind `GOOGLE_TOKEN`. */
  purchase: androidpublisher_v3.Schema$ProductPurchase;
  voidedPages: androidpublisher_v3.Schema$VoidedPurchase[][];
  failure: Failure | 'timeout' | null;
  acknowledgementFailure: Failure | null;
  requestCount: number;
}

function sendFailure(reply: FastifyReply, { status, reason }: Failure) {
  return reply
    .code(status)
    .send({ error: { code: status, errors: [{ reason, message: reason }] } });
}

/** Serves the three Play Developer API calls that the backend uses. Tests modify `state`. */
export async function startGooglePlayFake() {
  const state: GooglePlayState = {
    purchase: {
      orderId: GOOGLE_ORDER_ID,
      purchaseState: 0,
      acknowledgementState: 0,
      purchaseTimeMillis: String(PURCHASE_TIME),
    },
    voidedPages: [],
    failure: null,
    acknowledgementFailure: null,
    requestCount: 0,
  };
  const app = Fastify({ forceCloseConnections: true });

  app.addHook('onRequest', async (_request, reply) => {
    state.requestCount += 1;
    if (state.failure === 'timeout') {
      reply.hijack();
    } else if (state.failure) {
      await sendFailure(reply, state.failure);
    }
  });
  app.get<{ Params: { token: string } }>(`${TOKEN_PATH}/:token`, async (request, reply) =>
    request.params.token === GOOGLE_TOKEN
      ? state.purchase
      : sendFailure(reply, { status: 400, reason: 'invalid' }),
  );
  app.post(`${TOKEN_PATH}/${GOOGLE_TOKEN}::acknowledge`, async (_request, reply) => {
    if (state.acknowledgementFailure) {
      return sendFailure(reply, state.acknowledgementFailure);
    }
    if (state.purchase.acknowledgementState === 1) {
      return sendFailure(reply, { status: 400, reason: 'invalidPurchaseState' });
    }
    state.purchase.acknowledgementState = 1;
    return reply.code(204).send();
  });
  app.get<{ Querystring: { token?: string } }>(`${BASE_PATH}/voidedpurchases`, async (request) => {
    const pageIndex = Number(request.query.token ?? 0);
    const hasNextPage = pageIndex + 1 < state.voidedPages.length;
    return {
      voidedPurchases: state.voidedPages[pageIndex],
      tokenPagination: hasNextPage ? { nextPageToken: String(pageIndex + 1) } : undefined,
    };
  });

  /** Applies the client's timeout only if a test asks for it, since a busy machine can exceed it. */
  const sendRequest: typeof fetch = (url, options) =>
    fetch(url, state.failure === 'timeout' ? options : { ...options, signal: null });

  const rootUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  // An access token without an expiry date is never refreshed, so no request leaves loopback.
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'test-access-token' });
  const purchasesApi = createGooglePurchasesApi({
    auth: authClient,
    rootUrl,
    noProxy: ['127.0.0.1'],
    // The default client is loaded with a dynamic import, which Jest does not support.
    fetchImplementation: sendRequest,
  });
  return { state, purchasesApi, close: () => app.close() };
}
