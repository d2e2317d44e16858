import type { Finding } from '../finding';
import type { ChoiceQuestion } from '../source/schemas';
import {
  createChoiceQuestion,
  createClozeQuestion,
  createContent,
  createContentWithQuestions,
  createLaw,
  createTopic,
} from '../testing/factories';
import { STATUTE_XML } from '../testing/statuteXml';
import { checkCopiedText } from './copiedText';
import { parseStatute } from './parseStatute';

const FOURTEEN_WORDS =
  'Der Gärtner soll die Rosen im Frühjahr schneiden, sobald der letzte Frost aus dem';
const FIFTEEN_WORDS = `${FOURTEEN_WORDS} Boden`;
const statutes = new Map([['GartG', parseStatute(STATUTE_XML)]]);
const expectedFindings = [{ rule: 'copied-text', message: expect.stringContaining('§ 20 GartG') }];

function checkQuestion(overrides: Partial<ChoiceQuestion>): Finding[] {
  return checkCopiedText(createContentWithQuestions(createChoiceQuestion(overrides)), statutes);
}

test('accepts 14 copied words', () => {
  expect(checkQuestion({ explanation: `${FOURTEEN_WORDS} Beet` })).toEqual([]);
});

test.each([
  ['stem', { stem: FIFTEEN_WORDS }],
  ['option', { options: [{ text: FIFTEEN_WORDS }] }],
  ['rationale', { options: [{ text: 'Text', rationale: FIFTEEN_WORDS }] }],
  ['explanation', { explanation: FIFTEEN_WORDS }],
])('rejects 15 copied words in the %s', (_kind, overrides) => {
  expect(checkQuestion(overrides)).toMatchObject(expectedFindings);
});

test.each([
  ['scenario', { topics: [createTopic({ scenarios: { garden: FIFTEEN_WORDS } })] }],
  ['topic summary', { topics: [createTopic({ summary: [FIFTEEN_WORDS] })] }],
  ['legal summary', { laws: [createLaw('BBiG', ['§ 20'], FIFTEEN_WORDS)] }],
])('rejects 15 copied words in a %s', (_kind, overrides) => {
  expect(checkCopiedText(createContent(overrides), statutes)).toMatchObject(expectedFindings);
});

test('rejects copied words that span a gap', () => {
  const question = createClozeQuestion({
    stem: FIFTEEN_WORDS.replace('Rosen', '{{plant}}'),
    gaps: [{ id: 'plant', answer: 'Rosen' }],
  });

  expect(checkCopiedText(createContentWithQuestions(question), statutes)).toMatchObject(
    expectedFindings,
  );
});

test('ignores letter case and punctuation', () => {
  const explanation = FIFTEEN_WORDS.toUpperCase().replace(',', ' –');

  expect(checkQuestion({ explanation })).toMatchObject(expectedFindings);
});

test('reports a longer copy once', () => {
  expect(checkQuestion({ explanation: `${FIFTEEN_WORDS} gewichen ist` })).toHaveLength(1);
});
