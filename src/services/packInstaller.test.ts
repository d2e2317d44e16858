import { Buffer } from 'node:buffer';
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  createMemoryPackFileStorage,
  type MemoryPackFileStorage,
} from '../../test/memoryPackFileStorage';
import { createFullPack } from '../../test/packFixture';
import type { PackMetadata } from '../schemas/api';
import { createBackendClient } from './backendClient';
import {
  deleteOtherPacks,
  downloadPack,
  getPackFileName,
  MAX_PACK_BYTE_SIZE,
  RANGE_BYTE_SIZE,
  readInstalledPack,
} from './packInstaller';

const fullPack = createFullPack(2);
const FAULT_OFFSET = 2 * RANGE_BYTE_SIZE;

let servedBytes: Buffer;
let metadata: PackMetadata;
let packFileStorage: MemoryPackFileStorage;
let requestedOffsets: number[];
/** Replaces the response to the next request that starts at `FAULT_OFFSET`. */
let sendFault: ((response: ServerResponse, rangeBytes: Buffer) => void) | null;

// Without an idle timeout, a slow test cannot reuse a connection that the server is closing.
const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
  const [start = 0, end = 0] = request.headers.range?.match(/\d+/g)?.map(Number) ?? [];
  const rangeBytes = servedBytes.subarray(start, end + 1);
  requestedOffsets.push(start);
  if (sendFault && start === FAULT_OFFSET) {
    sendFault(response, rangeBytes);
    sendFault = null;
  } else {
    response.writeHead(206).end(rangeBytes);
  }
});

const calculateSha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

function createServices(timeoutMs?: number) {
  const { port } = server.address() as AddressInfo;
  return {
    backendClient: createBackendClient(`http://127.0.0.1:${port}`, timeoutMs),
    packFileStorage,
    cryptography: {
      createUuid: randomUUID,
      calculateSha256: async (bytes: Uint8Array) => calculateSha256(bytes),
    },
  };
}

function serveText(text: string) {
  servedBytes = Buffer.from(text);
  metadata = {
    version: 2,
    questionCount: 1000,
    byteSize: servedBytes.length,
    checksum: calculateSha256(servedBytes),
  };
}

function flipFirstByte(bytes: Buffer): Buffer {
  const copy = Buffer.from(bytes);
  copy.writeUInt8(copy.readUInt8(0) ^ 1);
  return copy;
}

const runDownload = (timeoutMs?: number) =>
  downloadPack(createServices(timeoutMs), metadata, 'CODE-1', jest.fn());
const storeBytes = (bytes: Buffer) => packFileStorage.appendBytes(getPackFileName(metadata), bytes);
const getStoredByteSize = () => packFileStorage.getByteSize(getPackFileName(metadata));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());
beforeEach(() => {
  serveText(JSON.stringify(fullPack));
  packFileStorage = createMemoryPackFileStorage();
  requestedOffsets = [];
  sendFault = null;
});

