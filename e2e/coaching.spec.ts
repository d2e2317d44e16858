import { readFile } from 'node:fs/promises';

import { DEFAULT_STUDY_GOAL } from '../src/domain/plan/studyGoal';
import { freePack, fullPack } from '../test/realPacks';
import { practiseQuestions } from '../test/storeActions';
import { answerCurrentQuestion, completeQuestion, getCurrentQuestion } from './support/answering';
import { expect, test } from './support/fixtures';
import { pickBackupFile, pickExamDate, startSequentialPractice } from './support/flows';

const probationQuestions = fullPack.questions.filter(({ topic }) => topic === 'probation');

// Prepared progress is dated 8 January.
test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-09T10:00:00+01:00' }));

test('a new user answers the starter set, sets up the plan and takes the placement test', async ({
  app,
  page,
}) => {
  test.slow();
  await app.launchApp();
  await app.tapButton('Start your first question');
  for (const starterId of freePack.starterQuestionIds) {
    expect((await getCurrentQuestion(app)).id).toBe(starterId);
    await completeQuestion(app);
  }
  await app.tapButton('Home');

  await app.tapButton('Set up your plan');
  await app.tapRow('Set your exam date');
  await page.locator('input[type=date]').fill('2027-02-08');
  await app.tapButton('Save');
  await app.tapRow('Yes, I know the material', 'radio');
  await app.tapButton('Done');
  await app.restartApp();
  await expect(app.getText('30 days until your exam')).toBeVisible();

  await app.tapRow('Where do you stand?');
  await app.tapButton('Start the test');
  for (let index = 0; index < 20; index += 1) await completeQuestion(app);
  await expect(app.getText('First forecast')).toBeVisible();
  await expect(app.getText('Your starting topics')).toBeVisible();
});

test("the agenda starts with yesterday's mistake and ends in the finished state", async ({
  app,
}) => {
  const mistake = freePack.questions.at(-1)!;
  await app.launchApp(async (stores) => {
    stores.progress.saveValue('studyGoal', {
      ...DEFAULT_STUDY_GOAL,
      hasCourse: true,
      dailyMinutes: 15,
    });
    await practiseQuestions(stores, [mistake], false);
  });
  await app.tapButton('Keep studying');
  await expect(app.getText('Wrong last time')).toBeVisible();
  expect((await getCurrentQuestion(app)).id).toBe(mistake.id);
  await completeQuestion(app);
  await app.tapButton('Home');

  await app.tapButton('Keep studying');
  for (let index = 0; index < 11; index += 1) await completeQuestion(app);
  await app.tapButton('Home');
  await expect(app.getText('Done for today')).toBeVisible();
  await expect(app.getButton('Study more')).toBeVisible();
});

test('a field opens its topics, and a topic its summary', async ({ app }) => {
  await app.launchApp();
  await app.tapRow('Conducting training');
  await app.tapRow('Einführung und Probezeit');
  await expect(
    app.getText(freePack.topics.find(({ id }) => id === 'probation')!.summary[0]!),
  ).toBeVisible();
});

test('Statistics names the weakest topic, which opens its screen', async ({ app }) => {
  await app.launchAsBuyer((stores) =>
    practiseQuestions(stores, probationQuestions.slice(0, 3), false),
  );
  await app.openFromMore('Statistics');
  await app.tapRow('Weakest: Einführung und Probezeit');
  await expect(app.page.getByRole('heading', { name: 'Einführung und Probezeit' })).toBeVisible();
});

test('the legal reference leads from a section to its questions', async ({ app }) => {
  await app.launchApp();
  await app.openFromMore('Legal reference');
  await app.tapRow('AEVO');
  await app.tapRow('§ 3 AEVO');
  await app.tapButton(/^Practise \d+ questions?$/);
  expect((await getCurrentQuestion(app)).legalRefs).toContainEqual(
    expect.stringMatching(/^§ 3 .*AEVO$/),
  );
});

test('an exported backup restores the progress on an empty device', async ({ app, page }) => {
  await app.launchApp((stores) => practiseQuestions(stores, freePack.questions.slice(0, 5), false));
  await app.openFromMore('Backup');
  const download = page.waitForEvent('download');
  await app.tapButton('Export backup');
  const content = await readFile(await (await download).path(), 'utf8');

  await app.launchApp();
  await app.openFromMore('Backup');
  await pickBackupFile(app, content);
  await expect(app.getText('5 answers')).toBeVisible();
  await app.tapButton('Merge progress');
  await expect(app.getText('Backup imported')).toBeVisible();
  await app.restartApp();
  await expect(app.getButton('5 mistakes')).toBeVisible();
});

test('the reminder is scheduled for each day before the exam', async ({ app, page }) => {
  await app.launchApp();
  await pickExamDate(app, '2027-01-11');
  await app.tapRow('Study reminder', 'switch');
  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage.getItem('dev:reminders')!)))
    .toEqual(['2027-01-09T17:00:00.000Z', '2027-01-10T17:00:00.000Z']);
});

test('a report hands the question ID and pack version to the mail app', async ({ app, page }) => {
  const openedUrls: string[] = [];
  await page.exposeFunction('recordUrl', (url: string) => openedUrls.push(decodeURIComponent(url)));
  await page.addInitScript('window.open = (url) => void recordUrl(url)');
  await app.launchApp();
  await startSequentialPractice(app);
  const { id, packVersion } = await answerCurrentQuestion(app);
  await app.tapButton('Check');
  await app.tapButton('Report question');
  await expect
    .poll(() => openedUrls[0])
    .toContain(
      `mailto:support@vierfeld.example?subject=Vierfeld: question ${id} (content version ${packVersion})`,
    );
});
