import * as fc from 'fast-check';

import { createTestAttempt } from '../../test/answers';
import { createFakeServices } from '../../test/fakeServices';
import { createFaultyKeyValueStorage } from '../../test/faultyKeyValueStorage';
import { createFreePack } from '../../test/packFixture';
import { launchStores } from '../../test/storeActions';
import { applyCardEntries, createCardReview, EMPTY_CARD_SUMMARY } from '../domain/cards/cardLog';
import { applyAttempts, EMPTY_SUMMARY } from '../domain/progress/progressSummary';
import { StorageReadError } from '../storage/deviceStorage';

jest.setTimeout(300_000);

const freePack = createFreePack();
const EMPTY_MODEL = { logged: [], open: [], bookmarks: [], cardIds: [], resultCount: 0 };

const expectReadError = (error) => expect(error).toBeInstanceOf(StorageReadError);

/*
 * Each answer is a unique token. The model lists the tokens that the log must hold (`logged`) and
 * those of the open simulation (`open`), the bookmarks, the rated cards and the number of results.
 * An action runs on the app and returns the next model.
 */
const ACTIONS = {
  async checkAnswer(app, model, token) {
    const question = freePack.questions[model.logged.length % 30];
    const setId = app.practice.startSet([{ questionId: question.id }]);
    await app.practice.checkAnswer(setId, question, [token]);
    app.practice.advanceSet(setId);
    return { ...model, logged: [...model.logged, token] };
  },
  async answerTask(app, model, token) {
    if (!app.progress.getState().openSimulation) {
      app.simulation.startSimulation({
        kind: 'FREE',
        fields: ['HF1', 'HF2', 'HF3'],
        taskCount: 24,
        minutes: 60,
      });
    }
    app.simulation.resumeSimulation();
    app.simulation.setAnswer(
      app.progress.getState().openSimulation.questionIds[model.open.length],
      [token],
    );
    return { ...model, open: [...model.open, token] };
  },
  async submitSimulation(app, model) {
    if (!app.progress.getState().openSimulation) return model;
    app.simulation.resumeSimulation();
    app.simulation.submitSimulation();
    const resultCount = model.resultCount + 1;
    return { ...model, logged: [...model.logged, ...model.open], open: [], resultCount };
  },
  async deleteHistoryEntry(app, model) {
    const [entry] = app.progress.getState().history;
    if (entry) app.progress.deleteSimulation(entry.id);
    return { ...model, resultCount: model.resultCount - (entry ? 1 : 0) };
  },
  async openResult(app, model) {
    const [entry] = app.progress.getState().history;
    if (entry) await app.progress.readFinishedSimulation(entry.id).catch(expectReadError);
    return model;
  },
  async exportBackup(app, model) {
    await app.progress
      .exportProgress()
      .then(({ attempts }) => expect(attempts).toHaveLength(model.logged.length), expectReadError);
    return model;
  },
  async addBookmark(app, model, token) {
    app.progress.addBookmark(token);
    return { ...model, bookmarks: [token, ...model.bookmarks] };
  },
  async rateCard(app, model, token) {
    const date = app.services.clock.getDate();
    app.progress.appendEntry('cardReviews', createCardReview(token, 'good', { id: token, date }));
    return { ...model, cardIds: [...model.cardIds, token] };
  },
  async resetProgress(app, model) {
    return app.progress.resetProgress().then(
      () => EMPTY_MODEL,
      () => model,
    );
  },
  async enterBackground(app, model) {
    app.simulation.pauseSimulation();
    await app.progress.saveSnapshot();
    return model;
  },
  async importBackup(app, model, token) {
    // 48 attempts put the next chunk boundary within reach of the following actions.
    const tokens = Array.from({ length: 48 }, (_, index) => `${token}-${index}`);
    const answeredAt = app.services.clock.getDate().toISOString();
    const attempts = tokens.map((answer) => createTestAttempt({ answer: [answer], answeredAt }));
    return app.progress.importProgress({ attempts }).then(
      () => ({ ...model, logged: [...model.logged, ...tokens] }),
      () => model,
    );
  },
};

const steps = fc.array(
  fc.record({
    actionName: fc.oneof(
      fc.constantFrom(...Object.keys(ACTIONS)),
      fc.constantFrom('answerTask', 'submitSimulation'),
    ),
    fault: fc.option(
      fc.record({
        kind: fc.constantFrom('kill', 'failedWrite', 'failedRead'),
        operationIndex: fc.nat(4),
      }),
      { freq: 3 },
    ),
  }),
  { minLength: 6, maxLength: 16 },
);

async function readModel(app) {
  const { attempts, cardReviews } = await app.progress.exportProgress();
  const { summary, cardSummary, openSimulation, bookmarks, history } = app.progress.getState();
  expect(summary).toEqual(applyAttempts(EMPTY_SUMMARY, attempts));
  expect(cardSummary).toEqual(applyCardEntries(EMPTY_CARD_SUMMARY, cardReviews));
  return {
    logged: attempts.flatMap(({ answer }) => answer),
    open: Object.values(openSimulation?.answers ?? {}).flat(),
    bookmarks,
    cardIds: cardReviews.map(({ cardId }) => cardId),
    resultCount: history.length,
  };
}

test('nothing acknowledged is lost or counted twice under kills, failed writes and failed reads', async () => {
  const faultCounts = { kill: 0, failedWrite: 0, failedRead: 0 };
  await fc.assert(
    fc.asyncProperty(steps, fc.nat(12), async (stepList, skippedReadIndex) => {
      const values = new Map();
      function launchApp(fault = null) {
        const keyValueStorage = createFaultyKeyValueStorage(values, faultCounts);
        keyValueStorage.scheduleFault(fault);
        const services = { ...createFakeServices({ freePack }), keyValueStorage };
        return launchStores(services, { skipsFailedReads: fault !== null });
      }
      let app = await launchApp();
      let model = await ACTIONS.importBackup(app, EMPTY_MODEL, 'initial');

      for (const [index, { actionName, fault }] of stepList.entries()) {
        const { keyValueStorage } = app.services;
        keyValueStorage.scheduleFault(fault);
        const nextModel = await ACTIONS[actionName](app, model, `token-${index}`);
        await app.flushWrites();
        // Retries the write that the fault may have rejected.
        await app.flushWrites();

        // The action that a kill interrupts is unacknowledged: it applies fully or not at all.
        const allowedModels = keyValueStorage.isKilled ? [model, nextModel] : [nextModel];
        keyValueStorage.scheduleFault(null);
        if (keyValueStorage.isKilled) app = await launchApp();
        model = await readModel(app);
        expect(allowedModels).toContainEqual(model);
      }

      // The user continues without a value whose read fails at launch.
      await app.flushWrites();
      app = await launchApp({ kind: 'failedRead', operationIndex: skippedReadIndex });
      for (const actionName of ['checkAnswer', 'addBookmark', 'rateCard', 'enterBackground']) {
        model = await ACTIONS[actionName](app, model, 'last-token');
      }

      await app.flushWrites();
      expect(await readModel(await launchApp())).toEqual(model);
    }),
    { numRuns: 1000 },
  );
  expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(300);
});
