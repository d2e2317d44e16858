import { selectUsedGlyphs } from './iconFont';

test.each([
  ['a JSX attribute', '<Icon name="flag-outline" />', ['flag-outline']],
  ['both branches', "isFlagged ? 'flag' : 'flag-outline'", ['flag', 'flag-outline']],
  ['a line with an apostrophe', "/* The user's choice. */ const icon = 'book';", ['book']],
])('selects the icon names in %s', (_case, sourceText, expectedNames) => {
  expect(Object.keys(selectUsedGlyphs(sourceText))).toEqual(expectedNames);
});

test.each([
  ['an identifier', 'const book = findBook();'],
  ['a word of a sentence', "const title = 'Open the book';"],
  ['a literal that names no icon', "const variant = 'primary';"],
])('selects no icon for %s', (_case, sourceText) => {
  expect(selectUsedGlyphs(sourceText)).toEqual({});
});
