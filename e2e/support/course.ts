import { expect } from '@playwright/test';

import { createCatalog, findChapter } from '../../src/domain/content/catalog';
import type { Lesson } from '../../src/schemas/course';
import type { CardRating } from '../../src/schemas/courseProgress';
import type { AppStores } from '../../src/store/appStores';
import { freePack, fullPack } from '../../test/realPacks';
import type { AppDriver } from './AppDriver';

export const freeCatalog = createCatalog(freePack);
export const fullCatalog = createCatalog(fullPack);
export const firstLesson = freePack.lessons[0]!;

export function storeFinishedLessons({ progress }: AppStores, lessons: Lesson[]) {
  const entries = lessons.map(({ id }) => [id, '2027-01-08']);
  progress.saveValue('finishedLessons', Object.fromEntries(entries));
}

/** Shows all topics or lessons of a part. One that starts expanded shows only some. */
export async function expandPart(app: AppDriver, title: string) {
  const row = app.page
    .getByRole('button', { name: `${title},` })
    .and(app.page.locator('[aria-expanded]'));
  if ((await row.getAttribute('aria-expanded')) === 'true') await row.tap();
  await row.tap();
}

/** Opens a lesson for the written exam through the course tab. */
export async function openLesson(app: AppDriver, lesson: Lesson) {
  const { field, title } = findChapter(fullCatalog, lesson.chapterId)!;
  await app.openTab('course');
  await expandPart(app, field ? app.t(`fields.${field}.title`) : title);
  if (field) await app.page.locator(`[aria-label^="${title}, "]:visible`).last().tap();
  await app.page.locator(`[aria-label^="${lesson.title}, "]:visible`).last().tap();
}

/** Turns from the first page to the one at `pageIndex`, by default the last. */
export async function turnToPage(app: AppDriver, { pages }: Lesson, pageIndex = pages.length - 1) {
  for (const { title } of pages.slice(1, pageIndex + 1)) {
    await app.tapButton(app.t('common.next'));
    await expect(getHeading(app, title)).toBeVisible();
  }
}

export function getHeading(app: AppDriver, name: string) {
  return app.page.getByRole('heading', { name, exact: true }).first();
}

export async function rateCard(app: AppDriver, rating: CardRating) {
  await app.tapButton(app.t('cards.reveal'));
  await app.tapRow(`${app.t(`cards.ratings.${rating}`)},`);
}
