import {
  createExaminerQuestion,
  createExampleConcept,
  createGlossaryTerm,
  createKeyFigure,
  createLesson,
  createRichText,
} from '../../test/courseFixture';
import { createPack, createQuestion } from '../../test/packFixture';
import { listStrings } from '../content/text/listStrings';
import { type Bundle, findBundleProblems, MAX_EXPORT_BYTE_COUNT } from './bundleChecks';

const FREE_TEXT = 'Die Probezeit dauert mindestens einen Monat.';
const PAID_TEXT = 'Der Betrieb stellt die Ausbildungsmittel kostenlos.';
const free = createPack([createQuestion({ explanation: FREE_TEXT })]);
const packs = { free, full: free };

function encodeLikeHermes(text: string): Buffer {
  return Buffer.from(text, /^\p{ASCII}*$/u.test(text) ? 'ascii' : 'utf16le');
}

function createBundle({
  texts = listStrings(free),
  extraText = '',
  extraModulePath = 'App.tsx',
} = {}): Bundle {
  return {
    bytecode: Buffer.concat([...texts, extraText].map(encodeLikeHermes)),
    assetByteCount: 0,
    modulePaths: ['index.ts', extraModulePath],
  };
}

test('accepts a bundle with only production modules and free content', () => {
  const full = { ...free, questions: [createQuestion({ explanation: PAID_TEXT })] };

  expect(findBundleProblems(createBundle(), { free, full })).toEqual([]);
});

test.each(['dev/billing.fake.ts', 'test/packFixture.ts', 'node_modules/zod/mini/index.cjs'])(
  'reports %s',
  (extraModulePath) => {
    expect(findBundleProblems(createBundle({ extraModulePath }), packs)).toEqual([
      `contains the module ${extraModulePath}`,
    ]);
  },
);

test("accepts a library's own dev directory", () => {
  const bundle = createBundle({ extraModulePath: 'node_modules/library/dev/index.js' });

  expect(findBundleProblems(bundle, packs)).toEqual([]);
});

test.each([
  ['questions', createQuestion({ takeaway: PAID_TEXT })],
  ['topics', { ...free.topics[0], summary: [PAID_TEXT] }],
  ['legalSummaries', { ...free.legalSummaries[0], summary: PAID_TEXT }],
  [
    'lessons',
    createLesson({
      advanced: { legalRefs: [], blocks: [{ kind: 'list', items: [createRichText(PAID_TEXT)] }] },
    }),
  ],
  ['glossary', { ...createGlossaryTerm('paid'), definition: PAID_TEXT }],
  ['keyFigures', { ...createKeyFigure('paid', 0), note: PAID_TEXT }],
  ['examinerQuestions', { ...createExaminerQuestion(0), answerPoints: [PAID_TEXT] }],
  ['exampleConcepts', createExampleConcept({ safety: PAID_TEXT })],
])('reports paid text in %s', (key, item) => {
  const full = { ...free, [key]: [item] };

  expect(findBundleProblems(createBundle({ extraText: PAID_TEXT }), { free, full })).toEqual([
    `contains paid text of ${key}[0]: "${PAID_TEXT}"`,
  ]);
});

test('reports a paid text that Hermes stores as UTF-16', () => {
  const stem = 'Wer trägt gemäß § 14 die Kosten?';
  const full = { ...free, questions: [createQuestion({ stem })] };

  expect(findBundleProblems(createBundle({ extraText: stem }), { free, full })).toHaveLength(1);
});

test('accepts a text that paid content shares with free content', () => {
  const full = { ...free, questions: [createQuestion({ free: false, takeaway: FREE_TEXT })] };

  expect(findBundleProblems(createBundle(), { free, full })).toEqual([]);
});

test('reports a free text that it cannot find', () => {
  const texts = listStrings(free).filter((text) => text !== FREE_TEXT);

  expect(findBundleProblems(createBundle({ texts }), packs)).toEqual([
    'lacks free text of questions[0]',
  ]);
});

test('reports a module list without the entry point', () => {
  const bundle = { ...createBundle(), modulePaths: [] };

  expect(findBundleProblems(bundle, packs)).toEqual(['lacks the module index.ts']);
});

test('counts the bytecode and the assets toward the size limit', () => {
  const bundle = { ...createBundle(), assetByteCount: MAX_EXPORT_BYTE_COUNT };

  expect(findBundleProblems(bundle, packs)).toEqual([expect.stringContaining('above the limit')]);
});
