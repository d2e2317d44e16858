import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PurchaseReply } from '../schemas/api';
import type { Entitlement } from '../schemas/purchase';
import { isBackendError } from '../services/backendClient';
import type { Services } from '../services/services';
import type { DeviceStorage } from '../storage/deviceStorage';
import { DEVICE_VALUES } from '../storage/deviceValues';
import type { ContentStore } from './contentStore';

interface EntitlementState {
  /** Null on the free tier. */
  entitlement: Entitlement | null;
  /** The order whose refund locked the app, until the user has dismissed the notice. */
  revokedOrderId: string | null;
}

export interface EntitlementStore extends StoreApi<EntitlementState> {
  /** Resolves to whether the entitlement is stored. */
  grantEntitlement(reply: Extract<PurchaseReply, { fullUnlocked: true }>): Promise<boolean>;
  /**
   * Locks the app only if the backend says that its own order is no longer valid. Rejects with a
   * `BackendError` if the backend gives no answer.
   */
  recheckOrder(): Promise<void>;
  dismissRevocation(): void;
}

function ignoreRefusal(error: unknown): null {
  if (isBackendError(error, 'refused')) return null;
  throw error;
}

export async function openEntitlementStore(
  { backendClient, billing, clock }: Pick<Services, 'backendClient' | 'billing' | 'clock'>,
  storage: DeviceStorage,
  content: ContentStore,
): Promise<EntitlementStore> {
  const storedState = {
    entitlement: await storage.readValue(DEVICE_VALUES.entitlement),
    revokedOrderId: await storage.readValue(DEVICE_VALUES.revokedOrderId),
  };
  const store = createStore<EntitlementState>(() => storedState);

  function saveEntitlement(entitlement: Entitlement | null): void {
    storage.writeValue(DEVICE_VALUES.entitlement, entitlement);
    store.setState({ entitlement });
  }

  function saveRevokedOrderId(revokedOrderId: string | null): void {
    storage.writeValue(DEVICE_VALUES.revokedOrderId, revokedOrderId);
    store.setState({ revokedOrderId });
  }

  const grantEntitlement: EntitlementStore['grantEntitlement'] = (reply) => {
    saveRevokedOrderId(null);
    saveEntitlement({ ...reply, verifiedAt: clock.getDate().toISOString() });
    return storage.flushWrites();
  };

  async function revokeEntitlement(orderId: string): Promise<void> {
    await content.uninstallFullPack();
    saveRevokedOrderId(orderId);
    saveEntitlement(null);
  }

  /** Resolves to null if the marketplace gives no answer, or no token that the backend accepts. */
  async function verifyOwnedPurchase(): Promise<PurchaseReply | null> {
    const purchase = await billing.getOwnedPurchase().catch(() => null);
    if (purchase?.state !== 'purchased') return null;
    return backendClient.verifyPurchase(purchase.orderId, purchase.token).catch(ignoreRefusal);
  }

  /** Resolves to null if the backend knows neither the restore code nor the token. */
  async function fetchOrderStatus({
    orderId,
    restoreCode,
  }: Entitlement): Promise<PurchaseReply | null> {
    const codeReply = await backendClient
      .restorePurchase(orderId, restoreCode)
      .catch(ignoreRefusal);
    if (codeReply?.fullUnlocked) return codeReply;
    // The token renews a lapsed sandbox code, and recreates an order that the backend has lost.
    const tokenReply = await verifyOwnedPurchase();
    return tokenReply?.fullUnlocked ? tokenReply : (codeReply ?? tokenReply);
  }

  return {
    ...store,
    grantEntitlement,
    async recheckOrder() {
      const { entitlement } = store.getState();
      if (!entitlement) return;
      const reply = await fetchOrderStatus(entitlement);
      if (reply?.fullUnlocked) await grantEntitlement(reply);
      else if (reply?.orderId === entitlement.orderId) await revokeEntitlement(reply.orderId);
    },
    dismissRevocation: () => saveRevokedOrderId(null),
  };
}
