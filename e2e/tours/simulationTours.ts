import { answerCurrentQuestion } from '../support/answering';
import { buyFullVersion } from '../support/flows';
import { scrollScreen, type Tour } from './tour';

export const visitSimulation: Tour = async (app, captureState) => {
  const { t, page } = app;
  await app.launchApp();
  await buyFullVersion(app);
  await app.openTab('simulation');
  await app.tapRow(t('simulation.kinds.FREE'), 'radio');
  await app.typeText(t('simulation.taskCount'), '120');
  for (const field of ['HF1', 'HF2', 'HF3', 'HF4'] as const)
    await app.tapRow(t(`fields.${field}.title`), 'checkbox');
  await captureState('free-simulation-capped');
  await app.tapRow(t('simulation.kinds.STANDARD'), 'radio');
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
  await captureState('home-with-paused-simulation');
  await app.openTab('simulation');
  await app.tapButton(t('common.start'));
  await captureState('discard-dialog');
  await app.tapButton(t('common.cancel'));
  await app.tapRow(t('home.continueSimulation'));
  await page.clock.fastForward('02:50:00');
  await app.tapButton(t('runner.overview'));
  await captureState('grid');
  await app.tapButton(t('runner.submit'));
  await captureState('submit-dialog');
  await page.clock.fastForward('10:00');
  await captureState('result-expired');
  await app.tapRow(t('result.filters.wrong'), 'radio');
  await scrollScreen(app, 700);
  await captureState('result-tasks');
  await app.tapRow(`${t('runner.task', { number: 1 })} ·`);
  await captureState('task-review');
};
