import { freePack } from '../test/realPacks';
import { answerCurrentQuestion } from './support/answering';
import { expect, test } from './support/fixtures';
import { startShortSimulation } from './support/flows';

const questions = ['MC_SINGLE', 'ORDER'].map((type) =>
  freePack.questions.find((question) => question.type === type)!,
);

test.beforeEach(({ page }) => page.clock.install());

test.beforeEach(({ app }) =>
  app.launchApp(({ practice, progress }) => {
    practice.startSet(questions.map(({ id }) => ({ questionId: id })));
    questions.forEach(({ id }) => progress.addBookmark(id));
  }),
);

test('a double tap on Check keeps the explanation on screen', async ({ app }) => {
  await app.tapRow('Resume practice');
  const question = await answerCurrentQuestion(app);
  await app.doubleTap(app.getButton('Check'));

  await expect(app.getButton('Next')).toBeEnabled();
  await expect(app.getText(question.explanation)).toBeVisible();
});

test('a double tap on Next does not check the following ORDER question', async ({ app }) => {
  await app.tapRow('Resume practice');
  await answerCurrentQuestion(app);
  await app.tapButton('Check');
  await app.doubleTap(app.getButton('Next'), 0.8);
  await expect(app.getButton('Check')).toBeEnabled();
});

test('a double tap on Submit leaves its dialog open', async ({ app }) => {
  await startShortSimulation(app);
  await app.tapButton('Overview');
  await app.doubleTap(app.getButton('Submit'));
  await expect(app.getButton('Submit now')).toBeEnabled();
});

test('a double tap removes one bookmark', async ({ app }) => {
  await app.tapButton('2 saved');
  await app.doubleTap(app.getButton('Remove bookmark').first());
  await expect(app.getButton('Start · 1 question')).toBeVisible();
});
