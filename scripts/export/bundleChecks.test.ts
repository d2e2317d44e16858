import { type Bundle, findBundleProblems } from './bundleChecks';

const FREE_QUESTION = { id: 'free-1', free: true, stem: 'Was gilt?', explanation: 'Ein Monat.' };
const PAID_QUESTION = {
  id: 'paid-1',
  free: false,
  stem: 'Wer haftet?',
  explanation: 'Gemäß § 14.',
};
const QUESTIONS = [FREE_QUESTION, PAID_QUESTION];

function createBundle({ extraBytes = Buffer.alloc(0), extraModulePath = 'App.tsx' } = {}): Bundle {
  return {
    bytecode: Buffer.concat([Buffer.from('Was gilt?Ein Monat.', 'ascii'), extraBytes]),
    modulePaths: ['index.ts', extraModulePath],
  };
}

test('accepts a bundle with only production modules and free questions', () => {
  expect(findBundleProblems(createBundle(), QUESTIONS)).toEqual([]);
});

test.each(['dev/billing.fake.ts', 'test/packFixture.ts'])('reports %s', (extraModulePath) => {
  expect(findBundleProblems(createBundle({ extraModulePath }), QUESTIONS)).toEqual([
    `contains the module ${extraModulePath}`,
  ]);
});

test("accepts a library's own dev directory", () => {
  const bundle = createBundle({ extraModulePath: 'node_modules/library/dev/index.js' });

  expect(findBundleProblems(bundle, QUESTIONS)).toEqual([]);
});

test.each([
  ['an ASCII stem', Buffer.from(PAID_QUESTION.stem, 'ascii')],
  ['a UTF-16 explanation', Buffer.from(PAID_QUESTION.explanation, 'utf16le')],
])('reports %s of a paid question', (_, extraBytes) => {
  expect(findBundleProblems(createBundle({ extraBytes }), QUESTIONS)).toEqual([
    'contains the text of paid question paid-1',
  ]);
});

test('accepts a stem that a paid question shares with a free question', () => {
  const questions = [FREE_QUESTION, { ...PAID_QUESTION, stem: FREE_QUESTION.stem }];

  expect(findBundleProblems(createBundle(), questions)).toEqual([]);
});

test('reports a free question that it cannot find', () => {
  const bundle = { ...createBundle(), bytecode: Buffer.alloc(0) };

  expect(findBundleProblems(bundle, QUESTIONS)).toEqual(['lacks the text of free question free-1']);
});

test('reports a module list without the entry point', () => {
  const bundle = { ...createBundle(), modulePaths: [] };

  expect(findBundleProblems(bundle, QUESTIONS)).toEqual(['lacks the module index.ts']);
});
