import { upgradePack } from '../domain/content/packUpgrade';
import { parseJson } from '../utils/json';
import type { PackMetadata } from '../schemas/api';
import { packFileSchema, type Pack, type PackFile } from '../schemas/pack';
import type { Services } from './services';

export const MAX_PACK_BYTE_SIZE = 20 * 1000 * 1000;
/** Small enough to arrive within the request timeout on a slow mobile connection. */
export const RANGE_BYTE_SIZE = 64 * 1024;

type PackServices = Pick<Services, 'backendClient' | 'packFileStorage' | 'cryptography'>;

export class PackError extends Error {
  /** `corrupt`: the file does not match its metadata or the schema. `storage`: file I/O failed. */
  readonly reason: 'tooLarge' | 'corrupt' | 'storage' | 'noNewerPack';

  constructor(reason: PackError['reason'], message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export function getPackFileName({ version, checksum }: PackMetadata): string {
  return `full-${version}-${checksum}.json`;
}

function throwStorageError(error: unknown): never {
  throw new PackError('storage', 'Pack file I/O failed', { cause: error });
}

export async function matchesChecksum(
  { packFileStorage, cryptography }: PackServices,
  metadata: PackMetadata,
): Promise<boolean> {
  const bytes = await packFileStorage.readBytes(getPackFileName(metadata));
  return (await cryptography.calculateSha256(bytes)) === metadata.checksum;
}

/** Appends the bytes from `startOffset` onward, and returns whether the checksum then matches. */
async function downloadFromOffset(
  services: PackServices,
  metadata: PackMetadata,
  credential: string,
  startOffset: number,
  onProgress: (receivedBytes: number) => void,
): Promise<boolean> {
  const { backendClient, packFileStorage } = services;
  const fileName = getPackFileName(metadata);
  let offset = startOffset;
  while (offset < metadata.byteSize) {
    onProgress(offset);
    const byteCount = Math.min(RANGE_BYTE_SIZE, metadata.byteSize - offset);
    const reply = await backendClient.getPackRange(metadata, credential, { offset, byteCount });
    if (reply.kind === 'unsatisfiable') return false;
    if (reply.kind === 'complete') {
      await packFileStorage.deleteFile(fileName).catch(throwStorageError);
      offset = 0;
    }
    await packFileStorage.appendBytes(fileName, reply.bytes).catch(throwStorageError);
    offset += reply.bytes.length;
  }
  // An earlier file that cannot be read counts as damaged, so that the caller replaces it.
  return matchesChecksum(services, metadata).catch((error: unknown) =>
    startOffset > 0 ? false : throwStorageError(error),
  );
}

/** Returns null unless `text` is the full pack that `metadata` describes. */
function parseFullPack(text: string, metadata: PackMetadata): Pack | null {
  const { data: pack } = packFileSchema.safeParse(parseJson(text));
  if (!pack) return null;
  const matchesMetadata =
    pack.tier === 'FULL' &&
    pack.version === metadata.version &&
    pack.questions.length === metadata.questionCount;
  return matchesMetadata ? upgradePack(pack) : null;
}

/**
 * Downloads and validates the full pack, resuming a partial file. No other pack file is touched:
 * the caller installs the pack atomically by storing `metadata` afterwards.
 *
 * Rejects with a `BackendError` or a `PackError`. The file is kept for the next call unless the
 * reason is `corrupt`. Calls for the same `metadata` must not overlap.
 */
export async function downloadPack(
  services: PackServices,
  metadata: PackMetadata,
  credential: string,
  onProgress: (receivedBytes: number) => void,
): Promise<Pack> {
  if (metadata.byteSize > MAX_PACK_BYTE_SIZE) {
    throw new PackError('tooLarge', `byteSize ${metadata.byteSize} exceeds ${MAX_PACK_BYTE_SIZE}`);
  }
  const { packFileStorage } = services;
  const fileName = getPackFileName(metadata);
  const deleteFile = (): Promise<void> =>
    packFileStorage.deleteFile(fileName).catch(throwStorageError);

  const startOffset = await packFileStorage.getByteSize(fileName).catch(throwStorageError);
  let isIntact = await downloadFromOffset(services, metadata, credential, startOffset, onProgress);
  if (!isIntact && startOffset > 0) {
    // The previously stored bytes may be the damaged ones, so restart once without them.
    await deleteFile();
    isIntact = await downloadFromOffset(services, metadata, credential, 0, onProgress);
  }
  if (!isIntact) {
    await deleteFile();
    throw new PackError('corrupt', `${fileName} does not match its checksum`);
  }
  onProgress(metadata.byteSize);

  const text = await packFileStorage.readText(fileName).catch(throwStorageError);
  const pack = parseFullPack(text, metadata);
  if (!pack) {
    await deleteFile();
    throw new PackError('corrupt', `${fileName} does not match the pack schema or its metadata`);
  }
  return pack;
}

/**
 * Returns null if the file is missing, has another size or is not JSON. It checks neither the schema,
 * which `downloadPack` did, nor the checksum. Rejects with a `PackError` if the read fails.
 */
export async function readInstalledPack(
  services: PackServices,
  metadata: PackMetadata,
): Promise<Pack | null> {
  const { packFileStorage } = services;
  const fileName = getPackFileName(metadata);
  const byteSize = await packFileStorage.getByteSize(fileName).catch(throwStorageError);
  if (byteSize !== metadata.byteSize) return null;
  const text = await packFileStorage.readText(fileName).catch(throwStorageError);
  const file = parseJson(text) as PackFile | undefined;
  return file ? upgradePack(file) : null;
}

/** Deletes every pack file, partial downloads included, except the one that `metadata` names. */
export async function deleteOtherPacks(
  { packFileStorage }: PackServices,
  metadata: PackMetadata | null,
): Promise<void> {
  const retainedFileName = metadata && getPackFileName(metadata);
  const fileNames = await packFileStorage.listFiles().catch(throwStorageError);
  for (const fileName of fileNames.filter((name) => name !== retainedFileName)) {
    await packFileStorage.deleteFile(fileName).catch(throwStorageError);
  }
}
