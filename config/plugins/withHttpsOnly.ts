import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

interface HttpsOnlyOptions {
  /** Lets an iOS development build reach Metro. Android's debug manifest has its own exception. */
  allowsIosLocalNetworking: boolean;
}

const withAppTransportSecurity: ConfigPlugin<HttpsOnlyOptions> = (config, options) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: options.allowsIosLocalNetworking,
    };
    return modConfig;
  });

const withoutCleartextTraffic: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return modConfig;
  });

const withHttpsOnly: ConfigPlugin<HttpsOnlyOptions> = (config, options) =>
  withPlugins(config, [[withAppTransportSecurity, options], withoutCleartextTraffic]);

export default withHttpsOnly;