describe('downloadPack', () => {
  test('returns the pack', async () => {
    expect(await runDownload()).toEqual(fullPack);
  });

  test('reports progress for every range, from 0 to the byte size', async () => {
    const onProgress = jest.fn();

    await downloadPack(createServices(), metadata, 'CODE-1', onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([...requestedOffsets, metadata.byteSize]);
  });

  test('rejects a pack over 20 MB without a request', async () => {
    metadata.byteSize = MAX_PACK_BYTE_SIZE + 1;

    await expect(runDownload()).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(requestedOffsets).toEqual([]);
  });

  test('leaves the installed pack readable when an update fails', async () => {
    await runDownload();
    const installedMetadata = metadata;
    serveText('{}');

    await expect(runDownload()).rejects.toMatchObject({ reason: 'corrupt' });
    expect(await readInstalledPack(createServices(), installedMetadata)).toEqual(fullPack);
  });
});

describe('downloadPack with a stored file', () => {
  test('resumes from the file size after a kill during a write', async () => {
    await storeBytes(servedBytes.subarray(0, 100_001));

    expect(await runDownload()).toEqual(fullPack);
    expect(Math.min(...requestedOffsets)).toBe(100_001);
  });

  test('makes no request if the file is complete', async () => {
    await storeBytes(servedBytes);

    expect(await runDownload()).toEqual(fullPack);
    expect(requestedOffsets).toEqual([]);
  });

  test.each([
    ['a damaged partial file', () => flipFirstByte(servedBytes.subarray(0, 1000))],
    ['a damaged complete file', () => flipFirstByte(servedBytes)],
    ['an oversized file', () => Buffer.concat([servedBytes, Buffer.from(' ')])],
  ])('replaces %s', async (_description, createBytes) => {
    await storeBytes(createBytes());

    expect(await runDownload()).toEqual(fullPack);
  });

  test('restarts if the server answers the resume with 416', async () => {
    await storeBytes(servedBytes.subarray(0, FAULT_OFFSET));
    sendFault = (response) => response.writeHead(416).end();

    expect(await runDownload()).toEqual(fullPack);
    expect(requestedOffsets.slice(0, 2)).toEqual([FAULT_OFFSET, 0]);
  });
});

describe('downloadPack with a faulty response', () => {
  test('keeps the completed ranges when the connection drops', async () => {
    sendFault = (response, rangeBytes) =>
      response.writeHead(206).write(rangeBytes.subarray(0, 100), () => response.destroy());

    await expect(runDownload()).rejects.toMatchObject({ reason: 'network' });
    expect(await getStoredByteSize()).toBe(FAULT_OFFSET);
  });

  test('times out when the response body stalls', async () => {
    // The stalled request is the only one, so no healthy request has to beat the timeout.
    await storeBytes(servedBytes.subarray(0, FAULT_OFFSET));
    sendFault = (response, rangeBytes) =>
      response.writeHead(206).write(rangeBytes.subarray(0, 100));

    await expect(runDownload(1500)).rejects.toMatchObject({ reason: 'network' });
    expect(await getStoredByteSize()).toBe(FAULT_OFFSET);
  });

  test('replaces the partial file with a 200 response to a Range request', async () => {
    sendFault = (response) => response.writeHead(200).end(servedBytes);

    expect(await runDownload()).toEqual(fullPack);
    expect(requestedOffsets).toEqual([0, RANGE_BYTE_SIZE, FAULT_OFFSET]);
  });

  test.each([
    ['the HTML of a captive portal', 200, () => '<html>Sign in</html>', 'server'],
    ['a file longer than announced', 200, () => Buffer.alloc(metadata.byteSize + 1), 'server'],
    ['a range longer than requested', 206, () => Buffer.alloc(RANGE_BYTE_SIZE + 1), 'server'],
    ['an empty range', 206, () => '', 'server'],
    ['a refused credential', 403, () => '{}', 'refused'],
    ['a withdrawn version', 404, () => '{}', 'notFound'],
  ])('rejects %s and keeps the partial file', async (_description, status, createBody, reason) => {
    sendFault = (response) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(createBody());

    await expect(runDownload()).rejects.toMatchObject({ reason });
    expect(await getStoredByteSize()).toBe(FAULT_OFFSET);
  });

  test('aborts an unfinished response once it exceeds the announced size', async () => {
    sendFault = (response) => response.writeHead(200).write(Buffer.alloc(2 * metadata.byteSize));

    await expect(runDownload()).rejects.toMatchObject({ reason: 'server' });
  });

  test('discards the file if the server has fewer bytes than announced', async () => {
    sendFault = (response) => response.writeHead(416).end();

    await expect(runDownload()).rejects.toMatchObject({ reason: 'corrupt' });
    expect(packFileStorage.files.size).toBe(0);
  });

  test('discards the file after a flipped byte', async () => {
    sendFault = (response, rangeBytes) => response.writeHead(206).end(flipFirstByte(rangeBytes));

    await expect(runDownload()).rejects.toMatchObject({ reason: 'corrupt' });
    expect(packFileStorage.files.size).toBe(0);
  });

  test.each([
    ['invalid JSON', '{'],
    ['a schema violation', JSON.stringify({ ...fullPack, topics: null })],
    ['another tier', JSON.stringify({ ...fullPack, tier: 'FREE' })],
    ['another version', JSON.stringify({ ...fullPack, version: 3 })],
    ['another count', JSON.stringify({ ...fullPack, questions: fullPack.questions.slice(1) })],
  ])('discards a file with a matching checksum but %s', async (_description, text) => {
    serveText(text);

    await expect(runDownload()).rejects.toMatchObject({ reason: 'corrupt' });
    expect(packFileStorage.files.size).toBe(0);
  });
});

describe('downloadPack on a full disk', () => {
  beforeEach(() => {
    const { appendBytes } = packFileStorage;
    jest.spyOn(packFileStorage, 'appendBytes').mockImplementationOnce(async (fileName, bytes) => {
      await appendBytes(fileName, bytes.subarray(0, 500));
      throw new Error('ENOSPC');
    });
  });

  test('rejects with reason storage', async () => {
    await expect(runDownload()).rejects.toMatchObject({ reason: 'storage' });
  });

  test('resumes after the partial write once there is space', async () => {
    await expect(runDownload()).rejects.toThrow();

    expect(await runDownload()).toEqual(fullPack);
    expect(requestedOffsets.slice(0, 2)).toEqual([0, 500]);
  });
});

test('downloadPack replaces an earlier file that cannot be read', async () => {
  await storeBytes(servedBytes);
  jest.spyOn(packFileStorage, 'readBytes').mockRejectedValueOnce(new Error('I/O error'));

  expect(await runDownload()).toEqual(fullPack);
});

describe('readInstalledPack', () => {
  test('returns an intact pack', async () => {
    await storeBytes(servedBytes);

    expect(await readInstalledPack(createServices(), metadata)).toEqual(fullPack);
  });

  test.each(['getByteSize', 'readText'])('keeps the cause of a failed %s', async (name) => {
    const cause = new Error('I/O error');
    await storeBytes(servedBytes);
    jest.spyOn(packFileStorage, name).mockRejectedValue(cause);

    await expect(readInstalledPack(createServices(), metadata)).rejects.toHaveProperty(
      'cause',
      cause,
    );
  });

  test('returns null for a missing file', async () => {
    expect(await readInstalledPack(createServices(), metadata)).toBeNull();
  });

  test('returns null for a file that is not JSON', async () => {
    await storeBytes(flipFirstByte(servedBytes));

    expect(await readInstalledPack(createServices(), metadata)).toBeNull();
  });
});

describe('deleteOtherPacks', () => {
  beforeEach(async () => {
    await storeBytes(servedBytes);
    await packFileStorage.appendBytes(getPackFileName({ ...metadata, version: 1 }), servedBytes);
  });

  test('keeps only the file that the metadata names', async () => {
    await deleteOtherPacks(createServices(), metadata);

    expect(await packFileStorage.listFiles()).toEqual([getPackFileName(metadata)]);
  });

  test('deletes every file if the metadata is null', async () => {
    await deleteOtherPacks(createServices(), null);

    expect(await packFileStorage.listFiles()).toEqual([]);
  });
});
