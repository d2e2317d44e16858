import { completeQuestion, answerCurrentQuestion } from './support/answering';
import { AppDriver } from './support/AppDriver';
import { BACKEND_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  buyFullVersion,
  completeCheckout,
  openUnlock,
  startShortSimulation,
  submitSimulation,
  waitForInstallation,
} from './support/flows';

test.beforeEach(({ app }) => app.launchApp());

test('Acceptance 9: purchase', async ({ app, page }) => {
  await buyFullVersion(app);
  await app.restartApp();
  await expect(app.getText('Full version · 1,000 questions')).toBeVisible();
  await app.openTab('practice');
  await expect(page.getByRole('radio', { name: 'All 1,000' })).toBeChecked();

  await app.openTab('simulation');
  await app.tapRow('Standard', 'radio');
  await app.tapButton('Start');
  await expect(app.getText('Task 1 of 80')).toBeVisible();
});

test('Acceptance 10: offline use', async ({ app, context }) => {
  await buyFullVersion(app);
  // The preview's bundle comes over the network, so only the backend is cut for the restart.
  await context.route(`${BACKEND_URL}/**`, (route) => route.abort());
  await app.restartApp();
  await context.setOffline(true);

  await app.tapButton('Start your first question');
  await completeQuestion(app);
  await app.closeScreen();
  await app.openTab('simulation');
  await app.tapButton('Start');
  await answerCurrentQuestion(app);
  await submitSimulation(app);
  await expect(app.getText('1 correct, 79 wrong')).toBeVisible();

  await app.tapButton('Home');
  await app.tapRow('Full version');
  await expect(app.getText('Connection needed for purchase')).toBeVisible();
});

test('Acceptance 12: reset progress', async ({ app }) => {
  await buyFullVersion(app);
  await startShortSimulation(app);
  await answerCurrentQuestion(app);
  await submitSimulation(app);
  await app.tapButton('Home');
  await app.openFromMore('Statistics');
  await app.tapButton('Reset all progress');
  await app.tapButton('Reset');
  await expect(app.getText('No statistics yet')).toBeVisible();

  await app.restartApp();
  await expect(app.getText('Full version · 1,000 questions')).toBeVisible();
  await app.openFromMore('Statistics');
  await expect(app.getText('No statistics yet')).toBeVisible();
});

test('order ID and restore code unlock an empty device', async ({ app, browser }) => {
  await buyFullVersion(app);
  await app.tapRow('Full version');
  const readDetail = async (name: RegExp) =>
    (await app.getButton(name).getAttribute('aria-label'))!.replace(name, '');
  const orderId = await readDetail(/^Order ID, /);
  const restoreCode = await readDetail(/^Restore code, /);

  const newDevice = new AppDriver(await browser.newPage(), 'en', 'dark');
  await newDevice.launchApp();
  await openUnlock(newDevice);
  await newDevice.tapButton('Restore purchase');
  await newDevice.typeText('Order ID', orderId.toLowerCase());
  await newDevice.typeText('Restore code', restoreCode.toLowerCase().replaceAll('-', ' '));
  await newDevice.tapButton('Restore with code');
  await waitForInstallation(newDevice);
});

test('a download that a kill interrupts resumes at the next launch', async ({ app, page }) => {
  const requestedRanges: string[] = [];
  await page.route('**/pack/full?*', (route) => {
    requestedRanges.push(route.request().headers().range!);
    return requestedRanges.length === 3 ? route.abort() : route.continue();
  });
  await openUnlock(app);
  await completeCheckout(app, 'Bezahlen');
  await expect(app.getText('Download failed, try again')).toBeVisible();
  await app.restartApp();

  await expect(app.getText('Full version · 1,000 questions')).toBeVisible();
  expect(requestedRanges[3]).toBe('bytes=131072-196607');
});

test('a pending payment unlocks once the marketplace captures it', async ({ app }) => {
  await openUnlock(app);
  await completeCheckout(app, 'Zahlung ausstehend');
  await expect(app.getText('Payment pending')).toBeVisible();
  await expect(app.getButton('Start studying')).toBeVisible({ timeout: 60_000 });
});
