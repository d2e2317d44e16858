import * as fc from 'fast-check';

import { createPacks } from '../pack/createPacks';
import type { SourceQuestion } from '../source/schemas';
import {
  createChoiceQuestion,
  createClozeQuestion,
  createContentWithQuestions,
  createOptions,
  createOrderQuestion,
} from '../testing/factories';
import { createManifest } from './manifest';
import { checkPublishedQuestions } from './publishedQuestions';

const TEXTS = ['A', 'B', 'C', 'D'];
const published = createChoiceQuestion({ options: createOptions(TEXTS) });

/** Each of `publishedQuestions` is the only question of one version, oldest first. */
function listMessages(question: SourceQuestion, ...publishedQuestions: SourceQuestion[]): string[] {
  const manifests = publishedQuestions.map((publishedQuestion, index) => ({
    ...createManifest(createPacks(createContentWithQuestions(publishedQuestion))),
    version: index + 1,
  }));
  const findings = checkPublishedQuestions({ ...createContentWithQuestions(question), manifests });
  return findings.map(({ message }) => message);
}

test('accepts an option that is reworded in its position', () => {
  const options = createOptions(['A, reworded', 'B', 'C', 'D']);

  expect(listMessages({ ...published, options }, published)).toEqual([]);
});

test.each([
  ['Type changed from MC_SINGLE to NUMBERS', { type: 'NUMBERS' }],
  ['Key changed from [a] to [a, b]', { options: createOptions(TEXTS, 2) }],
  ['Option count changed from 4 to 5', { options: createOptions([...TEXTS, 'E']) }],
  ['Option 4 moved to position 3', { options: createOptions(['A', 'B', 'D', 'C']) }],
])('reports "%s"', (expected, change) => {
  expect(listMessages({ ...published, ...change }, published)).toEqual([
    expect.stringContaining(expected),
  ]);
});

test('rejects a changed gap answer', () => {
  const cloze = createClozeQuestion();
  const gaps = cloze.gaps.with(0, { id: 'months', answer: '6' });

  expect(listMessages({ ...cloze, gaps }, cloze)).toEqual([expect.stringContaining('Key changed')]);
});

test('rejects every other sequence of ORDER items', () => {
  const order = createOrderQuestion({ items: TEXTS });
  fc.assert(
    fc.property(fc.shuffledSubarray(TEXTS, { minLength: TEXTS.length }), (items) => {
      fc.pre(items.join() !== TEXTS.join());

      expect(listMessages({ ...order, items }, order)).toHaveLength(1);
    }),
  );
});

test('rejects an ID that a later version withdrew', () => {
  const replacement = createChoiceQuestion({ id: 'probation-02' });

  expect(listMessages(published, published, replacement)).toEqual([
    'ID was withdrawn after version 1; use a new ID',
  ]);
});
