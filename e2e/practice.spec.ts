import { getStemPreview } from '../src/domain/question/presentation';
import { freePack } from '../test/realPacks';
import { practiseQuestions } from '../test/storeActions';
import {
  answerCurrentQuestion,
  completeQuestion,
  enterAnswer,
  getCurrentQuestion,
} from './support/answering';
import { expect, test } from './support/fixtures';
import { openQuestion, readDeviceStorage, startSequentialPractice } from './support/flows';

test('Acceptance 1: fresh install, free tier', async ({ app, page }) => {
  await app.launchApp();
  await expect(app.getText('0%')).toBeVisible();
  await expect(app.getButton('Start your first question')).toBeVisible();
  await app.tapButton('Practice');

  await expect(page.getByRole('radio', { name: 'All 30' })).toBeChecked();
  await expect(app.getButton('Start · 30 questions')).toBeEnabled();
  await expect(app.getText(/^\d+ locked$/)).toHaveText([
    '194 locked',
    '243 locked',
    '389 locked',
    '96 locked',
    '48 locked',
  ]);
});

test('Acceptance 2: wrong answer in practice', async ({ app }) => {
  const question = freePack.questions.find(
    ({ type, correct }) => type === 'MC_MULTI' && correct.length === 2,
  )!;
  await app.launchApp();
  await openQuestion(app, question);
  await enterAnswer(app, question, question.correct.slice(0, 1));
  await app.tapButton('Check');

  await expect(app.getText('Incorrect')).toBeVisible();
  await expect(app.getText('Correctly chosen')).toHaveCount(1);
  await expect(app.getText('Would have been correct')).toBeInViewport();
  // Check scrolls to the missed option, so the explanation can start below the viewport.
  const explanation = app.getText(question.explanation.split('\n\n')[0]!);
  await explanation.scrollIntoViewIfNeeded();
  await expect(explanation).toBeInViewport();
  await app.tapButton(question.legalRefs[0]!);
  await expect(app.getText(/^A summary, not the statute’s text/)).toBeVisible();
});

test('Acceptance 3: ordering task', async ({ app }) => {
  const question = freePack.questions.find(({ type }) => type === 'ORDER')!;
  await app.launchApp();
  await openQuestion(app, question);
  await enterAnswer(app, question, question.correct);
  await app.tapButton('Check');

  await expect(app.getText('Correct')).toBeVisible();
  const { summary } = (await readDeviceStorage(app)).progress.getState();
  expect(summary.questionStates[question.id]?.timesCorrect).toBe(1);
});

test('Acceptance 4: repeat mistakes', async ({ app }) => {
  await app.launchApp();
  await startSequentialPractice(app);
  const mistakes = [];
  while (mistakes.length < 3) mistakes.push(getStemPreview(await completeQuestion(app, false)));
  await app.closeScreen();
  await app.openTab('home');
  await app.tapButton('3 mistakes');
  for (const stem of mistakes) await expect(app.getText(stem)).toBeVisible();

  await app.tapRow(mistakes[0]!);
  await answerCurrentQuestion(app);
  await app.tapButton('Check');
  await app.tapButton('Done');
  await expect(app.getButton('Start · 2 questions')).toBeVisible();
  await expect(app.getText(mistakes[0]!)).toBeHidden();
});

test('Acceptance 11: readiness with little data', async ({ app }) => {
  await app.launchApp((stores) => practiseQuestions(stores, freePack.questions.slice(-19)));
  await startSequentialPractice(app);
  await completeQuestion(app);
  await app.restartApp();

  await expect(app.getText('Not enough data')).toBeVisible();
  await expect(app.getText(/^30 more answers/)).toBeVisible();
});

test('a new user answers all 30 free questions without a network request', async ({
  app,
  page,
}) => {
  test.slow();
  const requestOrigins = new Set<string>();
  page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await app.launchApp();
  await startSequentialPractice(app);
  for (let index = 0; index < 30; index += 1) await completeQuestion(app);

  await expect(app.getText('30 of 30 correct')).toBeVisible();
  expect([...requestOrigins]).toEqual([new URL(page.url()).origin]);
});

test('a kill keeps the set and its checked answer', async ({ app }) => {
  await app.launchApp();
  await startSequentialPractice(app);
  await app.tapButton('Skip');
  const question = await answerCurrentQuestion(app);
  await app.tapButton('Check');
  await expect(app.getText('Correct')).toBeVisible();
  await app.restartApp();
  await app.tapRow('Resume practice');

  await expect(app.getText('Question 2 of 30')).toBeVisible();
  await expect(app.getText(question.takeaway!)).toBeVisible();
});

test('a closed set waits while another start is declined', async ({ app }) => {
  await app.launchApp();
  await startSequentialPractice(app);
  await completeQuestion(app);
  await app.closeScreen();
  await app.tapButton('Start · 30 questions');
  await expect(app.getText('A set is still open')).toBeVisible();
  await app.tapButton(/^Resume practice/);

  await expect(app.getButton('Skip')).toBeVisible();
  await expect(app.getText('Question 2 of 30')).toBeVisible();
});

test('a new user’s first question is the first starter, and fits the screen', async ({ app }) => {
  await app.launchApp();
  await app.tapButton('Start your first question');
  const question = await getCurrentQuestion(app);

  expect(question.id).toBe(freePack.starterQuestionIds[0]);
  for (const { text } of question.options) {
    await expect(app.getText(text)).toBeInViewport({ ratio: 1 });
  }
});

test('"I don’t know" shows the solution and counts as a mistake', async ({ app }) => {
  await app.launchApp();
  await app.tapButton('Start your first question');
  await app.tapButton('I don’t know');
  await expect(app.getText('Explanation')).toBeVisible();
  await app.closeScreen();
  await expect(app.getButton('1 mistake')).toBeVisible();
});

test('a new question starts scrolled to the top', async ({ app }) => {
  await app.launchApp();
  await startSequentialPractice(app);
  await completeQuestion(app);
  await expect(app.getText(/^HF 1 · /)).toBeInViewport();
});

test('a swipe removes a bookmark, and Undo brings it back', async ({ app }) => {
  await app.launchApp();
  await startSequentialPractice(app);
  const stem = getStemPreview(await getCurrentQuestion(app));
  await app.tapButton('Bookmark');
  await app.restartApp();
  await app.tapRow('1 bookmarked');

  await app.dragElement(app.getText(stem), { x: -140, y: 0 });
  await expect(app.getText('No bookmarks yet')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getText(stem)).toBeVisible();
});
