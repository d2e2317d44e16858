import { createStore, type StoreApi } from 'zustand/vanilla';

import { MS_PER_DAY } from '../domain/localDate';
import type { PurchaseReply } from '../schemas/api';
import { entitlementSchema, updateCheckSchema, type Entitlement } from '../schemas/purchase';
import type { Services } from '../services/services';
import type { DeviceStorage } from '../storage/deviceStorage';
import { APP_KEYS } from '../storage/keys';
import type { ContentStore } from './contentStore';
import type { ProgressStore } from './progressStore';

const UPDATE_CHECK_INTERVAL_MS = 7 * MS_PER_DAY;

/** Holds the entitlement (null on the free tier) and keeps it and its pack up to date. */
export interface EntitlementStore extends StoreApi<{ entitlement: Entitlement | null }> {
  /** Resolves to whether the entitlement is stored. */
  grantEntitlement(reply: Extract<PurchaseReply, { fullUnlocked: true }>): Promise<boolean>;
  /** Resumes a first download, runs the weekly check and installs a waiting update. */
  maintainEntitlement(): Promise<void>;
}

export async function openEntitlementStore(
  { backendClient, clock }: Pick<Services, 'backendClient' | 'clock'>,
  storage: DeviceStorage,
  progress: ProgressStore,
  content: ContentStore,
): Promise<EntitlementStore> {
  const storedEntitlement = await storage.readValue(APP_KEYS.entitlement, entitlementSchema);
  let updateCheck = await storage.readValue(APP_KEYS.updateCheck, updateCheckSchema);
  const store = createStore(() => ({ entitlement: storedEntitlement }));

  function isCheckDue({ verifiedAt }: Entitlement): boolean {
    const nowMs = clock.getDate().getTime();
    // The absolute value keeps a clock that was set back from postponing the check.
    return [verifiedAt, updateCheck?.checkedAt ?? verifiedAt].every(
      (timestamp) => Math.abs(nowMs - Date.parse(timestamp)) >= UPDATE_CHECK_INTERVAL_MS,
    );
  }

  async function revokeEntitlement(): Promise<void> {
    await content.uninstallFullPack();
    storage.deleteValue(APP_KEYS.entitlement);
    store.setState({ entitlement: null });
  }

  async function runWeeklyCheck({ orderId, restoreCode }: Entitlement): Promise<void> {
    const { full } = await backendClient.getPackCatalog();
    updateCheck = { checkedAt: clock.getDate().toISOString(), latestPack: full };
    storage.writeValue(APP_KEYS.updateCheck, updateCheck);
    const reply = await backendClient.restorePurchase(orderId, restoreCode);
    if (!reply.fullUnlocked && reply.orderId === orderId) await revokeEntitlement();
  }

  async function installDuePack({ restoreCode: credential }: Entitlement): Promise<void> {
    const { installedPack } = content.getState();
    if (!installedPack) return content.installFullPack({ credential });

    const metadata = updateCheck?.latestPack;
    const canInstall = (): boolean => progress.getState().openSimulation === null;
    if (metadata && metadata.version > installedPack.version && canInstall()) {
      await content.installFullPack({ credential, metadata, canInstall });
    }
  }

  return {
    ...store,
    grantEntitlement(reply) {
      const entitlement = { ...reply, verifiedAt: clock.getDate().toISOString() };
      storage.writeValue(APP_KEYS.entitlement, entitlement);
      store.setState({ entitlement });
      return storage.flushWrites();
    },
    async maintainEntitlement() {
      const { entitlement } = store.getState();
      if (!entitlement) return;
      // Being offline or a backend error never locks the app.
      if (isCheckDue(entitlement)) await runWeeklyCheck(entitlement).catch(() => undefined);
      if (store.getState().entitlement) await installDuePack(entitlement);
    },
  };
}
