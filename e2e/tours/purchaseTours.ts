import type { Route } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { completeCheckout, openUnlock, waitForInstallation } from '../support/flows';
import type { Tour } from './tour';

/** Leaves request `requestIndex` to `url` unanswered, and resolves to its route. */
function interceptRequest({ page }: AppDriver, url: string, requestIndex = 0) {
  let requestCount = 0;
  return new Promise<Route>((resolve) => {
    void page.route(url, (route) =>
      requestCount++ === requestIndex ? resolve(route) : route.fallback(),
    );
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
  await app.tapButton(t('common.retry'));
  await captureState('offer');
  await completeCheckout(app, 'Abbrechen');
  await app.getText(t('unlock.status.cancelled.title')).waitFor();
  await captureState('cancelled');
  await completeCheckout(app, 'Bezahlen');
  await verifyRequest;
  await captureState('verifying');
  await (await verifyRequest).abort();
  await captureState('verification-pending');
  await app.tapButton(t('unlock.checkAgain'));
  await rangeRequest;
  await captureState('downloading');
  await (await rangeRequest).abort();
  await captureState('download-failed');
  await app.tapButton(t('common.retry'));
  await waitForInstallation(app);
  await captureState('unlocked');
};

export const visitRestore: Tour = async (app, captureState) => {
  const { t, page } = app;
  await app.launchApp();
  await page.route('**/sandbox/price', (route) => route.fulfill({ status: 404 }), { times: 1 });
  await openUnlock(app);
  await captureState('billing-unavailable');
  await app.tapButton(t('restore.title'));
  await captureState('form');
  await app.tapButton(t('restore.withStore'));
  await app.tapButton(t('restore.withCode'));
  await captureState('form-incomplete');
  await app.typeText(t('restore.orderId'), 'GPA.0000-0000');
  await app.typeText(t('restore.code'), 'AAAA-BBBB-CCCC-DDDD');
  await app.tapButton(t('restore.withCode'));
  await captureState('failed');
  await app.restartApp();
  await openUnlock(app);
  await completeCheckout(app, 'Zahlung ausstehend');
  await app.getText(t('unlock.status.paymentPending.title')).waitFor();
  await captureState('payment-pending');
};
