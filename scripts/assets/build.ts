import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { FONT_SOURCES, createLatinSubset } from './fonts';
import { collectLicenses } from './licenses';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/generated');

async function buildAssets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { fileName, sourceModule } of FONT_SOURCES) {
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await createLatinSubset(sourceModule));
  }
  const licenses = collectLicenses(PROJECT_ROOT);
  await writeFile(path.join(OUTPUT_DIRECTORY, 'licenses.json'), JSON.stringify(licenses));
  console.log(
    `Wrote ${FONT_SOURCES.length} fonts and ${licenses.packages.length} license notices to assets/generated.`,
  );
}

void buildAssets();
