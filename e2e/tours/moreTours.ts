import { serializeBackup } from '../../src/storage/backupFile';
import { DEVICE_VALUES } from '../../src/storage/deviceValues';
import { VERSION_KEY } from '../../src/storage/keys';
import { createTestAttempt } from '../../test/answers';
import { fullPack } from '../../test/realPacks';
import { createSampleProgress } from '../../test/sampleProgress';
import { pickBackupFile } from '../support/flows';
import { scrollToEnd, TOUR_DATE, type Tour } from './tour';

export const visitReference: Tour = async (app, captureState) => {
  const { t } = app;
  await app.launchApp();
  await app.openFromMore(t('info.title'));
  await captureState('info');
  await app.getText(t('info.cards.grades.title')).evaluate((element) => element.scrollIntoView());
  await captureState('info-grades');
  await app.launchAsBuyer();
  await app.openFromMore(t('legal.title'));
  await captureState('laws');
  await app.tapRow('BBiG');
  await captureState('law');
  await app.tapRow('BBiG');
  await captureState('section');
};

export const visitMore: Tour = async (app, captureState) => {
  const { t, page } = app;
  await app.launchApp();
  await app.openTab('more');
  await captureState('menu');
  for (const name of ['privacy', 'imprint'] as const) {
    await app.tapRow(t(`${name}.title`));
    await captureState(name);
    await app.goBack();
  }
  await app.tapRow(t('licenses.title'));
  await captureState('licenses');
  await app.tapRow('@babel/runtime');
  await captureState('license-text');
  await app.closeScreen();
  await app.goBack();
  await scrollToEnd(app);
  await captureState('menu-end');
  await app.tapRow(t('settings.title'));
  await app.tapRow(t('reminder.title'), 'switch');
  await captureState('settings');
  await app.tapRow(t('reminder.time'));
  await captureState('time-picker');
  await app.closeScreen();
  await page.evaluate(() => localStorage.setItem('dev:reminderPermission', 'denied'));
  await app.tapRow(t('reminder.title'), 'switch');
  await app.tapRow(t('reminder.title'), 'switch');
  await captureState('reminder-denied', t('reminder.denied.message'));
  await app.goBack();

  const sample = createSampleProgress({
    questions: fullPack.questions,
    attemptCount: 1200,
    simulationCount: 3,
    now: TOUR_DATE,
  });
  const backup = serializeBackup(sample, TOUR_DATE);
  await app.tapRow(t('backup.title'));
  await captureState('backup');
  await pickBackupFile(app, backup.slice(0, 500));
  await captureState('backup-truncated');
  await pickBackupFile(app, backup);
  await captureState('backup-preview');
  await app.tapButton(t('backup.preview.confirm'));
  await captureState('backup-imported');
  await pickBackupFile(app, backup);
  await captureState('backup-merge-preview');
};

export const visitStorageFaults: Tour = async (app, captureState) => {
  const { t, page } = app;
  await app.launchApp();
  await page.evaluate((key) => localStorage.setItem(key, '{'), DEVICE_VALUES.updateCheck.key);
  await app.restartApp();
  await captureState('unreadable-value');
  await page.evaluate('void (Storage.prototype.setItem = () => { throw new Error("Disk full"); })');
  await app.tapButton(t('home.startFirstQuestion'));
  await captureState('failed-write');
  await app.restartApp();
  await page.evaluate((key) => localStorage.setItem(key, '99'), VERSION_KEY);
  await page.reload();
  await captureState('newer-version');
  await visitFailedReads(app, captureState);
};

const FAIL_ATTEMPT_READS = `(() => {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key.includes(':attempts:')) throw new Error('I/O error');
    return getItem.call(this, key);
  };
})()`;

const visitFailedReads: Tour = async (app, captureState) => {
  const { t, page } = app;
  const attempts = Array.from({ length: 60 }, () => createTestAttempt());
  await app.launchApp(({ progress }) => progress.importProgress({ attempts }));
  await page.evaluate(FAIL_ATTEMPT_READS);
  await app.openFromMore(t('backup.title'));
  await app.tapButton(t('backup.export'));
  await captureState('failed-read-export');
  await page.addInitScript(FAIL_ATTEMPT_READS);
  await page.reload();
  await captureState('failed-read-launch');
  await app.tapButton(t('common.retry'));
  await captureState('failed-read-retried');
  await app.tapButton(t('storage.skipUnreadable'));
  await app.openTab('more');
};

export const visitRenderError: Tour = async (app, captureState) => {
  const { t, page } = app;
  await app.launchApp();
  await app.openFromMore(t('settings.title'));
  // The reminder's row formats its time while it renders.
  await page.evaluate('delete Date.prototype.toLocaleTimeString');
  await app.tapRow(t('reminder.title'), 'switch');
  await captureState('recovery', t('recovery.renderError.title'));
};
