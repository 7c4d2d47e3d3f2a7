const expoPreset = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  '@exodus/bytes',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/model', '<rootDir>/plugins'],
  transform: expoPreset.transform,
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  moduleNameMapper: {
    // Metro resolves joi's browser build, so the tests run that build too.
    '^joi$': '<rootDir>/node_modules/joi/dist/joi-browser.min.js',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFiles: ['<rootDir>/test/support/removeNonHermesApis.ts'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'unit', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/support/mockNativeLibraries.ts'],
    },
  ],
};
