import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { FONT_SOURCES, createLatinSubset } from './fonts';
import { createIconFont, readSourceText, selectUsedGlyphs } from './iconFont';
import { listHyphenatedInterfaceWords } from './interfaceWords';
import { collectLicenses } from './licenses';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/generated');

function writeAsset(fileName: string, content: string | Buffer): Promise<void> {
  return writeFile(path.join(OUTPUT_DIRECTORY, fileName), content);
}

async function buildAssets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { fileName, sourceModule } of FONT_SOURCES) {
    await writeAsset(fileName, await createLatinSubset(sourceModule));
  }
  const glyphMap = selectUsedGlyphs(readSourceText(path.join(PROJECT_ROOT, 'src')));
  await writeAsset('Ionicons-Subset.ttf', await createIconFont(glyphMap));
  await writeAsset('glyphMap.json', JSON.stringify(glyphMap));
  await writeAsset('interfaceWords.json', JSON.stringify(listHyphenatedInterfaceWords()));
  const licenses = collectLicenses(PROJECT_ROOT);
  await writeAsset('licenses.json', JSON.stringify(licenses));
  console.log(
    `Wrote ${FONT_SOURCES.length} fonts, ${Object.keys(glyphMap).length} icons and ${licenses.packages.length} license notices to assets/generated.`,
  );
}

void buildAssets();
