import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod/mini';

import type { Bundle } from './bundleChecks';

export const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Reads the output of `expo export --source-maps` for `platform`. */
export function readPlatformExport(
  outputDirectory: string,
  platform: (typeof PLATFORMS)[number],
): Bundle {
  const metadata = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const bundlePath = path.join(outputDirectory, bundle);
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  const assetPaths = new Set(assets.map((asset) => path.join(outputDirectory, asset.path)));
  return {
    bytecode: readFileSync(bundlePath),
    modulePaths: sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, '')),
    assetByteCount: [...assetPaths].reduce((sum, assetPath) => sum + statSync(assetPath).size, 0),
  };
}
