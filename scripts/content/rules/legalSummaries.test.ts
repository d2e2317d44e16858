import { createText } from '../testing/createText';
import { createLaw } from '../testing/factories';
import { listPackViolations } from '../testing/violatedRules';

test('rejects a cited section without a summary', () => {
  const laws = [createLaw('BBiG', [])];

  expect(listPackViolations({ laws })).toEqual(['missing-legal-summary']);
});

test('rejects a summary that no question cites', () => {
  const laws = [createLaw('BBiG', ['§ 20']), createLaw('HwO', ['§ 20'])];

  expect(listPackViolations({ laws })).toEqual(['unused-legal-summary']);
});

test('rejects two summaries of one section', () => {
  const laws = [createLaw('BBiG', ['§ 20', '§ 20'])];

  expect(listPackViolations({ laws })).toEqual(['duplicate-legal-summary']);
});

test.each([29, 121])('rejects a summary of %i words', (wordCount) => {
  const laws = [createLaw('BBiG', ['§ 20'], createText(wordCount))];

  expect(listPackViolations({ laws })).toEqual(['legal-summary-length']);
});
