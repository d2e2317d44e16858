import { maxBy } from 'es-toolkit/array/maxBy';

import { freePack } from '../test/realPacks';
import { answerCurrentQuestion, enterAnswer } from './support/answering';
import { expect, test } from './support/fixtures';
import { findFreeQuestion, openPracticeSet } from './support/questions';

test.use({ viewport: { width: 360, height: 640 } });

test('Check scrolls to the first wrong statement', async ({ app }) => {
  const question = findFreeQuestion('NUMBERS');
  const { key, text } = question.options[0]!;
  await openPracticeSet(app, [question]);
  await enterAnswer(app, question, question.correct.includes(key) ? ['2'] : [key]);
  await app.tapButton('Check');
  await expect(app.getText(text)).toBeInViewport({ ratio: 1 });
});

test('Check scrolls to the explanation of a correct answer', async ({ app }) => {
  await openPracticeSet(app, [findFreeQuestion('MC_MULTI')]);
  await answerCurrentQuestion(app);
  await app.tapButton('Check');
  await expect(app.getText('Explanation')).toBeInViewport();
});

test('the scenario is one tap away at the end of the options', async ({ app, page }) => {
  const question = maxBy(freePack.questions, ({ scenario }) => scenario?.length ?? 0)!;
  await openPracticeSet(app, [question]);
  await app.getButton('Report question').scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Scenario', expanded: false }).tap();
  await expect(page.getByRole('dialog').getByText(question.scenario!)).toBeInViewport();
});

test.describe('at 320 wide with 200 % text', () => {
  test.use({ viewport: { width: 320, height: 568 }, fontScale: 2 });

  test('a toast ends above the main button', async ({ app }) => {
    await app.launchApp(({ progress }) =>
      freePack.questions.slice(0, 3).forEach(({ id }) => progress.addBookmark(id)),
    );
    await app.openFromMore('Bookmarks');
    await app.getButton('Remove bookmark').first().tap();
    await app.getButton('Undo').tap({ trial: true });
    const undoBox = (await app.getButton('Undo').boundingBox())!;
    const startBox = (await app.getButton(/^Start/).boundingBox())!;
    expect(undoBox.y + undoBox.height).toBeLessThan(startBox.y);
  });
});
