import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Sets AsyncStorage's database size limit on Android, which defaults to 6 MB. */
const withAsyncStorageSize: ConfigPlugin<{ sizeInMegabytes: number }> = (config, options) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(options.sizeInMegabytes),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
