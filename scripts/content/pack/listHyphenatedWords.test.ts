import { createHyphenator } from '../../../src/domain/content/hyphenation';
import { listHyphenatedWords } from './listHyphenatedWords';

test('only the long words of a text are displayed with soft hyphens', () => {
  const text = 'Das Berufsbildungsgesetz regelt die Ausbildung.';
  const hyphenateText = createHyphenator(listHyphenatedWords(text));
  expect(hyphenateText(text).replaceAll('\u00ad', '-')).toBe(
    'Das Berufs-bil-dungs-gesetz regelt die Ausbildung.',
  );
});
