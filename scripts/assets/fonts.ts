import { readFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

export const FONT_SOURCES = [
  {
    fileName: 'Inter-Regular.ttf',
    sourceModule: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  },
  {
    fileName: 'Inter-SemiBold.ttf',
    sourceModule: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  },
  {
    fileName: 'Inter-ExtraBold.ttf',
    sourceModule: '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf',
  },
];

function createCharacterRange(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

/** A character outside this set is rendered in the system font. */
const SUBSET_CHARACTERS = [
  createCharacterRange(0x20, 0x7e), // Basic Latin
  createCharacterRange(0xa0, 0x17f), // Latin-1 Supplement and Latin Extended-A
  'ȘșȚț', // Romanian
  'ẞ„“”‚‘’‹›–—…•‰', // German typography
  '\u2009\u202f\u2010\u2011', // Thin space, narrow no-break space, hyphen, non-breaking hyphen
  '€™←↑→↓≈≤≥−',
].join('');

const SUBSET_OPTIONS = { targetFormat: 'sfnt' as const, keepFeatures: ['kern', 'tnum'] };

export async function createLatinSubset(sourceModule: string): Promise<Buffer> {
  const sourceFont = await readFile(require.resolve(sourceModule));
  return subsetFont(sourceFont, SUBSET_CHARACTERS, SUBSET_OPTIONS);
}
