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

  expect([outageResponse.status, recoveryResponse.status]).toEqual([503, 200]);
});

test('SIGTERM ends the server with exit code 0', async () => {
  const server = await startServerProcess(database.url);

  expect(await server.stopProcess()).toBe(0);
});
