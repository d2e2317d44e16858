import { createManifest } from '../published/manifest';
import { createChoiceQuestion, createContentWithQuestions } from '../testing/factories';
import { createPacks } from './createPacks';

const firstContent = createContentWithQuestions(
  createChoiceQuestion({ id: 'kept-01', free: true }),
  createChoiceQuestion({ id: 'locked-01', free: true }),
  createChoiceQuestion({ id: 'removed-01', free: true }),
  createChoiceQuestion({ id: 'removed-02', free: false }),
);
const secondContent = createContentWithQuestions(
  createChoiceQuestion({ id: 'kept-01', free: true }),
  createChoiceQuestion({ id: 'locked-01', free: false }),
);
const packs = createPacks({
  ...secondContent,
  settings: { ...secondContent.settings, version: 2 },
  manifests: [createManifest(createPacks(firstContent))],
});

test('the full pack lists the published questions that were removed', () => {
  expect(packs.full.withdrawnQuestionIds).toEqual(['removed-01', 'removed-02']);
});

test('the free pack lists the questions that are no longer free', () => {
  expect(packs.free.withdrawnQuestionIds).toEqual(['locked-01', 'removed-01']);
});
