import { createWrongAnswer } from '../../test/answers';
import { createFakeServices } from '../../test/fakeServices';
import { createFreePack, createFullPack, createPack } from '../../test/packFixture';
import {
  createUnlockedServices,
  launchStores,
  practiseQuestions,
  restartStores,
} from '../../test/storeActions';
import { createCatalog } from '../domain/content/catalog';
import { getCurrentItem } from '../domain/practice/practice';

const { questions } = createFreePack();
const [first, second, third] = questions;
const SEQUENTIAL_FILTER = { order: 'sequential', size: 10 };

let app;
let setId;

beforeEach(async () => {
  app = await launchStores();
  setId = app.practice.startFilteredSet([first, second, third], SEQUENTIAL_FILTER);
});

const getStoredItem = (stores) => getCurrentItem(stores.progress.getState().practiceSet);

function startFieldSequence(stores, field) {
  const matches = questions.filter((question) => question.field === field);
  return stores.practice.startFilteredSet(matches, SEQUENTIAL_FILTER);
}

async function answerTemporarySet(stores, question, kind) {
  const temporaryId = stores.practice.startSet([{ questionId: question.id }], kind);
  await stores.practice.checkAnswer(temporaryId, question, question.correct);
  stores.practice.advanceSet(temporaryId);
}

test('an attempt holds its set and the local date', async () => {
  await app.practice.checkAnswer(setId, first, first.correct);
  expect((await app.progress.exportProgress()).attempts).toMatchObject([
    { sessionId: setId, localDate: '2027-01-08', correct: true, source: 'PRACTICE' },
  ]);
});

test('checking twice records one attempt', async () => {
  await Promise.all([
    app.practice.checkAnswer(setId, first, ['a']),
    app.practice.checkAnswer(setId, first, ['a']),
  ]);
  expect(app.progress.getState().summary.attemptCount).toBe(1);
});

test('a skipped question keeps its previous state', async () => {
  await practiseQuestions(app, [first], false);
  const { summary } = app.progress.getState();
  app.practice.advanceSet(app.practice.startSet([{ questionId: first.id }]));
  expect(app.progress.getState().summary).toEqual(summary);
});

test('a skipped question is marked', () => {
  app.practice.advanceSet(setId);
  expect(app.progress.getState().skippedIds).toEqual([first.id]);
});

test('an answer removes the skipped mark', async () => {
  app.practice.advanceSet(setId);
  await practiseQuestions(app, [first]);
  expect(app.progress.getState().skippedIds).toEqual([]);
});

test('ending a set counts the checked and skipped questions only', async () => {
  app.practice.advanceSet(setId);
  await app.practice.checkAnswer(setId, second, second.correct);
  expect(app.practice.endSet(setId).outcomes).toEqual(['skipped', 'correct']);
});

test('an ended set holds the answer of each item', async () => {
  await app.practice.checkAnswer(setId, first, ['b']);
  app.practice.advanceSet(setId);
  const { items } = app.practice.endSet(setId);
  expect(items.map((item) => item.answer)).toEqual([['b'], undefined, undefined]);
});

test('a set continues at the same question after a kill', async () => {
  app.practice.advanceSet(setId);
  const restarted = await restartStores(app);
  expect(restarted.progress.getState().practiceSet).toEqual(app.progress.getState().practiceSet);
});

test('a question stays checked after a kill and an answer outside the set', async () => {
  await app.practice.checkAnswer(setId, first, createWrongAnswer(first));
  const restarted = await restartStores(app);
  await answerTemporarySet(restarted, third, 'single');
  expect(restarted.practice.endSet(setId).outcomes).toEqual(['wrong']);
});

test('a question stays checked after a kill between the writes of the attempt and the set', async () => {
  await app.flushWrites();
  const { values } = app.services.keyValueStorage;
  const [key, uncheckedSet] = [...values].find(([name]) => name.endsWith(':practiceSet'));
  await app.practice.checkAnswer(setId, first, ['b']);
  values.set(key, uncheckedSet);
  const restarted = await restartStores(app);
  await answerTemporarySet(restarted, third, 'single');
  expect(getStoredItem(await restartStores(restarted)).answer).toEqual(['b']);
});

