import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { packCatalogSchema } from '../../src/schemas/api';
import { createFullPack } from '../../test/packFixture';
import { UnavailableError } from '../src/errors';
import { GOOGLE_TOKEN } from './marketplaceFixtures';
import { createTestBackend, type TestBackend } from './testBackend';

let backend: TestBackend;

beforeEach(async () => {
  backend = await createTestBackend();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await backend.close();
});

const RANGE_BYTES = 64 * 1024;

async function fetchCatalog() {
  return packCatalogSchema.parse((await backend.app.inject('/pack/free/meta')).json());
}

describe('GET /pack/free/meta', () => {
  test('describes both packs', async () => {
    expect(await fetchCatalog()).toMatchObject({
      free: { version: 1, questionCount: 30 },
      full: { version: 1, questionCount: 1000 },
    });
  });

  test('finds the numerically highest version without a restart', async () => {
    await fetchCatalog();
    backend.packDirectory.publishVersion(10);
    backend.packDirectory.publishVersion(9);

    expect((await fetchCatalog()).full.version).toBe(10);
  });

  test('ignores other files', async () => {
    backend.packDirectory.writeFile('full-2.json.partial', '{');
    backend.packDirectory.writeFile('free.json', '{');

    expect((await fetchCatalog()).full.version).toBe(1);
  });

  test.each([
    ['is truncated', '{'],
    ['holds another version', JSON.stringify(createFullPack(1))],
  ])('keeps the previous version if the latest file %s', async (_description, content) => {
    backend.packDirectory.writeFile('full-2.json', content);

    expect((await fetchCatalog()).full.version).toBe(1);
  });

  test('keeps the previous version if the latest file cannot be read', async () => {
    await fs.mkdir(path.join(backend.packDirectory.path, 'full-2.json'));

    expect((await fetchCatalog()).full.version).toBe(1);
  });

  test('announces an invalid file once it is repaired', async () => {
    backend.packDirectory.writeFile('full-2.json', '{');
    await fetchCatalog();

    backend.packDirectory.publishVersion(2);

    expect((await fetchCatalog()).full.version).toBe(2);
  });

  test('logs an invalid file once', async () => {
    backend.packDirectory.writeFile('full-2.json', '{');

    await fetchCatalog();
    await fetchCatalog();

    expect(backend.logLines.filter((line) => line.includes('full-2.json'))).toHaveLength(1);
  });

  test('reads each pack once for 100 concurrent requests', async () => {
    const readFile = jest.spyOn(fs, 'readFile');

    await Promise.all(Array.from({ length: 100 }, fetchCatalog));

    expect(readFile).toHaveBeenCalledTimes(2);
  });

  test('reads a file again after a failed read', async () => {
    jest.spyOn(fs, 'readFile').mockRejectedValueOnce(new Error('EMFILE'));
    await backend.app.inject('/pack/free/meta');

    expect((await fetchCatalog()).free.version).toBe(1);
  });

  test('gets 503 during a database outage, so that the app sells nothing', async () => {
    jest
      .spyOn(backend.repository, 'checkConnection')
      .mockRejectedValue(new UnavailableError('Database query failed'));

    expect((await backend.app.inject('/pack/free/meta')).statusCode).toBe(503);
  });
});

describe('GET /pack/full', () => {
  test('the concatenated ranges have the published checksum', async () => {
    const { byteSize, checksum } = (await fetchCatalog()).full;
    const hash = createHash('sha256');

    for (let offset = 0; offset < byteSize; offset += RANGE_BYTES) {
      const range = `bytes=${offset}-${offset + RANGE_BYTES - 1}`;
      hash.update((await backend.downloadPack(GOOGLE_TOKEN, { range })).rawPayload);
    }

    expect(hash.digest('hex')).toBe(checksum);
  });

  test('a range gets 206 with Content-Range and an ETag', async () => {
    const { byteSize } = (await fetchCatalog()).full;

    const response = await backend.downloadPack(GOOGLE_TOKEN, { range: 'bytes=10-19' });

    expect(response).toMatchObject({
      statusCode: 206,
      headers: { 'content-range': `bytes 10-19/${byteSize}`, etag: expect.any(String) },
    });
  });

  test('a range past the end gets 416 with the size', async () => {
    const { byteSize } = (await fetchCatalog()).full;

    const response = await backend.downloadPack(GOOGLE_TOKEN, { range: `bytes=${byteSize}-` });

    expect(response).toMatchObject({
      statusCode: 416,
      headers: { 'content-range': `bytes */${byteSize}` },
    });
  });

  test('forbids caches to store the pack', async () => {
    const response = await backend.downloadPack(GOOGLE_TOKEN);

    expect(response.headers['cache-control']).toContain('no-store');
  });

  test('accepts a restore code', async () => {
    const restoreCode = await backend.getRestoreCode(GOOGLE_TOKEN);

    expect((await backend.downloadPack(restoreCode)).statusCode).toBe(200);
  });

  test('accepts a verified token during a marketplace outage', async () => {
    await backend.verifyPurchase(GOOGLE_TOKEN);
    backend.googlePlay.failure = { status: 500, reason: 'backendError' };

    expect((await backend.downloadPack(GOOGLE_TOKEN)).statusCode).toBe(200);
  });

  test('a request without a credential gets 403', async () => {
    expect((await backend.app.inject('/pack/full?version=1')).statusCode).toBe(403);
  });

  test('an unknown restore code gets 403', async () => {
    expect((await backend.downloadPack('0000-0000-0000-0000')).statusCode).toBe(403);
  });

  test('an unknown version gets 404', async () => {
    expect((await backend.downloadPack(GOOGLE_TOKEN, {}, '2')).statusCode).toBe(404);
  });

  test.each(['', '0', '1.5', '../free-1'])('the version "%s" gets 400', async (version) => {
    expect((await backend.downloadPack(GOOGLE_TOKEN, {}, version)).statusCode).toBe(400);
  });
});

test('a pack is not served under its file name', async () => {
  expect((await backend.app.inject('/full-1.json')).statusCode).toBe(404);
});

describe('GET /health', () => {
  test('reports ok', async () => {
    expect((await backend.app.inject('/health')).json()).toEqual({ status: 'ok' });
  });

  test('gets 503 without packs', async () => {
    backend.packDirectory.removeDirectory();

    expect((await backend.app.inject('/health')).statusCode).toBe(503);
  });
});
