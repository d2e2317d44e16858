import { create as createAxiosInstance, isAxiosError } from 'axios';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import type { BackendClient } from '../src/services/backendClient';
import { BillingError, type Billing, type MarketplacePurchase } from '../src/services/billing';
import type { KeyValueStorage } from '../src/services/services';

const CHECKOUT_KEY = 'dev:checkout';
const REQUEST_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 1000;

const priceReplySchema = z.object({ price: z.string() });
const checkoutIdReplySchema = z.object({ checkoutId: z.string() });
const checkoutSchema = z.object({
  checkoutId: z.string(),
  status: z.enum(['open', 'purchased', 'pending', 'deferred', 'cancelled']),
  orderId: z.nullish(z.string()),
  token: z.nullish(z.string()),
});

type Checkout = z.infer<typeof checkoutSchema>;

/** A backend without the sandbox routes stands for a device without in-app billing. */
function throwBillingError(error: unknown): never {
  const reason = isAxiosError(error) && error.status === 404 ? 'unavailable' : 'network';
  throw new BillingError(reason, 'The sandbox request failed', { cause: error });
}

/** Null where no URL opens the app. The page then shows the outcome instead of redirecting. */
function getReturnUrl(): string | null {
  if (Constants.executionEnvironment === ExecutionEnvironment.StoreClient) {
    return `exp://${Constants.expoConfig?.hostUri}/--/checkout`;
  }
  // The native project registers no URL scheme on Android. An auth session on iOS needs none.
  return Platform.OS === 'ios' ? 'vierfeld-dev://checkout' : null;
}

/** Resolves once the page has redirected to the app, or the browser has closed. */
async function openCheckoutPage(pageUrl: string): Promise<void> {
  const returnUrl = getReturnUrl();
  const url = returnUrl ? `${pageUrl}?returnUrl=${encodeURIComponent(returnUrl)}` : pageUrl;
  try {
    // An ephemeral session skips the sign-in consent dialog of iOS.
    await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
  } catch (error) {
    throw new BillingError('unavailable', 'The checkout page did not open', { cause: error });
  }
}

function getPurchase(checkout: Checkout | null): MarketplacePurchase | null {
  if (checkout?.status !== 'purchased' && checkout?.status !== 'pending') return null;
  const { checkoutId, status, orderId = null, token } = checkout;
  return { orderId, token: token ?? checkoutId, state: status };
}

/** Whether the checkout becomes a purchase without a further step by the user. */
function isAwaitingCapture(checkout: Checkout | null): boolean {
  return checkout?.status === 'pending' || checkout?.status === 'deferred';
}

/** Billing through the dev backend's sandbox. The stored checkout acts as the marketplace account. */
export function createFakeBilling(
  backendUrl: string,
  backendClient: BackendClient,
  keyValueStorage: KeyValueStorage,
): Billing {
  const sandboxUrl = `${backendUrl}/sandbox`;
  const httpClient = createAxiosInstance({ baseURL: sandboxUrl, timeout: REQUEST_TIMEOUT_MS });

  async function readCheckout(): Promise<Checkout | null> {
    const json = await keyValueStorage.getItem(CHECKOUT_KEY);
    return json === null ? null : checkoutSchema.parse(JSON.parse(json));
  }

  function writeCheckout(checkout: Checkout): Promise<void> {
    return keyValueStorage.setItem(CHECKOUT_KEY, JSON.stringify(checkout));
  }

  async function fetchCheckout(checkoutId: string): Promise<Checkout> {
    const response = await httpClient.get<object>(`/checkouts/${checkoutId}`, {
      validateStatus: (status) => status === 200 || status === 404,
    });
    // The dev backend loses its checkouts when it restarts.
    if (response.status === 404) return { checkoutId, status: 'cancelled' };
    return checkoutSchema.parse({ ...response.data, checkoutId });
  }

  async function refreshCheckout(): Promise<Checkout | null> {
    const storedCheckout = await readCheckout();
    if (!storedCheckout) return null;
    if (storedCheckout.status !== 'open' && !isAwaitingCapture(storedCheckout))
      return storedCheckout;
    // Like a marketplace, answer from the on-device record while offline.
    const checkout = await fetchCheckout(storedCheckout.checkoutId).catch(() => storedCheckout);
    if (checkout.status !== storedCheckout.status) await writeCheckout(checkout);
    return checkout;
  }

  async function runCheckout(): Promise<Checkout> {
    const { checkoutId } = await httpClient
      .post<unknown>('/checkouts', {})
      .then((response) => checkoutIdReplySchema.parse(response.data))
      .catch(throwBillingError);
    await writeCheckout({ checkoutId, status: 'open' });
    await openCheckoutPage(`${sandboxUrl}/checkouts/${checkoutId}/page`);
    const checkout = await fetchCheckout(checkoutId).catch(throwBillingError);
    const status = checkout.status === 'open' ? 'cancelled' : checkout.status;
    await writeCheckout({ ...checkout, status });
    return checkout;
  }

  return {
    getPrice: () =>
      httpClient
        .get<unknown>('/price')
        .then((response) => priceReplySchema.parse(response.data).price)
        .catch(throwBillingError),
    async buy() {
      const lastCheckout = await refreshCheckout();
      if (lastCheckout?.status === 'purchased') return { status: 'alreadyOwned' };
      const checkout = isAwaitingCapture(lastCheckout) ? lastCheckout : await runCheckout();
      if (checkout?.status === 'deferred') return { status: 'approvalPending' };
      const purchase = getPurchase(checkout);
      if (!purchase) return { status: 'cancelled' };
      if (purchase.state === 'pending') return { status: 'paymentPending' };
      return { status: 'purchased', purchase };
    },
    restore: (orderId, restoreCode) => backendClient.restorePurchase(orderId, restoreCode),
    getOwnedPurchase: () => refreshCheckout().then(getPurchase),
    syncPurchases: () => Promise.resolve(),
    finishPurchase: () => Promise.resolve(),
    addPurchaseListener(listener) {
      const intervalId = setInterval(async () => {
        if (!isAwaitingCapture(await readCheckout())) return;
        if (!isAwaitingCapture(await refreshCheckout())) listener();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
  };
}
