import { createHash } from 'node:crypto';

import type { Route } from '@playwright/test';

import { createUserConcept } from '../../test/practicalExamFixture';
import { fullPack } from '../../test/realPacks';
import { practiseQuestions } from '../../test/storeActions';
import type { AppDriver } from '../support/AppDriver';
import {
  completeCheckout,
  openQuestion,
  openUnlock,
  startShortSimulation,
  waitForInstallation,
} from '../support/flows';
import { launchPracticalExam } from '../support/practicalExam';
import { scrollToEnd, type Tour } from './tour';

/** Leaves request `requestIndex` to `url` unanswered, and resolves to its route. */
function interceptRequest({ page }: AppDriver, url: string, requestIndex = 0) {
  let requestCount = 0;
  return new Promise<Route>((resolve) => {
    void page.route(url, (route) =>
      requestCount++ === requestIndex ? resolve(route) : route.fallback(),
    );
  });
}

/** Makes the backend report every order as refunded. */
async function refundOrders({ page }: AppDriver) {
  await page.route('**/purchase/*', (route) => {
    const { orderId } = route.request().postDataJSON();
    return route.fulfill({ json: { fullUnlocked: false, orderId, restoreCode: null } });
  });
}

export const visitPurchase: Tour = async (app, captureState) => {
  const { t } = app;
  await app.launchApp();
  const catalogRequest = interceptRequest(app, '**/pack/free/meta');
  const verifyRequest = interceptRequest(app, '**/purchase/verify');
  const rangeRequest = interceptRequest(app, '**/pack/full?*', 10);
  await openUnlock(app);
  await captureState('loading-price');
  await (await catalogRequest).abort();
  await captureState('offline');
  await app.page.route('**/pack/free/meta', (route) => route.fulfill({ status: 503 }), {
    times: 1,
  });
  await app.tapButton(t('common.retry'));
  await captureState('server-down');
  await app.tapButton(t('common.retry'));
  await app.getButton(t('unlock.buy')).waitFor();
  await captureState('offer');
  await scrollToEnd(app);
  await captureState('offer-end');
  await app.page.route('**/sandbox/checkouts', (route) => route.abort(), { times: 1 });
  await app.tapButton(t('unlock.buy'));
  await captureState('marketplace-failed');
  await completeCheckout(app, 'Abbrechen');
  await captureState('cancelled', t('unlock.status.cancelled.title'));
  await completeCheckout(app, 'Bezahlen');
  await verifyRequest;
  await captureState('verifying');
  await (await verifyRequest).abort();
  await captureState('verification-pending');
  const secondRequest = interceptRequest(app, '**/purchase/verify');
  await app.page.clock.fastForward('01:00');
  await (await secondRequest).fulfill({ status: 403, json: {} });
  await captureState('verification-refused');
  await app.tapButton(t('unlock.checkAgain'));
  await rangeRequest;
  await captureState('downloading');
  await (await rangeRequest).abort();
  await captureState('download-failed');
  await app.tapButton(t('common.retry'));
  await waitForInstallation(app);
  await captureState('unlocked');
  await app.closeScreen();
  await app.page.route('**/pack/free/meta', (route) => route.abort());
  await app.openFromMore(t('ownership.complete.subtitle'));
  await captureState('unlocked-offline', t('unlock.offlineWhenUnlocked'));
  await app.tapRow(t('restore.code'));
  await captureState('code-copied');
};

