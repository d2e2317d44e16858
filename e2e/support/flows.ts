import { expect } from '@playwright/test';

import type { Question } from '../../src/schemas/question';
import { createFakeServices } from '../../test/fakeServices';
import { createMemoryKeyValueStorage } from '../../test/memoryKeyValueStorage';
import { fullPack } from '../../test/realPacks';
import { launchStores } from '../../test/storeActions';
import type { AppDriver } from './AppDriver';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export async function startSequentialPractice(app: AppDriver) {
  await app.openTab('practice');
  await app.tapRow(app.t('practice.orders.sequential'), 'radio');
  await app.tapRow(app.t('practice.start', { count: 30 }));
}

/** Opens `question` through the search. */
export async function openQuestion(app: AppDriver, question: Question) {
  await app.tapButton(app.t('search.title'));
  await app.page.getByRole('textbox').fill(question.explanation.slice(0, 100));
  await app.tapRow(question.stem.split('\n')[0]!);
}

export async function startShortSimulation(app: AppDriver) {
  await app.openTab('simulation');
  await app.tapRow(app.t('simulation.kinds.SHORT'), 'radio');
  await app.tapButton(app.t('common.start'));
}

export async function openTask(app: AppDriver, number: number) {
  await app.tapButton(app.t('runner.overview'));
  await app.tapRow(`${app.t('runner.task', { number })},`);
}

export async function openSubmitDialog(app: AppDriver) {
  await app.tapButton(app.t('runner.overview'));
  await app.tapButton(app.t('runner.submit'));
}

export async function submitSimulation(app: AppDriver) {
  await openSubmitDialog(app);
  await app.tapButton(app.t('runner.confirmSubmit'));
}

export async function openUnlock(app: AppDriver) {
  await app.tapRow(app.t('ownership.locked.subtitle', { fullCount: 1000 }));
}

export async function completeCheckout(
  app: AppDriver,
  choice: 'Bezahlen' | 'Zahlung ausstehend' | 'Freigabe ausstehend' | 'Abbrechen',
) {
  const checkout = app.page.context().waitForEvent('page');
  await app.tapButton(app.t('unlock.buy'));
  await (await checkout).getByRole('button', { name: choice }).tap();
}

export async function waitForInstallation(app: AppDriver) {
  await expect(
    app.getText(app.t('download.installed', { fullCount: fullPack.questions.length })),
  ).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}

/** Buys in the sandbox, from Home and back to it. */
export async function buyFullVersion(app: AppDriver) {
  await openUnlock(app);
  await completeCheckout(app, 'Bezahlen');
  await waitForInstallation(app);
  await app.tapButton(app.t('unlock.startLearning'));
}

export async function openStudyGoal(app: AppDriver) {
  await app.openFromMore(app.t('plan.title'));
  await app.tapRow(app.t('plan.adjust'));
}

/** Sets the date of the written exam, from any tab, and stays on the study goal screen. */
export async function pickExamDate(app: AppDriver, localDate: string) {
  await openStudyGoal(app);
  await app.tapRow(app.t('examDates.written.set'));
  await app.page.locator('input[type=date]').fill(localDate);
  await app.tapButton(app.t('common.save'));
}

export async function pickBackupFile(app: AppDriver, content: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton(app.t('backup.pickFile'));
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

/** Opens a copy of the browser's storage with the app's own stores. */
export async function readDeviceStorage({ page }: AppDriver) {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  return launchStores({
    ...createFakeServices({ freePack: fullPack }),
    keyValueStorage: createMemoryKeyValueStorage(new Map(entries)),
  });
}
