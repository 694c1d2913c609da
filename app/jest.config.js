const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeModules.tsx'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/startBackend.js',
  globalTeardown: '<rootDir>/test/stopBackend.js',
  testTimeout: 120_000,
};
