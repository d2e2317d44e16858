import { createTerm } from '../testing/courseFactories';
import { createText } from '../testing/createText';
import { listChapterViolations } from '../testing/violatedRules';

test('accepts an ID that transliterates the umlauts of its term', () => {
  const glossary = [
    createTerm({ id: 'ausserordentliche-kuendigung', term: 'Außerordentliche Kündigung' }),
  ];

  expect(listChapterViolations({ glossary })).toEqual([]);
});

test.each([
  ['term-id', { id: 'probation' }],
  ['definition-length', { definition: createText(36) }],
  ['circular-definition', { definition: 'Probezeiten dienen der Erprobung.' }],
  ['unsupported-markup', { definition: 'Die ersten **vier** Monate.' }],
])('reports %s', (rule, overrides) => {
  expect(listChapterViolations({ glossary: [createTerm(overrides)] })).toEqual([rule]);
});

test('rejects an alias that is another term, in any letter case', () => {
  const glossary = [
    createTerm(),
    createTerm({ id: 'erprobung', term: 'Erprobung', aliases: ['probezeit'] }),
  ];

  expect(listChapterViolations({ glossary })).toEqual(['duplicate-term']);
});
