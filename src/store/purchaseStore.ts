import { createStore, type StoreApi } from 'zustand/vanilla';

import { normalizeRestoreCode } from '../domain/purchase/restoreCode';
import { isBackendError } from '../services/backendClient';
import { BillingError, type MarketplacePurchase } from '../services/billing';
import type { Services } from '../services/services';
import type { EntitlementStore } from './entitlementStore';

type Offer = { status: 'loading' | 'offline' | 'unavailable' } | { status: 'ready'; price: string };

export type PurchaseStatus =
  | 'idle'
  | 'waitingForStore'
  | 'cancelled'
  | 'storeFailed'
  | 'paymentPending'
  | 'verifying'
  | 'verificationPending'
  | 'nothingToRestore'
  | 'refunded';

export type RestoreResult = 'restored' | 'refused' | 'refunded' | 'retry';

interface PurchaseState {
  offer: Offer;
  status: PurchaseStatus;
}

export interface PurchaseStore extends StoreApi<PurchaseState> {
  /** Also contacts the backend, so that nobody pays while the pack cannot be delivered. */
  loadOffer(): Promise<void>;
  buyFullVersion(): Promise<void>;
  restoreFromStore(): Promise<void>;
  restoreWithCode(orderId: string, restoreCode: string): Promise<RestoreResult>;
  /** Continues whatever is unfinished. Calls no backend unless a purchase exists. */
  synchronizePurchase(): Promise<void>;
}

export function isPurchaseBusy(status: PurchaseStatus): boolean {
  return status === 'waitingForStore' || status === 'verifying';
}

export function isPurchasePending(status: PurchaseStatus): boolean {
  return status === 'paymentPending' || status === 'verificationPending';
}

function isRefusal(error: unknown): boolean {
  return isBackendError(error, 'refused') || isBackendError(error, 'notFound');
}

function isBillingUnavailable(error: unknown): boolean {
  return error instanceof BillingError && error.reason === 'unavailable';
}

export function createPurchaseStore(
  { billing, backendClient }: Pick<Services, 'billing' | 'backendClient'>,
  entitlements: EntitlementStore,
): PurchaseStore {
  const store = createStore<PurchaseState>(() => ({
    offer: { status: 'loading' },
    status: 'idle',
  }));
  const setStatus = (status: PurchaseStatus): void => store.setState({ status });
  const isUnlocked = (): boolean => entitlements.getState().entitlement !== null;
  const canStartFlow = (): boolean => !isUnlocked() && !isPurchaseBusy(store.getState().status);

  /** False during Apple's Ask to Buy: `buy` reports it as pending, but the store lists nothing. */
  let isListedByStore = false;

  /** A failure is harmless, because every launch of an unlocked app repeats the call. */
  const finishPurchase = (): Promise<void> => billing.finishPurchase().catch(() => undefined);

  async function deliverPurchase({ orderId, token, state }: MarketplacePurchase): Promise<void> {
    isListedByStore = true;
    if (state === 'pending') return setStatus('paymentPending');
    setStatus('verifying');
    const reply = await backendClient.verifyPurchase(orderId, token).catch(() => null);
    if (!reply) return setStatus('verificationPending');
    if (!reply.fullUnlocked) return setStatus('refunded');
    if (await entitlements.grantEntitlement(reply)) await finishPurchase();
    await entitlements.downloadFullPack(token);
    setStatus('idle');
  }

  async function deliverOwnedPurchase(): Promise<void> {
    const purchase = await billing.getOwnedPurchase();
    if (purchase) await deliverPurchase(purchase);
    else setStatus('nothingToRestore');
  }

  async function continueOwnedPurchase(): Promise<void> {
    // Undefined: the store did not answer, so a pending status stands until the next call.
    const purchase = await billing.getOwnedPurchase().catch(() => undefined);
    if (!canStartFlow() || store.getState().status === 'refunded') return;
    if (purchase) return deliverPurchase(purchase);
    if (purchase === null && isListedByStore) {
      isListedByStore = false;
      setStatus('idle');
    }
  }

  async function runStoreFlow(runSteps: () => Promise<void>): Promise<void> {
    if (!canStartFlow()) return;
    setStatus('waitingForStore');
    try {
      await runSteps();
    } catch (error) {
      if (isBillingUnavailable(error))
        store.setState({ offer: { status: 'unavailable' }, status: 'idle' });
      else setStatus('storeFailed');
      // The store may have captured the payment despite the error.
      await continueOwnedPurchase();
    }
  }

  return {
    ...store,
    async loadOffer() {
      const { status } = store.getState();
      const isOngoing = isPurchaseBusy(status) || (isPurchasePending(status) && isListedByStore);
      store.setState({ offer: { status: 'loading' }, status: isOngoing ? status : 'idle' });
      try {
        await backendClient.getPackCatalog();
        store.setState({ offer: { status: 'ready', price: await billing.getPrice() } });
      } catch (error) {
        store.setState({
          offer: { status: isBillingUnavailable(error) ? 'unavailable' : 'offline' },
        });
      }
    },
    buyFullVersion: () =>
      runStoreFlow(async () => {
        const result = await billing.buy();
        if (result.status === 'purchased') await deliverPurchase(result.purchase);
        else if (result.status === 'alreadyOwned') await deliverOwnedPurchase();
        else setStatus(result.status === 'pending' ? 'paymentPending' : 'cancelled');
      }),
    restoreFromStore: () =>
      runStoreFlow(async () => {
        await billing.syncPurchases();
        await deliverOwnedPurchase();
      }),
    async restoreWithCode(orderId, restoreCode) {
      try {
        const reply = await billing.restore(orderId, normalizeRestoreCode(restoreCode));
        if (!reply.fullUnlocked) return 'refunded';
        await entitlements.grantEntitlement(reply);
        void entitlements.downloadFullPack();
        return 'restored';
      } catch (error) {
        return isRefusal(error) ? 'refused' : 'retry';
      }
    },
    async synchronizePurchase() {
      if (!isUnlocked()) return continueOwnedPurchase();
      await finishPurchase();
      await entitlements.maintainEntitlement();
    },
  };
}
