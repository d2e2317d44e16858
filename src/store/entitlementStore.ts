import { createStore, type StoreApi } from 'zustand/vanilla';

import { MS_PER_DAY } from '../utils/localDate';
import type { PurchaseReply } from '../schemas/api';
import type { Entitlement, UpdateCheck } from '../schemas/purchase';
import { isBackendError } from '../services/backendClient';
import type { Services } from '../services/services';
import type { DeviceStorage } from '../storage/deviceStorage';
import { DEVICE_VALUES } from '../storage/deviceValues';
import type { ContentStore } from './contentStore';
import type { ProgressStore } from './progressStore';

const UPDATE_CHECK_INTERVAL_MS = 7 * MS_PER_DAY;

/** Holds the entitlement (null on the free tier) and keeps it and its pack up to date. */
export interface EntitlementStore extends StoreApi<{ entitlement: Entitlement | null }> {
  /** Resolves to whether the entitlement is stored. */
  grantEntitlement(reply: Extract<PurchaseReply, { fullUnlocked: true }>): Promise<boolean>;
  /** Installs the latest pack. Without `purchaseToken`, the restore code is the credential. */
  downloadFullPack(purchaseToken?: string): Promise<void>;
  /** Resumes a first download, runs the weekly check and installs a waiting update. */
  maintainEntitlement(): Promise<void>;
}

export async function openEntitlementStore(
  { backendClient, billing, clock }: Pick<Services, 'backendClient' | 'billing' | 'clock'>,
  storage: DeviceStorage,
  progress: ProgressStore,
  content: ContentStore,
): Promise<EntitlementStore> {
  const storedEntitlement = await storage.readValue(DEVICE_VALUES.entitlement);
  let updateCheck = await storage.readValue(DEVICE_VALUES.updateCheck);
  const store = createStore(() => ({ entitlement: storedEntitlement }));

  const grantEntitlement: EntitlementStore['grantEntitlement'] = (reply) => {
    const entitlement = { ...reply, verifiedAt: clock.getDate().toISOString() };
    storage.writeValue(DEVICE_VALUES.entitlement, entitlement);
    store.setState({ entitlement });
    return storage.flushWrites();
  };

  async function revokeEntitlement(): Promise<void> {
    await content.uninstallFullPack();
    storage.writeValue(DEVICE_VALUES.entitlement, null);
    store.setState({ entitlement: null });
  }

  async function fetchOrderStatus({ orderId, restoreCode }: Entitlement): Promise<PurchaseReply> {
    try {
      return await backendClient.restorePurchase(orderId, restoreCode);
    } catch (error) {
      // A backend that has lost the order or its code recreates both from the store's token.
      const purchase = isBackendError(error, 'refused') ? await billing.getOwnedPurchase() : null;
      if (!purchase) throw error;
      return backendClient.verifyPurchase(purchase.orderId, purchase.token);
    }
  }

  /** Being offline or a backend error never locks the app. */
  async function recheckOrder(entitlement: Entitlement): Promise<void> {
    const reply = await fetchOrderStatus(entitlement).catch(() => null);
    if (reply?.fullUnlocked) await grantEntitlement(reply);
    else if (reply?.orderId === entitlement.orderId) await revokeEntitlement();
  }

  async function downloadFullPack(purchaseToken?: string): Promise<void> {
    const { entitlement } = store.getState();
    if (!entitlement) return;
    const result = await content.installFullPack({
      credential: purchaseToken ?? entitlement.restoreCode,
    });
    if (result !== 'refused') return;
    await recheckOrder(entitlement);
    const credential = store.getState().entitlement?.restoreCode;
    if (credential) await content.installFullPack({ credential });
  }

  function saveUpdateCheck(check: UpdateCheck): void {
    updateCheck = check;
    storage.writeValue(DEVICE_VALUES.updateCheck, check);
  }

  function isCheckDue({ verifiedAt }: Entitlement): boolean {
    const nowMs = clock.getDate().getTime();
    // The absolute value keeps a clock that was set back from postponing the check.
    return [verifiedAt, updateCheck?.checkedAt ?? verifiedAt].every(
      (timestamp) => Math.abs(nowMs - Date.parse(timestamp)) >= UPDATE_CHECK_INTERVAL_MS,
    );
  }

  /** Any reply of the backend counts as this week's check; being offline does not. */
  async function runWeeklyCheck(entitlement: Entitlement): Promise<void> {
    const checkedAt = clock.getDate().toISOString();
    try {
      saveUpdateCheck({ checkedAt, latestPack: (await backendClient.getPackCatalog()).full });
      await recheckOrder(entitlement);
    } catch (error) {
      if (!isBackendError(error, 'network')) saveUpdateCheck({ checkedAt, latestPack: null });
    }
  }

  async function installDuePack(): Promise<void> {
    const credential = store.getState().entitlement?.restoreCode;
    const { installedPack } = content.getState();
    if (!installedPack) return downloadFullPack();
    if (!credential || !updateCheck?.latestPack) return;

    const { checkedAt, latestPack: metadata } = updateCheck;
    const canInstall = (): boolean => progress.getState().openSimulation === null;
    if (metadata.version <= installedPack.version || !canInstall()) return;
    const result = await content.installFullPack({ credential, metadata, canInstall });
    // An interrupted update continues soon; an unusable one waits for the next weekly check.
    if (result !== 'deferred' && result !== 'network')
      saveUpdateCheck({ checkedAt, latestPack: null });
  }

  return {
    ...store,
    grantEntitlement,
    downloadFullPack,
    async maintainEntitlement() {
      const { entitlement } = store.getState();
      if (entitlement && isCheckDue(entitlement)) await runWeeklyCheck(entitlement);
      await installDuePack();
    },
  };
}
