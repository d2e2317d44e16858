import { isEqual } from 'es-toolkit/predicate/isEqual';
import * as fc from 'fast-check';

import { exportBackup, transferProgress } from '../../test/backups';
import { createFreePack } from '../../test/packFixture';
import { createTestRehearsal, createUserConcept } from '../../test/practicalExamFixture';
import {
  launchStores,
  practiseQuestions,
  restartStores,
  startAnsweredSimulation,
} from '../../test/storeActions';
import { createCardReview, createCardUndo } from '../domain/cards/cardLog';
import { setCurrentConcept } from '../domain/practicalExam/concepts';
import { DEFAULT_PRACTICE_FILTER } from '../domain/practice/practiceFilter';
import { EMPTY_PROGRESS_DATA } from '../storage/progressData';
import { toStudyDate } from '../utils/localDate';

const { questions, lessons } = createFreePack();

const studyDay = fc.record({
  dayOffset: fc.integer({ min: -2, max: 5 }),
  practised: fc.shuffledSubarray(questions, { maxLength: 20 }),
  isCorrect: fc.boolean(),
  marked: fc.constantFrom(...questions),
  isSubmitted: fc.boolean(),
  lessonId: fc.constantFrom(...lessons.map(({ id }) => id)),
  index: fc.nat(2),
  isReviewUndone: fc.boolean(),
  conceptId: fc.constantFrom('first', 'second'),
});

async function studyQuestions(app, day) {
  await practiseQuestions(app, day.practised, day.isCorrect);
  app.progress.addBookmark(day.marked.id);
  const filter = { ...DEFAULT_PRACTICE_FILTER, order: 'sequential', size: 10 };
  app.progress.saveValue('practiceFilter', filter);
  app.practice.advanceSet(app.practice.startFilteredSet([day.marked, questions[0]], filter));
}

function studySimulation(app, day) {
  const { id } = app.progress.getState().openSimulation ?? startAnsweredSimulation(app, 3);
  app.simulation.resumeSimulation();
  if (!day.isSubmitted) return app.simulation.pauseSimulation();
  app.simulation.submitSimulation();
  const { reviewedTaskIndexes } = app.progress.getState();
  app.progress.saveValue('reviewedTaskIndexes', { ...reviewedTaskIndexes, [id]: [day.index] });
}

function studyCourse({ progress, services }, { lessonId, index, isReviewUndone }) {
  const date = services.clock.getDate();
  const { finishedLessons, readingPositions } = progress.getState();
  progress.saveValue('finishedLessons', { [lessonId]: toStudyDate(date), ...finishedLessons });
  progress.saveValue('readingPositions', [
    { id: lessonId, pageIndex: index },
    ...readingPositions.filter(({ id }) => id !== lessonId),
  ]);
  progress.recordStudyDay(date);
  const id = services.cryptography.createUuid();
  const review = createCardReview(`term:term-${lessonId}`, 'good', { id, date });
  progress.appendEntry('cardReviews', review);
  if (isReviewUndone) progress.appendEntry('cardReviews', createCardUndo(review));
}

function studyPracticalExam({ progress, services }, { conceptId }) {
  const { concepts, rehearsals } = progress.getState();
  const uuid = services.cryptography.createUuid();
  const concept = createUserConcept({ id: conceptId, title: uuid });
  progress.saveValue('concepts', setCurrentConcept(concepts, concept));
  const finishedAt = services.clock.getDate().toISOString();
  progress.saveValue('rehearsals', [...rehearsals, createTestRehearsal({ id: uuid, finishedAt })]);
}

function setUpPlan({ progress }) {
  const examDate = '2027-06-01';
  progress.saveValue('studyGoal', { ...progress.getState().studyGoal, examDate });
  progress.saveValue('omissionNotice', { examDate, shownOn: '2027-01-09' });
}

async function studyOnDevice(app, days) {
  for (const day of days) {
    app.services.clock.advanceDays(day.dayOffset);
    setUpPlan(app);
    await studyQuestions(app, day);
    studySimulation(app, day);
    studyCourse(app, day);
    studyPracticalExam(app, day);
  }
}

/** Checks any two devices with a common past. */
function assertForDevices(checkDevices) {
  const days = fc.array(studyDay, { maxLength: 3 });
  const property = fc.asyncProperty(days, days, days, async (commonDays, phoneDays, tabletDays) => {
    const [phone, tablet] = [await launchStores(), await launchStores()];
    await studyOnDevice(phone, commonDays);
    await transferProgress(phone, tablet);
    await studyOnDevice(phone, phoneDays);
    await studyOnDevice(tablet, tabletDays);
    await checkDevices(phone, tablet);
  });
  return fc.assert(property, { numRuns: 40 });
}

/** Omits the values of which only one side's can stand, such as the open set. */
function listRecords(backup) {
  const results = backup.simulations.filter(({ submittedAt }) => submittedAt);
  const entries = [...backup.attempts, ...backup.cardReviews, ...backup.rehearsals];
  return [
    // A stored entry is read back with its fields in the schema's order.
    ...entries.map((entry) => JSON.stringify(Object.entries(entry).sort())),
    ...results.map(({ id }) => `result ${id}`),
    ...backup.bookmarks.map((id) => `bookmark ${id}`),
    ...backup.concepts.map(({ title }) => `concept ${title}`),
    ...backup.readingPositions.map(({ id }) => `reading position ${id}`),
    ...backup.sequentialCursorIds.map((id) => `cursor ${id}`),
    ...backup.skippedIds.map((id) => `skipped ${id}`),
    ...backup.unloggedStudyDays.map((day) => `study day ${day}`),
    ...Object.keys(backup.finishedLessons).map((id) => `finished lesson ${id}`),
    ...Object.entries(backup.reviewedTaskIndexes).flatMap(([id, indexes]) =>
      indexes.map((index) => `reviewed task ${id} ${index}`),
    ),
  ];
}

test('the generated study days change every declared value and log', async () => {
  const app = await launchStores();
  await studyOnDevice(app, fc.sample(studyDay, 6));
  const backup = await exportBackup(app);
  const unchangedNames = Object.keys(EMPTY_PROGRESS_DATA).filter((name) =>
    isEqual(backup[name], EMPTY_PROGRESS_DATA[name]),
  );
  expect(unchangedNames).toEqual([]);
});

test('a merge holds each record of either side once', () =>
  assertForDevices(async (phone, tablet) => {
    const records = [await exportBackup(phone), await exportBackup(tablet)].flatMap(listRecords);
    await transferProgress(tablet, phone);
    const merged = await exportBackup(await restartStores(phone));
    expect(listRecords(merged).sort()).toEqual([...new Set(records)].sort());
  }));

test('a second import changes nothing', () =>
  assertForDevices(async (phone, tablet) => {
    await transferProgress(tablet, phone);
    const merged = await exportBackup(phone);
    await transferProgress(tablet, phone);
    expect(await exportBackup(phone)).toEqual(merged);
  }));

test('a backup of merged progress gives a new device the same state', () =>
  assertForDevices(async (phone, tablet) => {
    await transferProgress(tablet, phone);
    const newDevice = await launchStores();
    await transferProgress(phone, newDevice);
    expect((await restartStores(newDevice)).progress.getState()).toEqual(phone.progress.getState());
  }));
