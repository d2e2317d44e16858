import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONTS } from '../../constants/theme';
import type { Services } from '../../services/services';
import { StorageReadError } from '../../storage/deviceStorage';
import { NewerStorageVersionError } from '../../storage/migrations/deviceMigration';
import { openAppStores, type AppStores, type LaunchOptions } from '../../store/appStores';

export type StartupFailure = 'loadFailed' | 'stillUnreadable' | 'newerStorage';
type LaunchKind = 'first' | 'retry' | 'skipFailedReads';

type Startup =
  | { status: 'loading'; kind: LaunchKind }
  | { status: 'failed'; reason: StartupFailure; cause: unknown }
  | { status: 'ready'; stores: AppStores };

interface StartupFlow {
  startup: Startup;
  retryStartup(): void;
  /** Launches without the stored values that cannot be read. */
  skipFailedReads(): void;
}

const FONT_ASSETS = {
  [FONTS.regular]: require('../../../assets/generated/Inter-Regular.ttf'),
  [FONTS.semiBold]: require('../../../assets/generated/Inter-SemiBold.ttf'),
  [FONTS.extraBold]: require('../../../assets/generated/Inter-ExtraBold.ttf'),
  [FONTS.icons]: require('../../../assets/generated/Ionicons-Subset.ttf'),
};

function getFailureReason(error: unknown, kind: LaunchKind): StartupFailure {
  if (error instanceof NewerStorageVersionError) return 'newerStorage';
  return error instanceof StorageReadError && kind !== 'first' ? 'stillUnreadable' : 'loadFailed';
}

async function loadApp(services: Services, options: LaunchOptions): Promise<AppStores> {
  const [stores] = await Promise.all([openAppStores(services, options), loadAsync(FONT_ASSETS)]);
  return stores;
}

/** Loads the stored data and the fonts while the splash screen shows. */
export function useAppStartup(services: Services): StartupFlow {
  const [startup, setStartup] = useState<Startup>({ status: 'loading', kind: 'first' });
  const [knownKeys] = useState(() => new Set<string>());
  useEffect(() => {
    if (startup.status !== 'loading') return;
    const { kind } = startup;
    loadApp(services, { knownKeys, skipsFailedReads: kind === 'skipFailedReads' }).then(
      (stores) => setStartup({ status: 'ready', stores }),
      (cause) => setStartup({ status: 'failed', reason: getFailureReason(cause, kind), cause }),
    );
  }, [startup, services, knownKeys]);
  return {
    startup,
    retryStartup: () => setStartup({ status: 'loading', kind: 'retry' }),
    skipFailedReads: () => setStartup({ status: 'loading', kind: 'skipFailedReads' }),
  };
}