export const visitRestore: Tour = async (app, captureState) => {
  const { t, page } = app;
  await app.launchApp();
  await page.route('**/sandbox/price', (route) => route.fulfill({ status: 404 }), { times: 1 });
  await openUnlock(app);
  await captureState('billing-unavailable');
  await app.tapButton(t('restore.title'));
  await captureState('form');
  await app.tapButton(t('restore.withMarketplace'));
  await captureState('nothing-to-restore');
  await app.tapButton(t('restore.withCode'));
  await captureState('form-incomplete');
  await app.typeText(t('restore.orderId'), '0'.repeat(100));
  await captureState('length-limit', t('input.characterCount', { length: 100, maxLength: 100 }));
  await app.typeText(t('restore.orderId'), 'GPA.0000-0000');
  await app.typeText(t('restore.code'), 'AAAA-BBBB-CCCC-DDDD');
  await app.tapButton(t('restore.withCode'));
  await captureState('failed');
  await page.route('**/purchase/restore', (route) => route.fulfill({ status: 404 }));
  await app.tapButton(t('restore.withCode'));
  await captureState('server-failed');
  await refundOrders(app);
  await app.tapButton(t('common.retry'));
  await captureState('refunded-code', t('unlock.status.refunded.title'));
  await app.restartApp();
  await openUnlock(app);
  await completeCheckout(app, 'Zahlung ausstehend');
  await captureState('payment-pending', t('unlock.status.paymentPending.title'));
  await app.launchApp();
  await openUnlock(app);
  await completeCheckout(app, 'Freigabe ausstehend');
  await captureState('approval-pending', t('unlock.status.approvalPending.title'));
  await app.closeScreen();
  await app.openTab('more');
  await captureState('menu-with-pending-purchase');
};

/** Makes the backend deliver the version before the bundled one. */
async function serveOutdatedPack({ page }: AppDriver) {
  const version = fullPack.version - 1;
  const body = Buffer.from(JSON.stringify({ ...fullPack, version }));
  const full = {
    version,
    questionCount: fullPack.questions.length,
    byteSize: body.length,
    checksum: createHash('sha256').update(body).digest('hex'),
  };
  await page.route('**/pack/free/meta', (route) => route.fulfill({ json: { free: full, full } }));
  await page.route('**/pack/full?*', (route) => route.fulfill({ body }));
}

export const visitPackUpdate: Tour = async (app, captureState) => {
  const { t } = app;
  await app.launchApp();
  await serveOutdatedPack(app);
  await openUnlock(app);
  await completeCheckout(app, 'Bezahlen');
  await captureState('offered', t('download.updateNeeded.title'));
  await app.tapButton(t('download.startUpdate'));
  await captureState('not-published');
  await app.closeScreen();
  await startShortSimulation(app);
  await app.tapButton(t('runner.pause'));
  await app.openFromMore(t('ownership.updateNeeded.title'));
  await captureState('blocked');
  await refundOrders(app);
  await app.restartApp();
  await captureState('refunded', t('unlock.revoked.title'));
  await openUnlock(app);
  await app.tapButton(t('restore.title'));
  await app.tapButton(t('restore.withMarketplace'));
  await captureState('refunded-restore', t('unlock.status.refunded.title'));
};

/** Returns to the app with a connection, so that a due check of the order finds a refund. */
async function receiveRefund(app: AppDriver) {
  await app.page.route('**/pack/free/meta', (route) => route.continue());
  await refundOrders(app);
  await app.setAppState('hidden');
  await app.setAppState('visible');
}

/** The paid screens and sheets that are open when a refund locks the app. */
export const visitRefund: Tour = async (app, captureState) => {
  const { t, page } = app;
  // The prepared order was last checked over a week before this date.
  await page.clock.setSystemTime('2027-01-20T19:00:00+01:00');
  await launchPracticalExam(app, 'FULL', { concepts: [createUserConcept({ materials: '' })] });
  await app.tapButton(t('concept.continue'));
  await receiveRefund(app);
  await captureState('locked-editor', t('concept.lockedEditor.headline'));

  await app.launchAsBuyer();
  await app.openTab('course');
  await app.tapButton(t('glossary.title'));
  await app.tapRow('Abberufung');
  await receiveRefund(app);
  await captureState('locked-sheet', t('lockedContent.revoked'));

  await launchPracticalExam(app, 'FULL');
  await app.tapRow(t('practicalExam.examples.title'));
  await app.tapRow('Küche');
  await receiveRefund(app);
  await captureState('unavailable-content', t('common.unavailable.title'));

  const paidQuestion = fullPack.questions.find(({ free }) => !free)!;
  await app.launchAsBuyer((stores) => practiseQuestions(stores, [paidQuestion]));
  await openQuestion(app, paidQuestion);
  await receiveRefund(app);
  await captureState('locked-question', t('lockedContent.revoked'));
  await app.restartApp();
  await captureState('home-with-progress', t('fullPackNotice.revoked.message'));
};
