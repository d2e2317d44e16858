import { createChoiceQuestion, createContentWithQuestions } from '../testing/factories';
import { STATUTE_XML } from '../testing/statuteXml';
import { listRuleNames } from '../testing/violatedRules';
import { checkCitedProvisions } from './citedProvisions';
import { parseStatute } from './parseStatute';

const sections = parseStatute(STATUTE_XML);
const statutes = new Map([
  ['GartG', sections],
  ['SGB-III', sections],
  ['GG', sections],
]);

function listCitationViolations(citation: string): string[] {
  const content = createContentWithQuestions(createChoiceQuestion({ legalRefs: [citation] }));
  return listRuleNames(checkCitedProvisions(content, statutes));
}

test.each([
  '§ 20 GartG',
  '§ 1 Abs. 1 Satz 1 Nr. 1 GartG',
  '§ 1 Abs. 1a GartG',
  '§ 1 Abs. 3 GartG',
  '§ 1 SGB III',
  'Art. 12 Abs. 1 GG',
])('accepts %s', (citation) => {
  expect(listCitationViolations(citation)).toEqual([]);
});

test.each([
  ['§§ 1, 2 GartG', 'citation-grammar'],
  ['§ 1 DSGVO', 'missing-statute'],
  ['§ 99 GartG', 'missing-section'],
  ['§ 5 GartG', 'missing-section'],
  ['§ 2 GartG', 'repealed-section'],
  ['§ 3 GartG', 'repealed-section'],
  ['§ 1 Abs. 9 GartG', 'missing-paragraph'],
  ['§ 20 Abs. 1 GartG', 'missing-paragraph'],
  ['§ 1 Abs. 2 GartG', 'repealed-paragraph'],
  ['§ 1 Abs. 4 GartG', 'repealed-paragraph'],
  ['§ 1 Abs. 1 Nr. 3 GartG', 'missing-list-item'],
  ['§ 1 Abs. 1 Nr. 2 GartG', 'repealed-list-item'],
])('rejects %s as %s', (citation, rule) => {
  expect(listCitationViolations(citation)).toEqual([rule]);
});
