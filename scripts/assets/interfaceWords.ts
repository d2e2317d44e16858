import { germanTexts } from '../../src/i18n/de';
import { createVocabulary } from '../content/hyphenation/compounds';
import { listHyphenatedWords } from '../content/hyphenation/listHyphenatedWords';
import { listStrings } from '../content/text/listStrings';

/** Returns the long words of the German interface in the form of a pack's `hyphenatedWords`. */
export function listHyphenatedInterfaceWords(): string[] {
  const text = listStrings(germanTexts).join(' ');
  return listHyphenatedWords(text, createVocabulary(text));
}
