import { splitSentences } from './sentences';

test.each([
  'Es gilt § 22 Abs. 2 Nr. 1 BBiG.',
  'Sie nutzen z. B. Leittexte bzw. Projekte.',
  'Sie nutzen z.B. Leittexte.',
  'Die Ausbildung beginnt am 1. August.',
  'Sie fragen Dr. Weber.',
  'Er fragt „Warum?“ und wartet.',
])('does not split "%s"', (sentence) => {
  expect(splitSentences(sentence)).toEqual([sentence]);
});

test.each([
  ['Sie kündigt.', 'Über die Frist wird gestritten.'],
  ['Was gilt?', '§ 22 regelt es.'],
  ['Er sagt: „Ich gehe.“', 'Sie antworten.'],
  ['Sie begann 2026.', 'Nun endet der Vertrag.'],
])('splits after "%s"', (first, second) => {
  expect(splitSentences(`${first} ${second}`)).toEqual([first, second]);
});

test('splits at a line break', () => {
  expect(splitSentences('Ordnen Sie zu\nProbezeit: vier Monate')).toEqual([
    'Ordnen Sie zu',
    'Probezeit: vier Monate',
  ]);
});
