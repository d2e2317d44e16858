import type { SimulationKind } from '../../src/schemas/progress';
import { createWrongAnswer } from '../../test/answers';
import { freePack, fullPack } from '../../test/realPacks';
import { createPausedSimulation, submitPausedSimulation } from '../../test/simulations';
import { getOpenTasks, startAnsweredSimulation } from '../../test/storeActions';
import { answerCurrentQuestion } from '../support/answering';
import { buyFullVersion, openTask } from '../support/flows';
import { scrollToEnd, type Tour } from './tour';

export const visitSimulation: Tour = async (app, captureState) => {
  const { t, page } = app;
  await app.launchAsBuyer();
  await app.openTab('simulation');
  await app.tapRow(t('simulation.kinds.FREE'), 'radio');
  await app.typeText(t('simulation.taskCount'), '120');
  for (const field of ['HF1', 'HF2', 'HF3', 'HF4'] as const)
    await app.tapRow(t(`fields.${field}.title`), 'checkbox');
  await captureState('free-simulation-capped');
  await app.tapRow(t('fields.CROSS.title'), 'checkbox');
  await captureState('free-simulation-without-field');
  await app.tapRow(t('simulation.kinds.STANDARD'), 'radio');
  await captureState('setup');
  await app.tapButton(t('common.start'));
  for (let index = 0; index < 3; index += 1) {
    await answerCurrentQuestion(app, index !== 0);
    await app.tapButton(t('common.next'));
  }
  await app.tapButton(t('runner.flag'));
  await captureState('runner');
  await app.setAppState('hidden');
  await app.setAppState('visible');
  await captureState('paused');
  await app.closeScreen();
  await captureState('home-with-paused-simulation', t('paused.resume'));
  await app.tapButton(t('paused.discard'));
  await captureState('discard-dialog');
  await app.tapButton(t('common.cancel'));
  await app.openTab('simulation');
  await app.tapButton(t('common.start'));
  await captureState('replace-dialog');
  await app.tapButton(t('common.cancel'));
  await app.tapRow(t('paused.resume'));
  await page.clock.fastForward('02:50:00');
  await app.tapButton(t('runner.overview'));
  await captureState('grid');
  await app.tapButton(t('runner.submit'));
  await captureState('submit-dialog');
  await page.clock.fastForward('10:00');
  await captureState('result-expired');
  await app.tapRow(t('taskList.open'));
  await app.tapRow(t('taskList.filters.wrong', { taskCount: 78 }), 'radio');
  await app.tapRow(`${t('runner.task', { number: 1 })} ·`);
  await captureState('task-review');
  await app.tapButton(t('common.back'));
  await captureState('task-list');
};

/** A buyer's results and paused simulation, before and after the full pack is installed. */
export const visitSimulationHistory: Tour = async (app, captureState) => {
  const { t, page } = app;
  const tasks = fullPack.questions.filter(({ scenarioId }) => scenarioId).slice(0, 80);
  const pausedSession = createPausedSimulation(tasks, 70, { kind: 'STANDARD' });
  const [excessTask, incompleteTask] = tasks
    .slice(56, 70)
    .filter(({ type }) => type === 'MC_MULTI');
  pausedSession.answers[excessTask!.id] = excessTask!.options.map(({ key }) => key);
  pausedSession.answers[incompleteTask!.id] = incompleteTask!.correct.slice(0, 1);
  await app.launchApp((stores) => {
    submitPausedSimulation(stores, createPausedSimulation(tasks.slice(0, 10), 6, { id: 'short' }));
    startAnsweredSimulation(stores, 62, { kind: 'STANDARD' });
    stores.simulation.submitSimulation();
    stores.progress.saveOpenSimulation(pausedSession);
  });
  await app.openTab('simulation');
  await captureState('paused-not-installed');
  await app.tapRow(`${t('simulation.shortKinds.STANDARD')} · `);
  await captureState('result-not-installed');
  await app.tapButton(t('common.home'));
  await buyFullVersion(app);
  await app.tapRow(t('paused.resume'));
  await captureState('case');
  await app.tapButton(t('runner.overview'));
  await captureState('grid-scrolled');
  await app.tapButton(t('runner.submit'));
  await captureState('submit-dialog');
  await app.tapButton(t('runner.keepWorking'));
  await openTask(app, tasks.length);
  await captureState('last-task');
  await app.tapButton(t('runner.pause'));
  await app.openTab('more');
  await app.tapRow(t('statistics.title'));
  await scrollToEnd(app);
  await captureState('score-chart', t('history.scoreLegend', { passScore: 50, goalScore: 67 }));
  await page
    .getByRole('button', { name: t('history.delete') })
    .first()
    .tap();
  await captureState('delete-dialog');
};

