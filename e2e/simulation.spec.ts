import type { Question } from '../src/schemas/question';
import type { AppStores } from '../src/store/appStores';
import { fullPack } from '../test/realPacks';
import { createPausedSimulation } from '../test/simulations';
import { answerCurrentQuestion, enterAnswer } from './support/answering';
import { expect, test } from './support/fixtures';
import {
  openSubmitDialog,
  openTask,
  readDeviceStorage,
  startShortSimulation,
  submitSimulation,
} from './support/flows';

/** Stores a paused simulation of exactly `tasks`, the first `correctCount` answered. */
function storeSimulation({ progress }: AppStores, tasks: Question[], correctCount = 0) {
  progress.saveOpenSimulation(createPausedSimulation(tasks, correctCount));
}

test('Acceptance 5: pause and resume', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp();
  await startShortSimulation(app);
  for (let index = 0; index < 4; index += 1) {
    await answerCurrentQuestion(app);
    await app.tapButton('Next');
  }
  await page.clock.fastForward('10:00');
  await app.tapButton('Pause');
  const status = await app.getText(/^4 of 10 tasks answered, 1\d:\d\d\sleft$/).innerText();
  await page.clock.fastForward('05:00:00');
  await app.restartApp();

  await app.tapButton(`Continue, ${status}`);
  await expect(page.getByRole('timer')).toHaveText(/^1[0-4]:/);
  await expect(app.getText('Task 5 of 10')).toBeVisible();
  await submitSimulation(app);
  await expect(app.getText('4 correct, 6 wrong')).toBeVisible();
});

test('Acceptance 6: timeout', async ({ app, page }) => {
  await page.clock.install();
  await app.launchAsBuyer();
  await app.openTab('simulation');
  await app.tapRow('Free simulation', 'radio');
  await app.typeText('Tasks', '5');
  await app.typeText('Minutes', '5');
  await app.tapButton('Start');
  await answerCurrentQuestion(app);
  await page.clock.fastForward('05:00');

  await expect(app.getText('Time is up')).toBeVisible();
  await expect(app.getText('1 correct, 4 wrong')).toBeVisible();
  const { simulations } = await (await readDeviceStorage(app)).progress.exportProgress();
  expect(simulations).toMatchObject([{ status: 'EXPIRED', durationSec: 300 }]);
});

test('Acceptance 7: grading', async ({ app }) => {
  const tasks = fullPack.questions.filter(({ points }) => points === 2).slice(0, 50);
  await app.launchAsBuyer((stores) => storeSimulation(stores, tasks, 39));
  await app.tapRow('Continue');
  await answerCurrentQuestion(app);
  await submitSimulation(app);

  await expect(app.getText('80 / 100').last()).toBeVisible();
  await expect(app.getText('80.0')).toBeVisible();
  await expect(app.getText('Grade 3')).toBeVisible();
  await expect(app.getText('passed')).toBeVisible();
});

test('Acceptance 8: changing answers before submit', async ({ app }) => {
  const tasks = fullPack.questions.filter(({ free, type }) => free && type === 'MC_SINGLE');
  await app.launchApp((stores) => storeSimulation(stores, tasks));
  await app.tapRow('Continue');
  await app.tapButton('Next');
  const secondTask = await answerCurrentQuestion(app, false);
  await app.tapButton('Next');
  await app.tapButton('Previous');
  await enterAnswer(app, secondTask, secondTask.correct);
  await openTask(app, 3);
  await app.tapButton('Flag');
  await openSubmitDialog(app);

  await expect(app.getText('1 flagged')).toBeVisible();
  await expect(app.getText(`${tasks.length - 1} unanswered`)).toBeVisible();
  await app.tapButton('Submit now');
  await app.tapRow('Review tasks');
  await app.tapRow('Task 2 · Correct');
  await expect(app.getText('Correctly chosen')).toBeVisible();
});

test('the grid opens scrolled to the current task', async ({ app, page }) => {
  await app.launchAsBuyer((stores) =>
    storeSimulation(stores, fullPack.questions.slice(0, 120), 110),
  );
  await app.tapRow('Continue');
  await app.tapButton('Overview');

  await expect(page.getByRole('button', { name: 'Task 111, unanswered' })).toBeInViewport({
    ratio: 1,
  });
});
