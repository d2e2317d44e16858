import type { Pack } from '../../src/schemas/pack';
import type { Packs } from '../content/pack/createPacks';
import { listStrings } from '../content/text/listStrings';
import { countWords } from '../content/text/words';

export const MAX_EXPORT_BYTE_COUNT = 5_160_000;
/** A shorter text, such as a term or a label, can also be one of the app's own strings. */
const MIN_DISTINCTIVE_WORD_COUNT = 6;
/** The app imports zod through `src/schemas/zod`. */
const FORBIDDEN_MODULE_PATTERN = /^(dev|test|node_modules\/zod)\//;

export interface Bundle {
  bytecode: Buffer;
  assetByteCount: number;
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
}

interface PackItem {
  /** For example `lessons[3]`. */
  path: string;
  texts: string[];
}

/** Hermes stores an ASCII string with one byte per character, and any other string as UTF-16. */
function containsString(bytecode: Buffer, text: string): boolean {
  const isAscii = /^\p{ASCII}*$/u.test(text);
  return bytecode.includes(Buffer.from(text, isAscii ? 'ascii' : 'utf16le'));
}

function findForbiddenModules({ modulePaths }: Bundle): string[] {
  return modulePaths
    .filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `contains the module ${modulePath}`);
}

function findExcessSize({ bytecode, assetByteCount }: Bundle): string[] {
  const byteCount = bytecode.length + assetByteCount;
  if (byteCount <= MAX_EXPORT_BYTE_COUNT) return [];
  return [`has ${byteCount} bytes with its assets, above the limit of ${MAX_EXPORT_BYTE_COUNT}`];
}

/** Covers every list of the pack, so that a new kind of content needs no change here. */
function listPackItems(pack: Pack): PackItem[] {
  return Object.entries(pack).flatMap(([key, value]) =>
    (Array.isArray(value) ? value : []).map((item, index) => ({
      path: `${key}[${index}]`,
      texts: listStrings(item).filter((text) => countWords(text) >= MIN_DISTINCTIVE_WORD_COUNT),
    })),
  );
}

function findPaidContent({ bytecode }: Bundle, { free, full }: Packs): string[] {
  const freeText = listStrings(free).join('\n');
  return listPackItems(full).flatMap(({ path, texts }) => {
    const leakedText = texts.find(
      (text) => !freeText.includes(text) && containsString(bytecode, text),
    );
    return leakedText === undefined ? [] : `contains paid text of ${path}: "${leakedText}"`;
  });
}

/** A positive control: after a format change, the other checks would pass by finding nothing. */
function findMissingContent({ bytecode, modulePaths }: Bundle, { free }: Packs): string[] {
  const problems = listPackItems(free)
    .filter(({ texts }) => !texts.every((text) => containsString(bytecode, text)))
    .map(({ path }) => `lacks free text of ${path}`);
  if (!modulePaths.includes('index.ts')) problems.push('lacks the module index.ts');
  return problems;
}

/** Returns one message per reason not to ship `bundle`. */
export function findBundleProblems(bundle: Bundle, packs: Packs): string[] {
  return [
    ...findForbiddenModules(bundle),
    ...findExcessSize(bundle),
    ...findPaidContent(bundle, packs),
    ...findMissingContent(bundle, packs),
  ];
}
