import { once } from 'es-toolkit/function/once';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCatalog, type Catalog } from '../domain/content/catalog';
import type { DownloadFailure, DownloadState } from '../domain/purchase/packStatus';
import type { PackMetadata } from '../schemas/api';
import type { InstalledPack } from '../schemas/purchase';
import { getRequestFailure, isBackendError } from '../services/backendClient';
import {
  deleteOtherPacks,
  downloadPack,
  matchesChecksum,
  PackError,
  readInstalledPack,
} from '../services/packInstaller';
import type { Services } from '../services/services';
import type { DeviceStorage } from '../storage/deviceStorage';
import { DEVICE_VALUES } from '../storage/deviceValues';

type InstallResult = DownloadFailure | 'installed' | 'deferred';

interface ContentState {
  /** The full pack, unless it is not installed or known to be damaged; otherwise the free one. */
  catalog: Catalog;
  /** Non-null with a free `catalog` means that the pack file is missing, damaged or unreadable. */
  installedPack: InstalledPack | null;
  /** The last read of the pack file failed, so the file may still be intact. */
  readFailure: { cause: unknown } | null;
  /** False while `catalog` awaits its checksum or is a fallback. It must then change no progress. */
  isVerified: boolean;
  download: DownloadState;
}

interface PackRead extends Pick<ContentState, 'readFailure'> {
  /** Null if the file is missing, damaged or unreadable. */
  catalog: Catalog | null;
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
  /**
   * Falls back to the free pack if the file does not match its checksum. Opening the store leaves
   * this to the caller, so that the first screen does not wait for it.
   */
  verifyInstalledPack(): Promise<void>;
  /** Reads the pack file again if there is a `readFailure`. Resolves to whether that loaded it. */
  retryFailedRead(): Promise<boolean>;
}

async function readFullCatalog(
  services: Services,
  installedPack: InstalledPack | null,
): Promise<PackRead> {
  try {
    const pack = installedPack && (await readInstalledPack(services, installedPack));
    return { catalog: pack && createCatalog(pack), readFailure: null };
  } catch (cause) {
    return { catalog: null, readFailure: { cause } };
  }
}

async function verifyRead(
  services: Services,
  installedPack: InstalledPack,
  read: PackRead,
): Promise<PackRead> {
  if (!read.catalog) return read;
  try {
    const isIntact = await matchesChecksum(services, installedPack);
    return isIntact ? read : { catalog: null, readFailure: null };
  } catch (cause) {
    return { catalog: null, readFailure: { cause } };
  }
}

export async function openContentStore(
  services: Services,
  storage: DeviceStorage,
): Promise<ContentStore> {
  const storedPack = await storage.readValue(DEVICE_VALUES.installedPack);
  const firstRead = await readFullCatalog(services, storedPack);
  const getFreeCatalog = once(() => createCatalog(services.freePack));
  const store = createStore<ContentState>(() => ({
    catalog: firstRead.catalog ?? getFreeCatalog(),
    installedPack: storedPack,
    readFailure: firstRead.readFailure,
    isVerified: storedPack === null,
    download: { status: 'idle' },
  }));

  /** Publishes `read` if the file is intact, and resolves to whether `installedPack` is in use. */
  async function publishVerifiedRead(
    installedPack: InstalledPack,
    read: PackRead,
  ): Promise<boolean> {
    const { catalog, readFailure } = await verifyRead(services, installedPack, read);
    const state = store.getState();
    // A download, a refund or another read may have finished during this read.
    if (state.isVerified) return state.installedPack === installedPack;
    const isVerified = catalog !== null;
    store.setState({ catalog: catalog ?? getFreeCatalog(), readFailure, isVerified });
    return isVerified;
  }

  async function retryFailedRead(): Promise<boolean> {
    const { installedPack, readFailure } = store.getState();
    if (!installedPack || !readFailure) return false;
    return publishVerifiedRead(installedPack, await readFullCatalog(services, installedPack));
  }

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
    store.setState({
      catalog: createCatalog(pack),
      installedPack,
      readFailure: null,
      isVerified: true,
    });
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
    async verifyInstalledPack() {
      if (!storedPack || !firstRead.catalog) return;
      await publishVerifiedRead(storedPack, firstRead);
      // The launch's synchronisation, which also retries, may have run before the read failed.
      await retryFailedRead();
    },
    retryFailedRead,
    async installFullPack(options) {
      if (store.getState().download.status === 'running') return 'deferred';
      store.setState({ download: { status: 'running', fraction: 0 } });
      try {
        const result = (await retryFailedRead())
          ? 'installed'
          : await installLatestVersion(options);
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
      store.setState({
        catalog: getFreeCatalog(),
        installedPack: null,
        readFailure: null,
        isVerified: true,
      });
      await deleteUnusedFiles();
    },
  };
}