/** Runs in the browser. Gives every read of a stored simulation the result `status`. */
function replaceSimulationReads(status: 'failed' | 'invalid') {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (!key.includes(':simulation:')) return getItem.call(this, key);
    if (status === 'failed') throw new Error('I/O error');
    return '{';
  };
}

/** A buyer's recent results, also while one cannot be read and after it is damaged. */
export const visitResults: Tour = async (app, captureState) => {
  const { t, page } = app;
  await app.launchAsBuyer((stores) => {
    startAnsweredSimulation(stores, 20, {
      kind: 'FREE',
      fields: ['HF2'],
      taskCount: 20,
      minutes: 45,
    });
    stores.simulation.submitSimulation();
    startAnsweredSimulation(stores, 80, { kind: 'STANDARD' });
    for (const task of getOpenTasks(stores).filter((_, index) => index % 4 === 0))
      stores.simulation.setAnswer(task.id, createWrongAnswer(task));
    stores.simulation.submitSimulation();
  });
  const openResult = (kind: SimulationKind) =>
    app.tapRow(`${t(`simulation.shortKinds.${kind}`)} · `);
  const scrollToText = (text: string) =>
    app.getText(text).evaluate((element) => element.scrollIntoView());
  await app.openTab('simulation');
  await scrollToText(t('simulation.recent'));
  await captureState('recent');
  await openResult('STANDARD');
  await captureState('passed');
  await scrollToText(t('result.fieldColumn'));
  await captureState('fields');
  await scrollToEnd(app);
  await captureState('weak-topics');
  await app.closeScreen();
  await openResult('FREE');
  await captureState('without-mistakes');
  await app.closeScreen();
  await page.evaluate(replaceSimulationReads, 'failed' as const);
  await openResult('STANDARD');
  await captureState('failed-read');
  await page.evaluate(replaceSimulationReads, 'invalid' as const);
  await app.tapButton(t('common.retry'));
  await captureState('invalid');
};

/** A free user's result, bookmarks and paused simulation, with tasks that have left the free tier. */
export const visitWithdrawnTasks: Tour = async (app, captureState) => {
  const { t } = app;
  const formerTasks = fullPack.questions
    .filter(({ id }) => freePack.withdrawnQuestionIds.includes(id))
    .slice(0, 6);
  const tasks = [...freePack.questions.slice(0, 4), ...formerTasks];
  await app.launchApp((stores) => {
    submitPausedSimulation(stores, createPausedSimulation(tasks, 7, { id: 'result' }));
    stores.progress.saveOpenSimulation(createPausedSimulation(tasks, 2));
    for (const { id } of tasks) stores.progress.addBookmark(id);
  });
  await app.openFromMore(t('bookmarks.title'));
  await captureState('bookmarks');
  await app.goBack();
  await app.openTab('simulation');
  await captureState('paused');
  await app.tapRow(`${t('simulation.shortKinds.SHORT')} · `);
  await captureState('result');
  await app.tapRow(t('taskList.open'));
  for (const filter of ['wrong', 'flagged'] as const) {
    await app.tapRow(t(`taskList.filters.${filter}`, { taskCount: 0 }), 'radio');
    await captureState(`no-${filter}-tasks`);
  }
  await app.launchApp(({ progress }) => {
    progress.saveOpenSimulation(createPausedSimulation(formerTasks));
    progress.addBookmark(formerTasks[0]!.id);
  });
  await captureState('paused-without-tasks', t('paused.allWithdrawn'));
  await app.openFromMore(t('bookmarks.title'));
  await captureState('only-withdrawn-bookmarks');
};
