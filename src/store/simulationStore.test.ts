import * as fc from 'fast-check';

import { createPack } from '../../test/packFixture';
import {
  createUnlockedServices,
  getOpenTasks,
  launchStores,
  practiseQuestions,
  restartStores,
  startAnsweredSimulation,
} from '../../test/storeActions';
import { filterTaskIds, findLastStandardScore } from '../domain/simulation/simulationResult';

let app;
const getOpenSession = (stores = app) => stores.progress.getState().openSimulation;
const readLatestResult = (stores = app) =>
  stores.progress.readFinishedSimulation(stores.progress.getState().history[0].id);

function advanceTimer(seconds) {
  app.services.clock.advanceSeconds(seconds);
  app.simulation.updateTimer();
}

beforeEach(async () => {
  app = await launchStores();
  startAnsweredSimulation(app, 4);
});

test('a simulation that ends after midnight belongs to the study day of the evening', () => {
  app.services.clock.date = new Date(2027, 0, 9, 0, 30);
  app.simulation.submitSimulation();
  expect(app.progress.getState().history[0].localDate).toBe('2027-01-08');
});

describe('the timer', () => {
  test('follows the monotonic clock, not the number of ticks', () => {
    advanceTimer(100);
    expect(app.simulation.getState().remainingSec).toBe(1400);
  });

  test("ignores a change of the device's clock", () => {
    app.services.clock.date = new Date('2030-01-01');
    advanceTimer(1);
    expect(app.simulation.getState().remainingSec).toBe(1499);
  });

  test('stands still while paused', () => {
    advanceTimer(60);
    app.simulation.pauseSimulation();
    advanceTimer(5000);
    app.simulation.resumeSimulation();
    advanceTimer(1);
    expect(app.simulation.getState().remainingSec).toBe(1439);
  });

  test('is stored with every change', async () => {
    app.services.clock.advanceSeconds(2);
    app.simulation.goToTask(1);
    expect(getOpenSession(await restartStores(app)).remainingSec).toBe(1498);
  });

  test('gives back less than 5 seconds after a kill at any time', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(200), async (tickCount) => {
        app = await launchStores();
        startAnsweredSimulation(app, 0);
        for (let tick = 0; tick < tickCount; tick += 1) advanceTimer(0.25);
        const returnedSec =
          getOpenSession(await restartStores(app)).remainingSec - (1500 - tickCount / 4);
        expect(returnedSec).toBeGreaterThanOrEqual(0);
        expect(returnedSec).toBeLessThan(5);
      }),
    );
  });

  test('still runs in the last second', () => {
    advanceTimer(1499.9);
    expect(getOpenSession().status).toBe('IN_PROGRESS');
  });

  test('expires at 0 and scores the given answers', async () => {
    const answeredIds = Object.keys(getOpenSession().answers);
    advanceTimer(1500);
    expect(await readLatestResult()).toMatchObject({ status: 'EXPIRED', correctIds: answeredIds });
  });

  test('drops an answer that arrives after the deadline', async () => {
    const lastTask = getOpenTasks(app).at(-1);
    app.services.clock.advanceSeconds(1501);
    app.simulation.setAnswer(lastTask.id, lastTask.correct);
    expect((await readLatestResult()).answers[lastTask.id]).toBeUndefined();
  });
});

test('a killed session restores as paused, with answers, flags and task index', async () => {
  app.simulation.toggleFlag(getOpenTasks(app)[2].id);
  app.simulation.goToTask(4);
  expect(getOpenSession(await restartStores(app))).toEqual({
    ...getOpenSession(),
    status: 'PAUSED',
  });
});

