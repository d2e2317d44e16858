import { countWords, createWordPattern } from './words';

test('does not count a section sign or a dash as a word', () => {
  expect(countWords('§ 22 – die Kündigung')).toBe(3);
});

test('counts a hyphenated compound as one word', () => {
  expect(countWords('Vier-Stufen-Methode')).toBe(1);
});

test('a word pattern does not treat an umlaut as a word boundary', () => {
  expect(createWordPattern(['zur']).test('zurück')).toBe(false);
});
