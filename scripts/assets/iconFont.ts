import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import ioniconsGlyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

/** Code point by icon name. */
type GlyphMap = Record<string, number>;

const FONT_MODULE = '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

/** Returns the text of all TypeScript files in `directory`, except tests. */
export function readSourceText(directory: string): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'))
    .join('\n');
}

/**
 * Selects the icons whose name is a string literal in `sourceText`. An unrelated literal only adds
 * a glyph, and a name that is missed fails the type check, since `IconName` derives from the result.
 */
export function selectUsedGlyphs(sourceText: string): GlyphMap {
  const literals = new Set(sourceText.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  return Object.fromEntries(
    Object.entries(ioniconsGlyphMap).filter(([name]) => literals.has(name)),
  );
}

export function createIconFont(glyphMap: GlyphMap): Promise<Buffer> {
  const sourceFont = readFileSync(require.resolve(FONT_MODULE));
  const characters = String.fromCodePoint(...Object.values(glyphMap));
  return subsetFont(sourceFont, characters, { targetFormat: 'sfnt' });
}
