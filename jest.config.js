/** Screen and component tests (`*.test.tsx`) run once per platform preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,modules}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
    // Metro resolves these packages to their sources.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // The first run transforms React Native, which takes over a minute on two cores.
  testTimeout: 120_000,
  // A worker grows by every screen suite, and a large one misses Jest's 500 ms exit deadline.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      setupFilesAfterEnv: ['<rootDir>/test/setupPropertyTests.ts'],
      testMatch: ['<rootDir>/{src,server,scripts,dev,config,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.database\\.test\\.ts$'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
