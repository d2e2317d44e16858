import { findLesson, getCourseLessons } from '../src/domain/content/catalog';
import type { Lesson } from '../src/schemas/course';
import type { AppDriver } from './support/AppDriver';
import { fullCatalog } from './support/course';
import { expect, test } from './support/fixtures';
import { findOverflow } from './support/overflow';

/** Presses as a screen reader does, which needs no pause for the double tap shield. */
async function pressButton({ page }: AppDriver, label: string, operator: '=' | '^=' = '=') {
  await page
    .locator(`button[aria-label${operator}"${label}"]:visible`)
    .last()
    .dispatchEvent('click');
}

/** Reads the open lesson to its end. */
async function inspectLesson(app: AppDriver, { id, title, pages, advanced }: Lesson) {
  const findings: string[] = [];
  await expect(app.getText(title).first()).toBeVisible();
  for (const [pageIndex, page] of pages.entries()) {
    const isLastPage = pageIndex === pages.length - 1;
    const content = app.page.getByTestId('lesson-page');
    await expect(content).toContainText(page.title);
    if (isLastPage && advanced) {
      await pressButton(app, app.t('lesson.advanced.title'), '^=');
      await expect(content.getByTestId('lesson-blocks')).toHaveCount(2);
    }
    const messages = await content.evaluate(findOverflow);
    findings.push(...messages.map((message) => `${id}, page ${pageIndex + 1}: ${message}`));
    await pressButton(app, app.t(isLastPage ? 'lesson.finish' : 'common.next'));
  }
  return findings;
}

async function inspectLessons(app: AppDriver, outlines: { id: string }[]) {
  const findings: string[] = [];
  for (const [index, { id }] of outlines.entries()) {
    if (index > 0) await pressButton(app, `${app.t('course.nextLesson')},`, '^=');
    findings.push(...(await inspectLesson(app, findLesson(fullCatalog, id)!)));
  }
  return findings;
}

test.beforeEach(async ({ app }) => {
  await app.launchAsBuyer();
  await app.openTab('course');
});

test('no page of a lesson for the written exam overflows', async ({ app }) => {
  await app.tapRow(app.t('course.nextLesson'));
  expect(await inspectLessons(app, getCourseLessons(fullCatalog))).toEqual([]);
});

test('no page of a lesson for the practical exam overflows', async ({ app }) => {
  const lessons = fullCatalog.practicalExamLessons;
  await app.tapButton(app.t('practicalExam.shortTitle'));
  await app.tapRow(`${app.t('practicalExam.lessons.title')},`);
  await pressButton(app, `${lessons[0]!.title},`, '^=');
  expect(await inspectLessons(app, lessons)).toEqual([]);
});
