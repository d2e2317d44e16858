import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCatalog, type Catalog } from '../domain/content/catalog';
import type { DownloadFailure, DownloadState } from '../domain/purchase/packStatus';
import type { PackMetadata } from '../schemas/api';
import type { InstalledPack } from '../schemas/purchase';
import { getRequestFailure, isBackendError } from '../services/backendClient';
import {
  deleteOtherPacks,
  downloadPack,
  PackError,
  readInstalledPack,
} from '../services/packInstaller';
import type { Services } from '../services/services';
import type { DeviceStorage } from '../storage/deviceStorage';
import { DEVICE_VALUES } from '../storage/deviceValues';

type InstallResult = DownloadFailure | 'installed' | 'deferred';

interface ContentState {
  /** The full pack if it is installed and intact, otherwise the free one. */
  catalog: Catalog;
  /** Non-null with a free `catalog` means that the pack file is missing or damaged. */
  installedPack: InstalledPack | null;
  download: DownloadState;
}

interface InstallOptions {
  /** The purchase token or the restore code. */
  credential: string;
  /** Fetched from the backend if omitted. */
  metadata?: PackMetadata;
  /** Called after the download. If it returns false, the file is kept for a later call. */
  canInstall?(): boolean;
}

export interface ContentStore extends StoreApi<ContentState> {
  /** Resolves to `deferred` during another download, or if `canInstall` returns false. */
  installFullPack(options: InstallOptions): Promise<InstallResult>;
  uninstallFullPack(): Promise<void>;
}

export async function openContentStore(
  services: Services,
  storage: DeviceStorage,
): Promise<ContentStore> {
  const storedPack = await storage.readValue(DEVICE_VALUES.installedPack);
  const fullPack = storedPack && (await readInstalledPack(services, storedPack));
  const store = createStore<ContentState>(() => ({
    catalog: createCatalog(fullPack ?? services.freePack),
    installedPack: storedPack,
    download: { status: 'idle' },
  }));

  /** A file that cannot be deleted only occupies space until the next installation. */
  function deleteUnusedFiles(): Promise<void> {
    return deleteOtherPacks(services, store.getState().installedPack).catch(() => undefined);
  }

  async function installVersion(
    metadata: PackMetadata,
    options: InstallOptions,
  ): Promise<InstallResult> {
    const { tier, version } = store.getState().catalog;
    if (tier === 'FULL' && metadata.version <= version) {
      throw new PackError('noNewerPack', `version ${metadata.version} is not above ${version}`);
    }
    const pack = await downloadPack(services, metadata, options.credential, (receivedBytes) => {
      const fraction = receivedBytes / metadata.byteSize;
      store.setState({ download: { status: 'running', fraction } });
    });
    if (options.canInstall?.() === false) return 'deferred';
    const downloadedAt = services.clock.getDate().toISOString();
    const installedPack: InstalledPack = { ...metadata, tier: 'FULL', downloadedAt };
    storage.writeValue(DEVICE_VALUES.installedPack, installedPack);
    store.setState({ catalog: createCatalog(pack), installedPack });
    // The previous file must outlive the stored pointer to it.
    if (await storage.flushWrites()) await deleteUnusedFiles();
    return 'installed';
  }

  async function installLatestVersion(options: InstallOptions): Promise<InstallResult> {
    const fetchMetadata = async (): Promise<PackMetadata> =>
      (await services.backendClient.getPackCatalog()).full;
    try {
      return await installVersion(options.metadata ?? (await fetchMetadata()), options);
    } catch (error) {
      if (!isBackendError(error, 'notFound')) throw error;
      return installVersion(await fetchMetadata(), options);
    }
  }

  return {
    ...store,
    async installFullPack(options) {
      if (store.getState().download.status === 'running') return 'deferred';
      store.setState({ download: { status: 'running', fraction: 0 } });
      try {
        const result = await installLatestVersion(options);
        store.setState({ download: { status: 'idle' } });
        return result;
      } catch (cause) {
        const reason = cause instanceof PackError ? cause.reason : getRequestFailure(cause);
        store.setState({ download: { status: 'failed', reason, cause } });
        return reason;
      }
    },
    async uninstallFullPack() {
      storage.writeValue(DEVICE_VALUES.installedPack, null);
      store.setState({ catalog: createCatalog(services.freePack), installedPack: null });
      await deleteUnusedFiles();
    },
  };
}
