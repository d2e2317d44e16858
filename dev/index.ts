import axios from 'axios';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { NativeDateTimePicker } from '../src/components/plan/NativeDateTimePicker';
import { createBackendClient } from '../src/services/backendClient';
import { deviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';
import { browserBackupFileStorage } from './backupFileStorage.fake';
import { createFakeBilling } from './billing.fake';
import { BrowserDateTimePicker } from './DateTimePicker.fake';
import { createBrowserPackFileStorage } from './packFileStorage.fake';
import { browserPdfExporter } from './pdfExporter.fake';
import { browserReminderScheduler } from './reminderScheduler.fake';

const isBrowser = Platform.OS === 'web';

/** The dev backend runs on the machine that serves the bundle. */
function getBackendUrl(): string {
  const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_DEV_BACKEND_PORT ?? 8787}`;
}

function createBrowserStandIns(): Partial<Services> {
  return {
    packFileStorage: createBrowserPackFileStorage(),
    backupFileStorage: browserBackupFileStorage,
    pdfExporter: browserPdfExporter,
    reminderScheduler: browserReminderScheduler,
    DateTimePicker: BrowserDateTimePicker,
  };
}

// A browser's XMLHttpRequest logs an error for each Accept-Encoding header.
if (isBrowser) axios.defaults.adapter = 'fetch';

// A phone's multiline input grows with its text.
if (isBrowser) {
  document.head.insertAdjacentHTML('beforeend', '<style>textarea{field-sizing:content}</style>');
}

const backendUrl = getBackendUrl();
const backendClient = createBackendClient(backendUrl);

const services: Services = {
  ...deviceServices,
  configuration: {
    appVersion: 'dev',
    backendUrl,
    productId: 'vierfeld_full',
    marketplaceUrls: { ios: `${backendUrl}/health`, android: `${backendUrl}/health` },
    operator: {
      name: 'Vierfeld (Testversion)',
      address: 'Anschrift aus der Build-Konfiguration',
      email: 'support@vierfeld.example',
    },
  },
  backendClient,
  billing: createFakeBilling(backendUrl, backendClient, deviceServices.keyValueStorage),
  DateTimePicker: NativeDateTimePicker,
  ...(isBrowser && createBrowserStandIns()),
};

registerRootComponent(() => createElement(App, { services }));
