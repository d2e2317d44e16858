import { createHyphenator, LONG_WORD_PATTERN } from '../../src/domain/content/hyphenation';
import { germanTexts } from '../../src/i18n/de';
import { listStrings } from '../content/text/listStrings';
import { listHyphenatedInterfaceWords } from './interfaceWords';

test('every long word of the German interface gets soft hyphens', () => {
  const hyphenateText = createHyphenator(listHyphenatedInterfaceWords());
  const textWithoutPlaceholders = listStrings(germanTexts)
    .join(' ')
    .replace(/\{\{.*?\}\}/g, '');

  expect(hyphenateText(textWithoutPlaceholders).match(LONG_WORD_PATTERN)).toBeNull();
});
