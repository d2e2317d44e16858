import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import type { PackCatalog, PackMetadata } from '../../../src/schemas/api';
import { packFileSchema } from '../../../src/schemas/pack';
import { describeError, UnavailableError } from '../errors';

/** A schema error lists every violation, which can be thousands. */
const MAX_REASON_LENGTH = 1000;

type Tier = keyof PackCatalog;

export function getPackFileName(tier: Tier, version: number): string {
  return `${tier}-${version}.json`;
}

/** Returns the tier's pack files, from the highest version to the lowest. */
function sortPackFileNames(fileNames: string[], tier: Tier): string[] {
  const pattern = new RegExp(`^${tier}-([1-9]\\d{0,14})\\.json$`);
  return fileNames
    .flatMap((fileName) => pattern.exec(fileName)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first)
    .map((version) => getPackFileName(tier, version));
}

function parsePackMetadata(fileName: string, bytes: Buffer): PackMetadata {
  const pack = packFileSchema.parse(JSON.parse(bytes.toString('utf8')));
  if (fileName !== getPackFileName(pack.tier === 'FULL' ? 'full' : 'free', pack.version)) {
    throw new Error(`The file holds tier ${pack.tier}, version ${pack.version}`);
  }
  return {
    version: pack.version,
    questionCount: pack.questions.length,
    byteSize: bytes.length,
    checksum: createHash('sha256').update(bytes).digest('hex'),
  };
}

/**
 * Returns a function that describes the latest valid pack of each tier. It lists `packDirectory` on
 * every call, so a new pack needs no restart. Each file is parsed once until it changes.
 */
export function createCatalogReader(
  packDirectory: string,
  logError: (message: string) => void,
): () => Promise<PackCatalog> {
  // Holds promises, so that concurrent calls share one read.
  const cache = new Map<string, { fingerprint: string; metadata: Promise<PackMetadata | null> }>();

  /** Resolves to null for an invalid pack. A failed read is not cached. */
  async function readMetadata(fileName: string): Promise<PackMetadata | null> {
    const bytes = await readFile(path.join(packDirectory, fileName)).catch((error: unknown) => {
      cache.delete(fileName);
      throw error;
    });
    try {
      return parsePackMetadata(fileName, bytes);
    } catch (error) {
      const reason = describeError(error).slice(0, MAX_REASON_LENGTH);
      logError(`Ignoring the invalid pack ${fileName}: ${reason}`);
      return null;
    }
  }

  async function getMetadata(fileName: string): Promise<PackMetadata | null> {
    const { size, mtimeMs } = await stat(path.join(packDirectory, fileName));
    const fingerprint = `${size}:${mtimeMs}`;
    const cached = cache.get(fileName);
    if (cached?.fingerprint === fingerprint) {
      return cached.metadata;
    }
    const metadata = readMetadata(fileName);
    cache.set(fileName, { fingerprint, metadata });
    return metadata;
  }

  async function getLatestMetadata(fileNames: string[], tier: Tier): Promise<PackMetadata> {
    for (const fileName of sortPackFileNames(fileNames, tier)) {
      try {
        const metadata = await getMetadata(fileName);
        if (metadata) {
          return metadata;
        }
      } catch (error) {
        logError(`Ignoring the unreadable pack ${fileName}: ${describeError(error)}`);
      }
    }
    throw new Error(`No valid pack matches ${tier}-<version>.json`);
  }

  return async function readCatalog() {
    try {
      const fileNames = await readdir(packDirectory);
      return {
        free: await getLatestMetadata(fileNames, 'free'),
        full: await getLatestMetadata(fileNames, 'full'),
      };
    } catch (error) {
      throw new UnavailableError(
        `Cannot read the packs in ${packDirectory}: ${describeError(error)}`,
        { cause: error },
      );
    }
  };
}