describe('sequential order', () => {
  beforeEach(async () => {
    await app.practice.checkAnswer(setId, first, first.correct);
    app.practice.endSet(setId);
  });

  test('continues after the last question practised', async () => {
    const restarted = await restartStores(app);
    startFieldSequence(restarted, 'HF1');
    expect(getStoredItem(restarted).questionId).toBe(second.id);
  });

  test('keeps its position in one field while another is practised', () => {
    app.practice.advanceSet(startFieldSequence(app, 'HF2'));
    startFieldSequence(app, 'HF1');
    expect(getStoredItem(app).questionId).toBe(second.id);
  });

  test.each(['wrong', 'bookmarked'])('keeps its position during a set of mode %s', (mode) => {
    app.practice.advanceSet(app.practice.startFilteredSet([third], { ...SEQUENTIAL_FILTER, mode }));
    startFieldSequence(app, 'HF1');
    expect(getStoredItem(app).questionId).toBe(second.id);
  });

  test('starts at the first question once the full pack replaces the free one', () => {
    app.content.setState({ catalog: createCatalog(createFullPack()) });
    startFieldSequence(app, 'HF1');
    expect(getStoredItem(app).questionId).toBe(first.id);
  });

  test('keeps its position when the full pack returns to progress from the full version', async () => {
    const catalog = createCatalog(createFullPack());
    await practiseQuestions(app, [catalog.questionsById.get('HF3-300')]);
    app.content.setState({ catalog });
    startFieldSequence(app, 'HF1');
    expect(getStoredItem(app).questionId).toBe(second.id);
  });

  test('starts at the first question after a reset', () => {
    app.practice.resetSequence(['HF1']);
    startFieldSequence(app, 'HF1');
    expect(getStoredItem(app).questionId).toBe(first.id);
  });
});

describe('sequential order at a withdrawn question', () => {
  const fullPack = createFullPack();
  const withdrawnId = 'HF1-topic-1-99';
  const laterPack = { ...fullPack, withdrawnQuestionIds: [withdrawnId] };
  const topicStartId = 'HF1-25';

  function getNextQuestionId(stores) {
    stores.practice.startFilteredSet(
      stores.content.getState().catalog.questions,
      SEQUENTIAL_FILTER,
    );
    return getStoredItem(stores).questionId;
  }

  test('continues at the next remaining question after a pack update', async () => {
    app = await launchStores(await createUnlockedServices(fullPack));
    app.progress.saveValue('sequentialCursorIds', ['HF1-30']);
    const remaining = fullPack.questions.filter(({ id }) => id !== 'HF1-30');
    const pack = { ...fullPack, questions: remaining, withdrawnQuestionIds: ['HF1-30'] };
    app.content.setState({ catalog: createCatalog(pack) });
    expect(getNextQuestionId(app)).toBe('HF1-31');
  });

  test('continues at its topic if the pack was updated before the launch', async () => {
    app.progress.saveValue('sequentialCursorIds', [withdrawnId]);
    await createUnlockedServices(laterPack, app.services);
    expect(getNextQuestionId(await restartStores(app))).toBe(topicStartId);
  });

  test('continues at its topic after an import', async () => {
    app = await launchStores(await createUnlockedServices(laterPack));
    await app.progress.importProgress({ sequentialCursorIds: [withdrawnId] });
    expect(getNextQuestionId(app)).toBe(topicStartId);
  });

  test('keeps its cursor while the full pack, which may hold the question, is missing', async () => {
    await practiseQuestions(app, [fullPack.questions.find(({ free }) => !free)]);
    app.progress.saveValue('sequentialCursorIds', [first.id]);
    const freePack = createPack(questions.slice(1), { withdrawnQuestionIds: [first.id] });
    app.content.setState({ catalog: createCatalog(freePack) });
    expect(app.progress.getState().sequentialCursorIds).toEqual([first.id]);
  });
});

test('a question that a new full pack withdraws leaves the open set', async () => {
  const pack = createPack(questions.slice(1), { tier: 'FULL', withdrawnQuestionIds: [first.id] });
  await createUnlockedServices(pack, app.services);
  expect(getStoredItem(await restartStores(app)).questionId).toBe(second.id);
});

test('a question that is no longer free leaves the open set', async () => {
  await app.flushWrites();
  const freePack = createPack(questions.slice(1), { withdrawnQuestionIds: [first.id] });
  const { keyValueStorage } = app.services;
  const updated = await launchStores({ ...createFakeServices({ freePack }), keyValueStorage });
  expect(getStoredItem(updated).questionId).toBe(second.id);
});

test('a looked-up question is no session of a trend', async () => {
  await answerTemporarySet(app, first, 'single');
  expect((await restartStores(app)).progress.getState().summary.trends.HF1).toEqual([]);
});

test('a set outlasts a missing pack file', async () => {
  app = await launchStores(await createUnlockedServices());
  app.practice.startSet([{ questionId: 'HF3-300' }]);
  app.services.packFileStorage.files.clear();
  expect(getStoredItem(await restartStores(app)).questionId).toBe('HF3-300');
});

test.each(['single', 'lesson'])(
  'a set of kind %s leaves the stored set unchanged',
  async (kind) => {
    const { practiceSet } = app.progress.getState();
    await answerTemporarySet(app, first, kind);
    expect((await restartStores(app)).progress.getState().practiceSet).toEqual(practiceSet);
  },
);

test('a temporary set waits while another one runs', async () => {
  const lookupId = app.practice.startSet([{ questionId: second.id }], 'single');
  await app.practice.checkAnswer(lookupId, second, second.correct);
  await answerTemporarySet(app, third, 'lesson');
  expect(app.practice.advanceSet(lookupId).outcomes).toEqual(['correct']);
});
