import { createStore, type StoreApi } from 'zustand/vanilla';

import { settingsSchema, type Settings } from '../schemas/settings';
import type { DeviceStorage } from '../storage/deviceStorage';
import { APP_KEYS } from '../storage/keys';

const DEFAULT_SETTINGS: Settings = {
  theme: 'dark',
  language: 'system',
  isHapticsEnabled: true,
  isReminderEnabled: false,
  reminderTime: { hour: 18, minute: 0 },
};

export interface SettingsStore extends StoreApi<Settings> {
  updateSettings(changes: Partial<Settings>): void;
}

export async function openSettingsStore(storage: DeviceStorage): Promise<SettingsStore> {
  const storedSettings = await storage.readValue(APP_KEYS.settings, settingsSchema);
  const store = createStore<Settings>(() => storedSettings ?? DEFAULT_SETTINGS);
  return {
    ...store,
    updateSettings(changes) {
      store.setState(changes);
      storage.writeValue(APP_KEYS.settings, store.getState());
    },
  };
}
