import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';

import { normalizeRestoreCode } from '../../src/domain/purchase/restoreCode';
import { purchaseReplySchema } from '../../src/schemas/api';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { signTransaction } from './marketplaceFixtures';
import { createTestDatabase, type TestDatabase } from './testDatabase';

let database: TestDatabase;
let firstServer: ServerProcess;
let secondServer: ServerProcess;

beforeAll(async () => {
  database = await createTestDatabase();
  [firstServer, secondServer] = await Promise.all([
    startServerProcess(database.url),
    startServerProcess(database.url),
  ]);
});

afterEach(() => database.endOutage());

afterAll(async () => {
  await Promise.all([firstServer.stopProcess(), secondServer.stopProcess()]);
  await database.dropDatabase();
});

async function unlockOrder(server: ServerProcess, token: string) {
  const response = await server.postJson('/purchase/verify', { token });
  const reply = purchaseReplySchema.parse(await response.json());
  if (!reply.fullUnlocked) {
    throw new Error(`Order ${reply.orderId} is locked`);
  }
  return reply;
}

test('concurrent verifications on two instances return one restore code', async () => {
  const token = signTransaction({ originalTransactionId: '1001' });

  const replies = await Promise.all(
    [firstServer, secondServer].flatMap((server) =>
      Array.from({ length: 20 }, () => unlockOrder(server, token)),
    ),
  );

  expect(new Set(replies.map((reply) => reply.restoreCode)).size).toBe(1);
});

test('one instance restores an order that another verified', async () => {
  const { orderId, restoreCode } = await unlockOrder(firstServer, signTransaction());

  const response = await secondServer.postJson('/purchase/restore', { orderId, restoreCode });

  expect(await response.json()).toEqual({ fullUnlocked: true, orderId, restoreCode });
});

test('the database holds no token, restore code or client address', async () => {
  const token = signTransaction();
  const { orderId, restoreCode } = await unlockOrder(firstServer, token);

  const content = JSON.stringify(await database.runQuery('SELECT * FROM orders'));

  expect(content).toContain(orderId);
  for (const privateValue of [token, restoreCode, normalizeRestoreCode(restoreCode), '127.0.0.1']) {
    expect(content).not.toContain(privateValue);
  }
});

test('verify gets 503 during a database outage', async () => {
  await database.startOutage();

  const response = await firstServer.postJson('/purchase/verify', { token: signTransaction() });

  expect(response.status).toBe(503);
});

test('the health check fails during a database outage and recovers after it', async () => {
  await database.startOutage();
  const outageResponse = await fetch(`${firstServer.url}/health`);
  await database.endOutage();
  const recoveryResponse = await fetch(`${firstServer.url}/health`);

  expect(outageResponse.status).toBe(503);
  expect(recoveryResponse.status).toBe(200);
});

describe('on SIGTERM', () => {
  let server: ServerProcess;

  /** Resolves to a keep-alive request whose body the server is waiting for. */
  async function startUpload() {
    const upload = request(`${server.url}/purchase/verify`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(upload, 'continue');
    return upload;
  }

  async function measureShutdownMs() {
    const startMs = performance.now();
    await server.stopProcess();
    return performance.now() - startMs;
  }

  beforeEach(async () => {
    server = await startServerProcess(database.url);
  });

  test('the server exits with code 0', async () => {
    expect(await server.stopProcess()).toBe(0);
  });

  test('the server answers a request in flight, and exits before its timeout', async () => {
    const upload = await startUpload();
    const shutdownMs = measureShutdownMs();
    await delay(500);

    upload.end(JSON.stringify({ token: signTransaction() }));
    const [response] = await once(upload, 'response');

    expect(response.statusCode).toBe(200);
    expect(await shutdownMs).toBeLessThan(8000);
  });

  test('a stalled upload delays the exit by less than 10 seconds', async () => {
    const connectionReset = once(await startUpload(), 'error');

    expect(await measureShutdownMs()).toBeLessThan(10_000);
    await connectionReset;
  });
});
