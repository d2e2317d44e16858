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
  // Runs in one process. On a busy machine, a worker that has run screen tests takes longer to exit
  // than the 500 ms after which Jest kills it and reports a leak.
  maxWorkers: 1,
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
