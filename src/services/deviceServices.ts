import AsyncStorage from '@react-native-async-storage/async-storage';

import bundledPack from '../../content/dist/bundled.json';
import type { Pack } from '../schemas/pack';
import { deviceBackupFileStorage } from './deviceBackupFileStorage';
import { deviceCryptography } from './deviceCryptography';
import { devicePackFileStorage } from './devicePackFileStorage';
import { devicePdfExporter } from './devicePdfExporter';
import { deviceReminderScheduler } from './deviceReminderScheduler';
import type { Services } from './services';
import { systemClock } from './systemClock';

/** The real services that need no configuration. */
export const deviceServices = {
  // `content:build` validates the pack; a JSON import only loses its literal types.
  freePack: bundledPack as Pack,
  keyValueStorage: AsyncStorage,
  clock: systemClock,
  cryptography: deviceCryptography,
  packFileStorage: devicePackFileStorage,
  backupFileStorage: deviceBackupFileStorage,
  pdfExporter: devicePdfExporter,
  reminderScheduler: deviceReminderScheduler,
} satisfies Partial<Services>;
