import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '../schemas/settings';
import type { DeviceStorage } from '../storage/deviceStorage';
import { DEVICE_VALUES } from '../storage/deviceValues';

export interface SettingsStore extends StoreApi<Settings> {
  updateSettings(changes: Partial<Settings>): void;
}

export async function openSettingsStore(storage: DeviceStorage): Promise<SettingsStore> {
  const storedSettings = await storage.readValue(DEVICE_VALUES.settings);
  const store = createStore<Settings>(() => storedSettings);
  return {
    ...store,
    updateSettings(changes) {
      store.setState(changes);
      storage.writeValue(DEVICE_VALUES.settings, store.getState());
    },
  };
}
