import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONTS } from '../../constants/theme';
import type { Services } from '../../services/services';
import { NewerStorageVersionError } from '../../storage/deviceStorage';
import { openAppStores, type AppStores } from '../../store/appStores';

type Startup =
  | { status: 'loading' }
  | { status: 'loadFailed' | 'newerStorage' }
  | { status: 'ready'; stores: AppStores };

const FONT_ASSETS = {
  ...Ionicons.font,
  [FONTS.regular]: require('../../../assets/generated/Inter-Regular.ttf'),
  [FONTS.semiBold]: require('../../../assets/generated/Inter-SemiBold.ttf'),
  [FONTS.extraBold]: require('../../../assets/generated/Inter-ExtraBold.ttf'),
};

async function loadApp(services: Services): Promise<Startup> {
  try {
    const [stores] = await Promise.all([openAppStores(services), loadAsync(FONT_ASSETS)]);
    return { status: 'ready', stores };
  } catch (error) {
    return { status: error instanceof NewerStorageVersionError ? 'newerStorage' : 'loadFailed' };
  }
}

/** Loads the stored data and the fonts while the splash screen shows. */
export function useAppStartup(services: Services): { startup: Startup; retryStartup(): void } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';
  useEffect(() => {
    if (isLoading) void loadApp(services).then(setStartup);
  }, [isLoading, services]);
  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
