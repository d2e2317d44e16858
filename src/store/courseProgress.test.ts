import { launchStores, restartStores } from '../../test/storeActions';
import { createCardReview, createCardUndo } from '../domain/cards/cardLog';
import { EMPTY_SUMMARY } from '../domain/progress/progressSummary';

const review = createCardReview('term:a', 'good', { id: 'review', date: new Date(2027, 0, 8, 12) });
const lessonProgress = {
  finishedLessons: { 'primer-lesson-0': '2027-01-08' },
  readingPositions: [{ id: 'primer-lesson-1', pageIndex: 2 }],
};
const expectedProgress = {
  ...lessonProgress,
  cardSummary: { cardStates: { 'term:a': { lastRating: 'good' } } },
};

let app;

beforeEach(async () => {
  app = await launchStores();
  app.progress.saveValue('finishedLessons', lessonProgress.finishedLessons);
  app.progress.saveValue('readingPositions', lessonProgress.readingPositions);
  app.progress.appendEntry('cardReviews', review);
});

test('lessons and cards survive a restart', async () => {
  expect((await restartStores(app)).progress.getState()).toMatchObject(expectedProgress);
});

test('a backup carries lessons and cards to another device', async () => {
  const { progress } = await launchStores();
  await progress.importProgress(await app.progress.exportProgress());
  expect(progress.getState()).toMatchObject(expectedProgress);
});

test('importing a backup from before an undo does not bring back the rating', async () => {
  const backup = await app.progress.exportProgress();
  app.progress.appendEntry('cardReviews', createCardUndo(review));
  await app.progress.importProgress(backup);
  expect(app.progress.getState().cardSummary.cardStates).toEqual({});
});

test('a reset clears lessons and cards', async () => {
  await app.progress.resetProgress();
  expect((await restartStores(app)).progress.getState()).toEqual(
    (await launchStores()).progress.getState(),
  );
});

test('a card review leaves the attempts, on which readiness rests', () => {
  expect(app.progress.getState().summary).toEqual(EMPTY_SUMMARY);
});
