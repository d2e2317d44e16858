import { createPack, createFreePack } from '../../test/packFixture';
import {
  createUnlockedServices,
  launchStores,
  practiseQuestions,
  restartStores,
} from '../../test/storeActions';
import { getCurrentItem } from '../domain/practice/practice';
import { findCheckedAttempt } from './practiceStore';

const { questions } = createFreePack();
const [first, second, third] = questions;
const SEQUENTIAL_FILTER = { order: 'sequential', size: 10 };

async function launchWithSet() {
  const app = await launchStores();
  app.practice.startFilteredSet([first, second, third], SEQUENTIAL_FILTER);
  return app;
}

const getCurrentQuestionId = (app) =>
  getCurrentItem(app.progress.getState().practiceSet).questionId;

test('an attempt holds its set and the local date', async () => {
  const app = await launchWithSet();
  await app.practice.checkAnswer(first, first.correct);
  expect((await app.progress.exportProgress()).attempts).toMatchObject([
    {
      sessionId: app.progress.getState().practiceSet.id,
      localDate: '2027-01-08',
      correct: true,
      source: 'PRACTICE',
    },
  ]);
});

test('checking twice records one attempt', async () => {
  const app = await launchWithSet();
  await Promise.all([
    app.practice.checkAnswer(first, ['a']),
    app.practice.checkAnswer(first, ['a']),
  ]);
  expect(app.progress.getState().summary.attemptCount).toBe(1);
});

test('a skipped question keeps its previous state', async () => {
  const app = await launchStores();
  await practiseQuestions(app, [first], false);
  const { summary } = app.progress.getState();
  app.practice.startSet([{ questionId: first.id }]);
  app.practice.advanceSet();
  expect(app.progress.getState().summary).toEqual(summary);
});

test('closing a set counts the checked and skipped questions only', async () => {
  const app = await launchWithSet();
  app.practice.advanceSet();
  await app.practice.checkAnswer(second, second.correct);
  expect(app.practice.closeSet().outcomes).toEqual(['skipped', 'correct']);
});

test('a set continues at the same question after a kill', async () => {
  const app = await launchWithSet();
  app.practice.advanceSet();
  const restarted = await restartStores(app);
  expect(restarted.progress.getState().practiceSet).toEqual(app.progress.getState().practiceSet);
});

test('a question stays checked after a kill', async () => {
  const app = await launchWithSet();
  await app.practice.checkAnswer(first, ['b']);
  const restarted = await restartStores(app);
  expect(findCheckedAttempt(restarted.progress.getState())).toMatchObject({ answer: ['b'] });
});

test('sequential order continues after the last question practised', async () => {
  const app = await launchWithSet();
  await app.practice.checkAnswer(first, first.correct);
  app.practice.closeSet();
  const restarted = await restartStores(app);
  restarted.practice.startFilteredSet(
    restarted.content.getState().catalog.questions,
    SEQUENTIAL_FILTER,
  );
  expect(getCurrentQuestionId(restarted)).toBe(second.id);
});

test('a question that a new full pack removes leaves the open set', async () => {
  const app = await launchWithSet();
  await createUnlockedServices(createPack(questions.slice(1), { tier: 'FULL' }), app.services);
  expect(getCurrentQuestionId(await restartStores(app))).toBe(second.id);
});

test('a set outlasts a missing pack file', async () => {
  const app = await launchStores(await createUnlockedServices());
  app.practice.startSet([{ questionId: 'HF3-300' }]);
  app.services.packFileStorage.files.clear();
  expect(getCurrentQuestionId(await restartStores(app))).toBe('HF3-300');
});

test('looking up a single question keeps the open set', async () => {
  const app = await launchWithSet();
  app.practice.startSet([{ questionId: third.id }], 'single');
  await app.practice.checkAnswer(third, third.correct);
  app.practice.advanceSet();
  expect([getCurrentQuestionId(app), getCurrentQuestionId(await restartStores(app))]).toEqual([
    first.id,
    first.id,
  ]);
});
