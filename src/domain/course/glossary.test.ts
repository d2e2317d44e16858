import { createGlossaryFilter, getInitial } from './glossary';

const filterTerms = createGlossaryFilter([
  { term: 'Ausbildungsnachweis', aliases: ['Berichtsheft'] },
  { term: 'Halo-Effekt', aliases: [] },
  { term: 'Kündigung', aliases: [] },
]);

test.each([
  [' berichts', 'Ausbildungsnachweis'],
  ['Haloeffekt', 'Halo-Effekt'],
  ['halo effekt', 'Halo-Effekt'],
  ['Kuendigung', 'Kündigung'],
  ['KUNDIGUNG', 'Kündigung'],
  ['Ku\u0308ndigung', 'Kündigung'],
])('"%s" finds %s', (query, expected) => {
  expect(filterTerms(query).map(({ term }) => term)).toEqual([expected]);
});

test.each([
  ['Überstunden', 'U'],
  ['100-Punkte-Schlüssel', '#'],
])('%s is listed under %s', (term, expected) => {
  expect(getInitial({ term })).toBe(expected);
});
