// Expo transpiles only this file; tsx loads the TypeScript modules and plugins in config/.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { BLOCKED_ANDROID_PERMISSIONS } from './config/androidPermissions';
import { APPLICATION_ID, readBuildConfiguration } from './config/buildConfiguration';
import { BUILD_PROPERTIES } from './config/buildProperties';
import { LAUNCH_BACKGROUND_COLOR, NOTIFICATION_COLOR } from './config/colors';
import { PRIVACY_MANIFEST } from './config/privacyManifest';

/** Increment for every marketplace upload. */
const BUILD_NUMBER = 4;

export default function createAppConfig(): ExpoConfig {
  const buildConfiguration = readBuildConfiguration(process.env);
  return {
    name: 'Vierfeld',
    slug: 'vierfeld',
    version: buildConfiguration.appVersion,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: LAUNCH_BACKGROUND_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: LAUNCH_BACKGROUND_COLOR,
      },
    },
    plugins: [
      ['expo-build-properties', BUILD_PROPERTIES],
      './config/plugins/withSingleTopActivity.ts',
      ['./config/plugins/withAsyncStorageSize.ts', { sizeInMegabytes: 200 }],
      [
        './config/plugins/withHttpsOnly.ts',
        { allowsIosLocalNetworking: process.env.VIERFELD_IOS_LOCAL_NETWORKING === '1' },
      ],
      './config/plugins/withLocalNotificationsOnly.ts',
      ['expo-notifications', { icon: './assets/notification-icon.png', color: NOTIFICATION_COLOR }],
      ['expo-localization', { supportedLocales: ['de', 'en'] }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 96,
          backgroundColor: LAUNCH_BACKGROUND_COLOR,
        },
      ],
    ],
    extra: { buildConfiguration },
  };
}
