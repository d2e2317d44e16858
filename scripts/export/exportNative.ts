import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXAMPLE_BUILD_VARIABLES } from '../../config/exampleBuildVariables';
import { type Pack, packSchema } from '../../src/schemas/pack';
import { EXPO_CLI_PATH, EXPO_OFFLINE_VARIABLES } from '../expoCli';
import { type Bundle, findBundleProblems } from './bundleChecks';
import { PLATFORMS, readPlatformExport } from './platformExport';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const PACK_DIRECTORY = path.join(PROJECT_ROOT, 'content/dist');

function exportBundles(): void {
  const cliArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    // The example values do not reach the bundles: only the native build embeds the configuration.
    env: { ...process.env, ...EXPO_OFFLINE_VARIABLES, ...EXAMPLE_BUILD_VARIABLES },
  });
}

function readPack(fileName: string): Pack {
  return packSchema.parse(JSON.parse(readFileSync(path.join(PACK_DIRECTORY, fileName), 'utf8')));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function formatExportSize({ bytecode, assetByteCount }: Bundle): string {
  const total = formatMegabytes(bytecode.length + assetByteCount);
  return `${total} (bytecode ${formatMegabytes(bytecode.length)}, assets ${formatMegabytes(assetByteCount)})`;
}

const free = readPack('bundled.json');
const full = readPack(`full-${free.version}.json`);
exportBundles();
for (const platform of PLATFORMS) {
  const platformExport = readPlatformExport(OUTPUT_DIRECTORY, platform);
  console.log(`Size of the ${platform} export: ${formatExportSize(platformExport)}`);
  for (const problem of findBundleProblems(platformExport, { free, full })) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}
