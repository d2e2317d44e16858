import { fullPack } from '../../test/realPacks';
import { createSampleProgress } from '../../test/sampleProgress';
import { pickExamDate } from '../support/flows';
import { scrollToEnd, TOUR_DATE, type Tour } from './tour';

export const visitProgress: Tour = async (app, captureState) => {
  const { t } = app;
  const sample = createSampleProgress({
    questions: fullPack.questions,
    attemptCount: 600,
    simulationCount: 4,
    now: TOUR_DATE,
  });
  await app.launchAsBuyer(({ progress }) => progress.importProgress(sample));
  await pickExamDate(app, '2027-01-27');
  await app.tapButton(t('studyGoal.finish'));
  await app.restartApp();
  await captureState('home');
  await app.tapRow(t('fields.HF3.title'));
  await captureState('field');
  await app.tapRow('Lernen fördern');
  await captureState('topic');
  await app.restartApp();
  await app.openTab('simulation');
  await captureState('simulation-setup');
  await app.tapRow(`${t('simulation.shortKinds.STANDARD')} ·`);
  await captureState('result');
  await app.closeScreen();
  await app.openFromMore(t('statistics.title'));
  await captureState('statistics');
  await scrollToEnd(app);
  await captureState('statistics-history');
  await app.tapButton(t('statistics.reset.action'));
  await captureState('reset-dialog');
  await app.tapButton(t('common.cancel'));
  await app.goBack();
  await app.openFromMore(t('mistakes.title'));
  await captureState('mistakes');
  await app.goBack();
  await app.openFromMore(t('bookmarks.title'));
  await app.tapRow(t('bookmarks.remove'));
  await captureState('bookmarks-with-undo');
};
