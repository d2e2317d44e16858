import * as fc from 'fast-check';

import { createTestAttempt } from '../../test/answers';
import { createFakeServices } from '../../test/fakeServices';
import { createFaultyKeyValueStorage } from '../../test/faultyKeyValueStorage';
import { createFreePack } from '../../test/packFixture';
import { launchStores } from '../../test/storeActions';
import { applyAttempts, EMPTY_SUMMARY } from '../domain/progress/progressSummary';

const freePack = createFreePack();

/*
 * Each answer is a unique token. The model lists the tokens that the log must hold (`logged`) and
 * those of the open simulation (`open`). An action runs on the app and returns the next model.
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
    app.simulation.resumeSimulation();
    app.simulation.submitSimulation();
    return { logged: [...model.logged, ...model.open], open: [] };
  },
  async deleteHistoryEntry(app, model) {
    const [entry] = app.progress.getState().history;
    if (entry) app.progress.deleteSimulation(entry.id);
    return model;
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
      fc.record({ kind: fc.constantFrom('kill', 'failedWrite'), writeIndex: fc.nat(4) }),
      { freq: 2 },
    ),
  }),
  { minLength: 6, maxLength: 16 },
);

async function readModel(app) {
  const { attempts } = await app.progress.exportProgress();
  const { summary, openSimulation } = app.progress.getState();
  expect(summary).toEqual(applyAttempts(EMPTY_SUMMARY, attempts));
  return {
    logged: attempts.flatMap(({ answer }) => answer),
    open: Object.values(openSimulation?.answers ?? {}).flat(),
  };
}

test('no acknowledged answer is lost or counted twice under kills and failed writes', async () => {
  const faultCounts = { kill: 0, failedWrite: 0 };
  await fc.assert(
    fc.asyncProperty(steps, async (stepList) => {
      const values = new Map();
      const launchApp = () =>
        launchStores({
          ...createFakeServices({ freePack }),
          keyValueStorage: createFaultyKeyValueStorage(values, faultCounts),
        });
      let app = await launchApp();
      let model = await ACTIONS.importBackup(app, { logged: [], open: [] }, 'initial');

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

      await app.flushWrites();
      expect(await readModel(await launchApp())).toEqual(model);
    }),
    { numRuns: 1000 },
  );
  expect(Math.min(faultCounts.kill, faultCounts.failedWrite)).toBeGreaterThan(500);
});
