const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages ship only ES modules, so they are added to the packages that the preset transforms.
const ESM_PACKAGES = ['ky', 'p-limit', 'yocto-queue'];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
  };
}

// Tests run on fake timers. The timeout only has to cover Babel's first transform of React Native.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000 };
