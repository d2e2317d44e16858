import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * Replaces the template's `singleTask`, under which reopening the app closes the activities above
 * it. That cancels a Play purchase when the buyer returns from a banking app.
 */
const withSingleTopActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity.$['android:launchMode'] = 'singleTop';
    return modConfig;
  });

export default withSingleTopActivity;
