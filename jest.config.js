const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

function createScreenProject({ watchPlugins, ...preset }, directories) {
  return {
    ...preset,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
  };
}

module.exports = {
  // The first test of a file also pays for transforming React Native when the cache is cold.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{config,dev,domain,storage,store,strings,theme}/**/*.test.ts'],
    },
    createScreenProject(iosPreset, ['acceptance', 'screens']),
    createScreenProject(androidPreset, ['acceptance', 'screens']),
  ],
};
