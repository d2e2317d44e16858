import { createFreePack, createFullPack } from '../../../test/packFixture';
import {
  createTestRehearsal,
  createUserConcept,
  rateExaminerCards,
} from '../../../test/practicalExamFixture';
import { createCatalog } from '../content/catalog';
import { getPracticalExamTasks, type PracticalExamProgress } from './practicalExamTasks';

const TODAY = '2027-01-08';
const NOW = new Date(`${TODAY}T10:00:00`);
const fullCatalog = createCatalog(createFullPack());

function getTasks(overrides: Partial<PracticalExamProgress> = {}, catalog = fullCatalog) {
  const progress = {
    finishedLessons: {},
    concepts: [],
    rehearsals: [],
    cardSummary: { cardStates: {} },
    ...overrides,
  };
  return getPracticalExamTasks(catalog, progress, TODAY);
}

function findTask(kind: string, overrides: Partial<PracticalExamProgress>) {
  return getTasks(overrides).find((task) => task.kind === kind);
}

test('a new user reads, writes and answers, but has nothing to rehearse', () => {
  expect(getTasks()).toMatchObject([
    { kind: 'lesson', isDone: false },
    { kind: 'concept', isDone: false },
    { kind: 'conversation', isDone: false },
  ]);
});

test('the free pack offers only its lesson', () => {
  const tasks = getTasks({ concepts: [createUserConcept()] }, createCatalog(createFreePack()));

  expect(tasks).toMatchObject([{ kind: 'lesson' }]);
});

test("today's finished lesson stays in the list", () => {
  expect(
    findTask('lesson', { finishedLessons: { 'practical-exam-lesson-0': TODAY } }),
  ).toMatchObject({ lesson: { id: 'practical-exam-lesson-0' }, isDone: true });
});

test('the next lesson follows on the next day', () => {
  expect(
    findTask('lesson', { finishedLessons: { 'practical-exam-lesson-0': '2027-01-07' } }),
  ).toMatchObject({ lesson: { id: 'practical-exam-lesson-1' }, isDone: false });
});

test('a Konzept that was completed earlier needs no more writing', () => {
  expect(findTask('concept', { concepts: [createUserConcept()] })).toBeUndefined();
});

test('an edit after midnight counts for the same study day', () => {
  const updatedAt = new Date('2027-01-09T01:00:00').toISOString();

  expect(findTask('concept', { concepts: [createUserConcept({ updatedAt })] })?.isDone).toBe(true);
});

test.each([
  [NOW, true],
  [new Date('2027-01-07T10:00:00'), false],
])('a run finished at %s makes isDone %s', (date, isDone) => {
  const rehearsals = [createTestRehearsal({ finishedAt: date.toISOString() })];

  expect(findTask('rehearsal', { concepts: [createUserConcept()], rehearsals })).toMatchObject({
    minutes: 14,
    isDone,
  });
});

test.each([
  [9, false],
  [10, true],
])('%i examiner questions rated today make isDone %s', (ratedCount, isDone) => {
  const cardSummary = rateExaminerCards(fullCatalog.examinerQuestions.slice(0, ratedCount), NOW);

  expect(findTask('conversation', { cardSummary })?.isDone).toBe(isDone);
});
