import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { inspect } from 'node:util';

import { BackendError, createBackendClient } from './backendClient';

const metadata = { version: 3, questionCount: 1000, byteSize: 100, checksum: 'a'.repeat(64) };
const unlockedReply = { fullUnlocked: true, orderId: 'ORDER-1', restoreCode: 'CODE-1' };

let lastRequest: { method?: string; url?: string; headers: IncomingHttpHeaders; body: string };
let sendResponse: (response: ServerResponse) => void;

// Without an idle timeout, a slow test cannot reuse a connection that the server is closing.
const server = createServer({ keepAliveTimeout: 0 }, async (request, response) => {
  const { method, url, headers } = request;
  lastRequest = { method, url, headers, body: await readText(request) };
  sendResponse(response);
});

function createClient(timeoutMs?: number) {
  const { port } = server.address() as AddressInfo;
  return createBackendClient(`http://127.0.0.1:${port}`, timeoutMs);
}

function setResponse(status: number, body: string | object) {
  sendResponse = (response) =>
    typeof body === 'string'
      ? response.writeHead(status, { 'content-type': 'text/html' }).end(body)
      : response
          .writeHead(status, { 'content-type': 'application/json' })
          .end(JSON.stringify(body));
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

test('getPackCatalog returns the metadata of both packs', async () => {
  setResponse(200, { free: metadata, full: metadata });

  expect(await createClient().getPackCatalog()).toEqual({ free: metadata, full: metadata });
  expect(lastRequest).toMatchObject({ method: 'GET', url: '/pack/free/meta' });
});

test.each(['ORDER-1', null])('verifyPurchase posts the token with order ID %s', async (orderId) => {
  setResponse(200, unlockedReply);

  expect(await createClient().verifyPurchase(orderId, 'token-1')).toEqual(unlockedReply);
  expect(lastRequest).toMatchObject({ method: 'POST', url: '/purchase/verify' });
  expect(JSON.parse(lastRequest.body)).toEqual({ orderId, token: 'token-1' });
});

test('restorePurchase posts the order ID and the restore code', async () => {
  setResponse(200, unlockedReply);

  expect(await createClient().restorePurchase('ORDER-1', 'CODE-1')).toEqual(unlockedReply);
  expect(lastRequest).toMatchObject({ method: 'POST', url: '/purchase/restore' });
  expect(JSON.parse(lastRequest.body)).toEqual({ orderId: 'ORDER-1', restoreCode: 'CODE-1' });
});

test('a refunded order is a reply, not an error', async () => {
  const refundedReply = { fullUnlocked: false, orderId: 'ORDER-1', restoreCode: null };
  setResponse(200, refundedReply);

  expect(await createClient().restorePurchase('ORDER-1', 'CODE-1')).toEqual(refundedReply);
});

test('getPackRange requests an uncompressed range with the credential', async () => {
  setResponse(206, 'abcde');

  await createClient().getPackRange(metadata, 'CODE-1', { offset: 10, byteCount: 5 });

  expect(lastRequest).toMatchObject({
    url: '/pack/full?version=3',
    headers: {
      authorization: 'Bearer CODE-1',
      range: 'bytes=10-14',
      'accept-encoding': 'identity',
    },
  });
});

test.each([
  [400, 'server'],
  [403, 'refused'],
  [404, 'notFound'],
  [409, 'paymentPending'],
  [429, 'rateLimited'],
  [500, 'server'],
  [503, 'server'],
])('status %i rejects with reason %s', async (status, reason) => {
  setResponse(status, {});

  await expect(createClient().verifyPurchase(null, 'token-1')).rejects.toMatchObject({ reason });
});

test("a proxy's 403 page is no refusal", async () => {
  setResponse(403, '<html>Forbidden</html>');

  await expect(createClient().restorePurchase('ORDER-1', 'CODE-1')).rejects.toMatchObject({
    reason: 'server',
  });
});

test.each([
  ['HTML', '<html>Sign in</html>'],
  ['an empty body', ''],
  ['a missing field', { fullUnlocked: true }],
])('a 200 with %s rejects with reason server', async (_description, body) => {
  setResponse(200, body);

  await expect(createClient().verifyPurchase(null, 'token-1')).rejects.toMatchObject({
    reason: 'server',
  });
});

test('a closed connection rejects with reason network', async () => {
  sendResponse = (response) => response.destroy();

  await expect(createClient().getPackCatalog()).rejects.toMatchObject({ reason: 'network' });
});

test('a timeout rejects with reason network', async () => {
  sendResponse = () => undefined;

  await expect(createClient(200).getPackCatalog()).rejects.toMatchObject({
    reason: 'network',
    cause: expect.stringContaining('timeout'),
  });
});

test('the error for an oversized range does not contain the credential', async () => {
  sendResponse = (response) => response.writeHead(200).write('x'.repeat(2 * metadata.byteSize));

  const error = await createClient()
    .getPackRange(metadata, 'CODE-1', { offset: 0, byteCount: 5 })
    .catch((rejection: unknown) => rejection);

  expect(inspect(error, { depth: null })).not.toContain('CODE-1');
});

test('an error does not contain the token', async () => {
  setResponse(500, {});

  const error = await createClient()
    .verifyPurchase(null, 'token-1')
    .catch((rejection: unknown) => rejection);

  expect(error).toBeInstanceOf(BackendError);
  expect(inspect(error, { depth: null })).not.toContain('token-1');
});