describe('submitting', () => {
  test('twice records the answered tasks once', async () => {
    app.simulation.submitSimulation();
    app.simulation.submitSimulation();
    expect((await restartStores(app)).progress.getState().summary.attemptCount).toBe(4);
  });

  test('twice adds one history entry', () => {
    app.simulation.submitSimulation();
    app.simulation.submitSimulation();
    expect(app.progress.getState().history).toHaveLength(1);
  });

  test('counts unanswered tasks among the wrong ones', async () => {
    const unansweredIds = getOpenSession().questionIds.slice(4);
    app.simulation.submitSimulation();
    expect(filterTaskIds(await readLatestResult(), 'wrong')).toEqual(unansweredIds);
  });

  test('makes the answers read-only', async () => {
    const { answers, questionIds } = getOpenSession();
    app.simulation.submitSimulation();
    app.simulation.setAnswer(questionIds[0], ['changed']);
    expect((await readLatestResult()).answers).toEqual(answers);
  });

  test('stores the tasks never seen before', async () => {
    const expectedIds = getOpenSession().questionIds.slice(2);
    await practiseQuestions(app, getOpenTasks(app).slice(0, 2));
    app.simulation.submitSimulation();
    expect((await readLatestResult()).unseenIds).toEqual(expectedIds);
  });
});

test('a discarded session records nothing', async () => {
  const { id } = startAnsweredSimulation(app, 0);
  const { attempts, simulations } = await (await restartStores(app)).progress.exportProgress();
  expect({ attempts, simulations }).toMatchObject({ attempts: [], simulations: [{ id }] });
});

test('deleting a history entry keeps its attempts', async () => {
  const { id } = getOpenSession();
  app.simulation.submitSimulation();
  app.simulation.deleteResult(id);
  expect((await restartStores(app)).progress.getState()).toMatchObject({
    history: [],
    summary: { attemptCount: 4 },
  });
});

test('deleting a history entry deletes its review marks', () => {
  const { id } = getOpenSession();
  app.simulation.submitSimulation();
  app.simulation.markTaskReviewed(id, 0);
  app.simulation.deleteResult(id);
  expect(app.progress.getState().reviewedTaskIndexes).toEqual({});
});

test('five standard simulations repeat nothing, also unanswered and across restarts', async () => {
  app = await launchStores(await createUnlockedServices());
  const drawnIds = [];
  for (let index = 0; index < 5; index += 1) {
    drawnIds.push(...startAnsweredSimulation(app, 0, { kind: 'STANDARD' }).questionIds);
    app.simulation.submitSimulation();
    app = await restartStores(app);
  }
  expect(new Set(drawnIds).size).toBe(400);
});

test('a stored result keeps its score when its questions are removed', async () => {
  app.simulation.submitSimulation();
  const result = await readLatestResult();
  app.services.freePack = createPack(app.services.freePack.questions.slice(0, 1));
  expect(await readLatestResult(await restartStores(app))).toEqual(result);
});

describe('the latest standard score', () => {
  beforeEach(async () => {
    app = await launchStores(await createUnlockedServices());
    startAnsweredSimulation(app, 80, { kind: 'STANDARD' });
    advanceTimer(10_800);
    app.services.clock.date = new Date('2020-01-01');
    startAnsweredSimulation(app, 0, { kind: 'STANDARD' });
    app.simulation.submitSimulation();
    startAnsweredSimulation(app, 5);
    app.simulation.submitSimulation();
  });

  test('ignores short simulations and a clock that was set back', async () => {
    expect(findLastStandardScore((await restartStores(app)).progress.getState().history)).toBe(0);
  });

  test('falls back to an earlier, expired one after a deletion', () => {
    app.progress.deleteSimulation(app.progress.getState().history[1].id);
    expect(findLastStandardScore(app.progress.getState().history)).toBe(100);
  });
});

test('a session whose questions are uninstalled stays paused and unscored', async () => {
  app = await launchStores(await createUnlockedServices());
  startAnsweredSimulation(app, 10, { kind: 'STANDARD' });
  await app.content.uninstallFullPack();
  app.simulation.resumeSimulation();
  advanceTimer(20_000);
  expect(app.progress.getState()).toMatchObject({
    history: [],
    openSimulation: { status: 'PAUSED' },
  });
});

test('a session continues without a task that a newer full pack has removed', async () => {
  const remainingTasks = getOpenTasks(app).slice(0, 9);
  const withdrawnQuestionIds = getOpenSession().questionIds.slice(9);
  const newerPack = createPack(remainingTasks, { tier: 'FULL', withdrawnQuestionIds });
  app.simulation.goToTask(9);
  await createUnlockedServices(newerPack, app.services);
  app = await restartStores(app);
  app.simulation.resumeSimulation();
  expect(getOpenSession()).toMatchObject({ status: 'IN_PROGRESS', taskIndex: 8 });
});
