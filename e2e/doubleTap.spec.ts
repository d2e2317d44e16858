import type { Question } from '../src/schemas/question';
import { freePack } from '../test/realPacks';
import { answerCurrentQuestion } from './support/answering';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  openStudyGoal,
  openSubmitDialog,
  readDeviceStorage,
  startShortSimulation,
} from './support/flows';
import { findFreeQuestion, openPracticeSet } from './support/questions';

const singleChoice = findFreeQuestion('MC_SINGLE');

async function readStoredAnswers(app: AppDriver) {
  return (await readDeviceStorage(app)).progress.getState().openSimulation!.answers;
}

async function openBookmarks(app: AppDriver, questions: Question[]) {
  await app.launchApp(({ progress }) => questions.forEach(({ id }) => progress.addBookmark(id)));
  await app.openFromMore('Bookmarks');
}

test.beforeEach(({ page }) => page.clock.install());

test.describe('in practice, a double tap', () => {
  test('on an option ticks it', async ({ app, page }) => {
    await openPracticeSet(app, [findFreeQuestion('MC_MULTI')]);
    await app.doubleTap(page.getByRole('checkbox').first());
    await expect(page.getByRole('checkbox').first()).toBeChecked();
  });

  test('on Check keeps the verdict on screen', async ({ app }) => {
    await openPracticeSet(app, [singleChoice]);
    await answerCurrentQuestion(app);
    await app.doubleTap(app.getButton('Check'));
    await expect(app.getButton('Next')).toBeVisible();
  });

  test('on Next does not check the following ORDER question', async ({ app }) => {
    await openPracticeSet(app, [singleChoice, findFreeQuestion('ORDER')]);
    await answerCurrentQuestion(app);
    await app.tapButton('Check');
    await app.doubleTap(app.getButton('Next'), 0.8);
    await expect(app.getButton('Check')).toBeEnabled();
  });

  test('on the last Next keeps the set summary open', async ({ app }) => {
    await openPracticeSet(app, [findFreeQuestion('ORDER'), singleChoice]);
    await app.tapButton('Skip');
    await answerCurrentQuestion(app);
    await app.tapButton('Check');
    await app.doubleTap(app.getButton('Next'));
    await expect(app.getText(app.t('summary.title'))).toBeVisible();
  });

  test("on a gap's last choice does not reach Check", async ({ app, page }) => {
    await openPracticeSet(app, [freePack.questions.find(({ gaps }) => gaps[0]?.choices)!]);
    await app.tapRow('Gap 1:');
    await app.doubleTap(page.getByRole('radio').last(), 0.8);
    await expect(app.getButton('Check')).toBeEnabled();
  });
});

test.describe('in a simulation, a double tap', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp();
    await startShortSimulation(app);
  });

  test('on Next advances by one task', async ({ app }) => {
    await app.doubleTap(app.getButton('Next'));
    await expect(app.getText('Task 2 of 10')).toBeVisible();
  });

  test('on Submit leaves its dialog open', async ({ app }) => {
    await app.tapButton('Overview');
    await app.doubleTap(app.getButton('Submit'));
    await expect(app.getButton('Submit now')).toBeEnabled();
  });

  test('on "Keep working" changes no answer', async ({ app }) => {
    await openSubmitDialog(app);
    await app.doubleTap(app.getButton('Keep working'));
    expect(await readStoredAnswers(app)).toEqual({});
  });

  test('on Continue changes no answer', async ({ app }) => {
    await app.setAppState('hidden');
    await app.setAppState('visible');
    await app.doubleTap(app.getButton('Continue'));
    expect(await readStoredAnswers(app)).toEqual({});
  });
});

test('a double tap removes one bookmark', async ({ app }) => {
  await openBookmarks(app, freePack.questions.slice(0, 2));
  await app.doubleTap(app.getButton('Remove bookmark').first());
  await expect(app.getButton('Start · 1 question')).toBeVisible();
});

test('a double tap on Undo removes no other bookmark', async ({ app }) => {
  await openBookmarks(app, freePack.questions.slice(0, 12));
  await app.getButton('Remove bookmark').first().tap();
  await app.doubleTap(app.getButton('Undo'));
  await expect(app.getButton('Start · 12 questions')).toBeVisible();
});

test("a double tap on the date sheet's Save does not reach Done", async ({ app }) => {
  await app.launchApp();
  await openStudyGoal(app);
  await app.tapRow(app.t('examDates.written.set'));
  await app.doubleTap(app.getButton('Save'));
  await expect(app.getButton(app.t('examDates.written.remove'))).toBeVisible();
});

test('a second tap does not reach an input that the first one revealed', async ({ app, page }) => {
  await app.launchApp();
  await page.evaluate(() =>
    document.addEventListener('touchstart', ({ target }) =>
      (target as Element).setAttribute('data-touched', ''),
    ),
  );
  await app.doubleTap(app.getButton(app.t('search.title')));
  await expect(page.getByRole('textbox')).not.toHaveAttribute('data-touched');
});

test('quick taps on two options tick both', async ({ app, page }) => {
  await openPracticeSet(app, [findFreeQuestion('MC_MULTI')]);
  const options = page.getByRole('checkbox');
  await app.tapQuickly([options.nth(0), options.nth(1)]);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('quick taps on a stepper all count', async ({ app, page }) => {
  await app.launchAsBuyer();
  await app.openTab('simulation');
  await app.tapRow('Free simulation', 'radio');
  await app.typeText('Tasks', '20');
  await app.doubleTap(app.getButton('Increase Tasks'));
  await expect(page.getByRole('textbox', { name: 'Tasks' })).toHaveValue('30');
});
