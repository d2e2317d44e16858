import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './App';
import { storeBillingModule } from './modules/store-billing';
import { NativeDateTimePicker } from './src/components/plan/NativeDateTimePicker';
import { buildConfigurationSchema } from './src/schemas/buildConfiguration';
import { createBackendClient } from './src/services/backendClient';
import { deviceServices } from './src/services/deviceServices';
import type { Services } from './src/services/services';
import { createMarketplaceBilling } from './src/services/marketplaceBilling';

const configuration = buildConfigurationSchema.parse(
  Constants.expoConfig?.extra?.buildConfiguration,
);
const backendClient = createBackendClient(configuration.backendUrl);

const services: Services = {
  ...deviceServices,
  configuration,
  backendClient,
  billing: createMarketplaceBilling(storeBillingModule, configuration.productId, backendClient),
  DateTimePicker: NativeDateTimePicker,
};

registerRootComponent(() => createElement(App, { services }));
