import { getOfferAction, getOwnershipStatus, getRetryDelayMs } from './purchaseState';

const READY_OFFER = { status: 'ready', price: '9,99 €' };

test.each([
  [1, 15_000],
  [2, 30_000],
  [5, 240_000],
  [6, 300_000],
  [5000, 300_000],
])('after %i failed verifications, the next one follows in %i ms', (failureCount, expected) => {
  expect(getRetryDelayMs({ status: 'verificationPending', failureCount })).toBe(expected);
});

test.each(['idle', 'verifying', 'approvalPending', 'refunded'])('%s needs no retry', (status) => {
  expect(getRetryDelayMs({ status })).toBeNull();
});

test.each([
  ['idle', 'buy'],
  ['cancelled', 'buy'],
  ['approvalPending', 'buy'],
  ['verifying', 'verifying'],
  ['paymentPending', 'checkAgain'],
  ['verificationPending', 'checkAgain'],
  ['billingUnavailable', 'openMarketplace'],
])('with a price, the purchase status %s offers %s', (status, expected) => {
  expect(getOfferAction(READY_OFFER, { status }).kind).toBe(expected);
});

test.each([
  ['network', 'reloadOffer'],
  ['server', 'reloadOffer'],
  ['marketplace', 'reloadOffer'],
  ['billingUnavailable', 'openMarketplace'],
])('an offer that failed as %s offers %s', (reason, expected) => {
  expect(getOfferAction({ status: 'failed', reason }, { status: 'idle' }).kind).toBe(expected);
});

test.each([
  ['locked', 'cancelled', false, 'locked'],
  ['locked', 'verifying', false, 'pending'],
  ['locked', 'paymentPending', false, 'pending'],
  ['downloadNeeded', 'idle', false, 'downloadNeeded'],
  ['updateNeeded', 'idle', true, 'downloading'],
  ['complete', 'idle', true, 'complete'],
])(
  'access %s, purchase %s and isDownloading %s is %s',
  (access, status, isDownloading, expected) => {
    expect(getOwnershipStatus(access, { status }, isDownloading)).toBe(expected);
  },
);
