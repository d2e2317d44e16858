/** The options of expo-build-properties, which validates them. */
export const BUILD_PROPERTIES = {
  // An app that is built with the iOS 27 SDK launches only with the scene lifecycle.
  ios: { enableSceneSupport: true },
  android: {
    enableMinifyInReleaseBuilds: true,
    enableShrinkResourcesInReleaseBuilds: true,
    // Expo converts arguments by reflection, and stores scheduled notifications by class name.
    // The rule also covers expo.modules.storebilling.
    extraProguardRules: '-keep class expo.modules.** { *; }',
  },
};
