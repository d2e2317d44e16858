import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { findFreeQuestion, openPracticeSet } from './support/questions';

const question = findFreeQuestion('ORDER');
const VIEWPORT = { width: 360, height: 480 };

const getRows = (app: AppDriver) => app.getButton(/^\d\. /);
const getHandle = ({ page }: AppDriver, index: number) => page.getByTestId(`drag-handle-${index}`);

async function getRowText(app: AppDriver, index: number) {
  return (await getRows(app).nth(index).getAttribute('aria-label'))!.slice('1. '.length);
}

test.use({ viewport: VIEWPORT });

test.beforeEach(async ({ app }) => {
  await openPracticeSet(app, [question]);
  await getHandle(app, 0).evaluate((handle) => handle.scrollIntoView({ block: 'center' }));
});

test('a row held at the bottom edge scrolls to the last position', async ({ app }) => {
  const text = await getRowText(app, 0);
  await expect(getRows(app).last()).not.toBeInViewport();
  const touch = await app.touchElement(getHandle(app, 0));
  await touch.moveBy({ x: 0, y: VIEWPORT.height / 3 });
  await expect(app.getButton('Report question')).toBeInViewport({ ratio: 1 });
  await touch.endTouch();
  await expect(app.getButton(`${question.options.length}. ${text}`)).toBeVisible();
});

test('a row held at the top edge scrolls the list up', async ({ app }) => {
  await app.getButton('Report question').scrollIntoViewIfNeeded();
  const touch = await app.touchElement(getHandle(app, question.options.length - 1));
  await touch.moveBy({ x: 0, y: -VIEWPORT.height / 2 });
  await expect(app.getButton('Report question')).not.toBeInViewport();
});

test('a cancelled touch leaves the list usable', async ({ app }) => {
  const touch = await app.touchElement(getHandle(app, 0));
  await touch.cancelTouch();
  await getRows(app).first().tap();
  await expect(app.getButton('Move down')).toBeVisible();
});

test('a row dropped at its own index keeps its position', async ({ app }) => {
  const row = getRows(app).first();
  const initialBox = await row.boundingBox();
  await app.dragElement(getHandle(app, 0), { x: 0, y: 40 });
  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});

test('a fast drag past the first row ends in the first position', async ({ app }) => {
  await getHandle(app, 2).evaluate((handle) => handle.scrollIntoView({ block: 'end' }));
  const text = await getRowText(app, 2);
  const touch = await app.touchElement(getHandle(app, 2));
  await touch.moveBy({ x: 0, y: -270 }, 90);
  await touch.endTouch();
  await expect(app.getButton(`1. ${text}`)).toBeVisible();
});

test('a row can be dragged after a move by button', async ({ app }) => {
  await getRows(app).first().tap();
  await app.tapButton('Move down');
  await getHandle(app, 2).evaluate((handle) => handle.scrollIntoView({ block: 'end' }));
  const text = await getRowText(app, 2);
  await app.dragElement(getHandle(app, 2), { x: 0, y: -250 });
  await expect(app.getButton(`1. ${text}`)).toBeVisible();
});
