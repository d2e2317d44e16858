import AsyncStorage from '@react-native-async-storage/async-storage';

import bundledPack from '../../content/dist/bundled.json';
import type { Pack } from '../schemas/pack';
import { deviceBackupFileStore } from './deviceBackupFileStore';
import { deviceCryptography } from './deviceCryptography';
import { devicePackFileStore } from './devicePackFileStore';
import { deviceReminderScheduler } from './deviceReminderScheduler';
import type { Services } from './services';
import { systemClock } from './systemClock';

/** The real services that need no configuration. */
export const deviceServices = {
  // `content:build` validates the pack; a JSON import only loses its literal types.
  freePack: bundledPack as Pack,
  keyValueStore: AsyncStorage,
  clock: systemClock,
  cryptography: deviceCryptography,
  packFileStore: devicePackFileStore,
  backupFileStore: deviceBackupFileStore,
  reminderScheduler: deviceReminderScheduler,
} satisfies Partial<Services>;
