import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import type { PackCatalog, PackMetadata } from '../../../src/schemas/api';
import { packSchema } from '../../../src/schemas/pack';
import { describeError, UnavailableError } from '../errors';

type Tier = keyof PackCatalog;

export function getPackFileName(tier: Tier, version: number): string {
  return `${tier}-${version}.json`;
}

function findLatestFileName(fileNames: string[], tier: Tier): string {
  const pattern = new RegExp(`^${tier}-([1-9]\\d*)\\.json$`);
  const versions = fileNames.flatMap((fileName) => pattern.exec(fileName)?.[1] ?? []).map(Number);
  if (versions.length === 0) {
    throw new Error(`No file matches ${tier}-<version>.json`);
  }
  return getPackFileName(tier, Math.max(...versions));
}

async function readPackMetadata(filePath: string): Promise<PackMetadata> {
  const bytes = await readFile(filePath);
  const pack = packSchema.parse(JSON.parse(bytes.toString('utf8')));
  const fileName = path.basename(filePath);
  if (fileName !== getPackFileName(pack.tier === 'FULL' ? 'full' : 'free', pack.version)) {
    throw new Error(`${fileName} holds tier ${pack.tier}, version ${pack.version}`);
  }
  return {
    version: pack.version,
    questionCount: pack.questions.length,
    byteSize: bytes.length,
    checksum: createHash('sha256').update(bytes).digest('hex'),
  };
}

/**
 * Returns a function that describes the latest pack of each tier. It lists `packDirectory` on every
 * call, so a new pack needs no restart, and reads a file again only after a change.
 */
export function createCatalogReader(packDirectory: string): () => Promise<PackCatalog> {
  const cache = new Map<Tier, { fingerprint: string; metadata: PackMetadata }>();

  async function getLatestMetadata(fileNames: string[], tier: Tier): Promise<PackMetadata> {
    const filePath = path.join(packDirectory, findLatestFileName(fileNames, tier));
    const { size, mtimeMs } = await stat(filePath);
    const fingerprint = `${filePath}:${size}:${mtimeMs}`;
    const cached = cache.get(tier);
    if (cached?.fingerprint === fingerprint) {
      return cached.metadata;
    }
    const metadata = await readPackMetadata(filePath);
    cache.set(tier, { fingerprint, metadata });
    return metadata;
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
      );
    }
  };
}
