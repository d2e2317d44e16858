import { createStore, type StoreApi } from 'zustand/vanilla';

import { isUpdateBlocked, isUpdateCheckDue } from '../domain/purchase/packUpdates';
import type { UpdateCheck } from '../schemas/purchase';
import type { Services } from '../services/services';
import type { DeviceStorage } from '../storage/deviceStorage';
import { DEVICE_VALUES } from '../storage/deviceValues';
import type { ContentStore } from './contentStore';
import type { EntitlementStore } from './entitlementStore';
import type { ProgressStore } from './progressStore';

interface PackUpdateState {
  /** The last check that succeeded. A failed one is repeated at the next synchronisation. */
  lastCheck: UpdateCheck | null;
  check: { status: 'idle' | 'running' } | { status: 'failed'; cause: unknown };
}

/** Decides when the full pack is downloaded and replaced. */
export interface PackUpdateStore extends StoreApi<PackUpdateState> {
  /** Installs the latest pack now. Without `purchaseToken`, the restore code is the credential. */
  downloadFullPack(purchaseToken?: string): Promise<void>;
  /** Retries a failed read. Resumes a first download, or runs a due check and installs an update. */
  synchronizePack(): Promise<void>;
}

export async function openPackUpdateStore(
  { backendClient, clock, freePack }: Pick<Services, 'backendClient' | 'clock' | 'freePack'>,
  storage: DeviceStorage,
  entitlements: EntitlementStore,
  content: ContentStore,
  progress: ProgressStore,
): Promise<PackUpdateStore> {
  const storedCheck = await storage.readValue(DEVICE_VALUES.updateCheck);
  const store = createStore<PackUpdateState>(() => ({
    lastCheck: storedCheck,
    check: { status: 'idle' },
  }));
  const getRestoreCode = (): string | undefined => entitlements.getState().entitlement?.restoreCode;

  /** The first full pack installs at once, even during a simulation. */
  function canInstall(): boolean {
    const { catalog } = content.getState();
    const { openSimulation } = progress.getState();
    return catalog.tier === 'FREE' || !isUpdateBlocked(openSimulation, catalog, clock.getDate());
  }

  function saveCheck(lastCheck: UpdateCheck): void {
    storage.writeValue(DEVICE_VALUES.updateCheck, lastCheck);
    store.setState({ lastCheck });
  }

  /** Asks the backend for its latest pack, and whether the order is still valid. */
  async function runCheck(): Promise<void> {
    store.setState({ check: { status: 'running' } });
    try {
      const { full } = await backendClient.getPackCatalog();
      await entitlements.recheckOrder();
      saveCheck({ checkedAt: clock.getDate().toISOString(), latestPack: full });
      store.setState({ check: { status: 'idle' } });
    } catch (cause) {
      store.setState({ check: { status: 'failed', cause } });
    }
  }

  async function downloadFullPack(purchaseToken?: string): Promise<void> {
    const credential = purchaseToken ?? getRestoreCode();
    if (!credential) return;
    if ((await content.installFullPack({ credential, canInstall })) !== 'refused') return;
    // The check either locks the app or renews the restore code.
    await runCheck();
    const renewedCode = getRestoreCode();
    if (renewedCode) await content.installFullPack({ credential: renewedCode, canInstall });
  }

  async function installWaitingUpdate(): Promise<void> {
    const credential = getRestoreCode();
    const { lastCheck } = store.getState();
    const { installedPack } = content.getState();
    if (!credential || !installedPack || !lastCheck?.latestPack) return;
    const metadata = lastCheck.latestPack;
    if (metadata.version <= installedPack.version || !canInstall()) return;
    const result = await content.installFullPack({ credential, metadata, canInstall });
    // These failures would recur, so the update waits for the next check.
    if (result === 'corrupt' || result === 'tooLarge' || result === 'refused') {
      saveCheck({ ...lastCheck, latestPack: null });
    }
  }

  return {
    ...store,
    downloadFullPack,
    async synchronizePack() {
      await content.retryFailedRead();
      const { entitlement } = entitlements.getState();
      const { installedPack } = content.getState();
      const { lastCheck, check } = store.getState();
      if (!entitlement || check.status === 'running') return;
      if (!installedPack) return downloadFullPack();
      const schedule = {
        verifiedAt: entitlement.verifiedAt,
        lastCheck,
        installedVersion: installedPack.version,
        bundledVersion: freePack.version,
      };
      if (isUpdateCheckDue(schedule, clock.getDate())) await runCheck();
      await installWaitingUpdate();
    },
  };
}
