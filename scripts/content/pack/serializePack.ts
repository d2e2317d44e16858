import type { Pack } from '../../../src/schemas/pack';

/** Escapes all non-ASCII characters: at launch, decoding UTF-8 would take longer than parsing. */
export function serializePack(pack: Pack): string {
  return JSON.stringify(pack).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
