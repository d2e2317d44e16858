import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  hasListedPurchase,
  isPurchaseBusy,
  isPurchaseSettled,
  type PurchaseState,
  type RestoreResult,
} from '../domain/purchase/purchaseState';
import type { PurchaseReply } from '../schemas/api';
import { getRequestFailure, isBackendError } from '../services/backendClient';
import { BillingError, type MarketplacePurchase } from '../services/billing';
import type { Services } from '../services/services';
import type { EntitlementStore } from './entitlementStore';
import type { PackUpdateStore } from './packUpdateStore';

export interface PurchaseStore extends StoreApi<PurchaseState> {
  buyFullVersion(): Promise<void>;
  restoreFromMarketplace(): Promise<void>;
  /** A failure is returned to the form, and leaves a pending purchase as it is. */
  restoreWithCode(orderId: string, restoreCode: string): Promise<RestoreResult>;
  /** Continues whatever is unfinished. Calls no backend unless a purchase exists. */
  synchronizePurchase(): Promise<void>;
  /** Clears the outcome of the last attempt. A running or pending purchase stays. */
  dismissOutcome(): void;
}

export function createPurchaseStore(
  { billing, backendClient }: Pick<Services, 'billing' | 'backendClient'>,
  entitlements: EntitlementStore,
  packUpdates: PackUpdateStore,
): PurchaseStore {
  const store = createStore<PurchaseState>(() => ({ status: 'idle' }));
  const setState = (state: PurchaseState): void => store.setState(state, true);
  const isUnlocked = (): boolean => entitlements.getState().entitlement !== null;
  const canStartFlow = (): boolean => !isUnlocked() && !isPurchaseBusy(store.getState());

  /** A failure is harmless, because every launch of an unlocked app repeats the call. */
  const finishPurchase = (): Promise<void> => billing.finishPurchase().catch(() => undefined);

  async function deliverPurchase({ orderId, token, state }: MarketplacePurchase): Promise<void> {
    if (state === 'pending') return setState({ status: 'paymentPending' });
    const previous = store.getState();
    setState({ status: 'verifying' });
    let reply: PurchaseReply;
    try {
      reply = await backendClient.verifyPurchase(orderId, token);
    } catch (cause) {
      if (isBackendError(cause, 'paymentPending')) return setState({ status: 'paymentPending' });
      const failureCount =
        previous.status === 'verificationPending' ? previous.failureCount + 1 : 1;
      const reason = getRequestFailure(cause);
      return setState({ status: 'verificationPending', orderId, failureCount, reason, cause });
    }
    if (!reply.fullUnlocked) return setState({ status: 'refunded' });
    if (await entitlements.grantEntitlement(reply)) await finishPurchase();
    setState({ status: 'idle' });
    await packUpdates.downloadFullPack(token);
  }

  async function deliverOwnedPurchase(): Promise<void> {
    const purchase = await billing.getOwnedPurchase();
    if (purchase) await deliverPurchase(purchase);
    else setState({ status: 'nothingToRestore' });
  }

  async function continueOwnedPurchase(): Promise<void> {
    try {
      const purchase = await billing.getOwnedPurchase();
      if (!canStartFlow() || store.getState().status === 'refunded') return;
      if (purchase) await deliverPurchase(purchase);
      else if (hasListedPurchase(store.getState())) setState({ status: 'idle' });
    } catch (error) {
      // If the marketplace does not answer, the state stands until the next call.
      if (!(error instanceof BillingError)) throw error;
    }
  }

  async function runMarketplaceFlow(runSteps: () => Promise<void>): Promise<void> {
    if (!canStartFlow()) return;
    setState({ status: 'waitingForMarketplace' });
    try {
      await runSteps();
    } catch (cause) {
      const isUnavailable = cause instanceof BillingError && cause.reason === 'unavailable';
      setState({ status: isUnavailable ? 'billingUnavailable' : 'marketplaceFailed', cause });
      // The marketplace may have captured the payment despite the error.
      await continueOwnedPurchase();
    }
  }

  return {
    ...store,
    buyFullVersion: () =>
      runMarketplaceFlow(async () => {
        const result = await billing.buy();
        if (result.status === 'purchased') await deliverPurchase(result.purchase);
        else if (result.status === 'alreadyOwned') await deliverOwnedPurchase();
        else setState({ status: result.status });
      }),
    restoreFromMarketplace: () =>
      runMarketplaceFlow(async () => {
        await billing.syncPurchases();
        await deliverOwnedPurchase();
      }),
    async restoreWithCode(orderId, restoreCode) {
      try {
        const reply = await billing.restore(orderId, restoreCode);
        if (!reply.fullUnlocked) return { status: 'refunded' };
        await entitlements.grantEntitlement(reply);
      } catch (cause) {
        return { status: 'failed', reason: getRequestFailure(cause), cause };
      }
      setState({ status: 'idle' });
      void packUpdates.downloadFullPack();
      return { status: 'restored' };
    },
    async synchronizePurchase() {
      if (!isUnlocked()) return continueOwnedPurchase();
      await finishPurchase();
      await packUpdates.synchronizePack();
    },
    dismissOutcome() {
      if (isPurchaseSettled(store.getState())) setState({ status: 'idle' });
    },
  };
}
