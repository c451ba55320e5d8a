const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@noble',
  'expo',
  '@expo',
  'uuid',
  'lucide-react-native',
  'd3-',
  'internmap',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/adapters/native/'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx', '**/src/adapters/native/**/*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { ...expoPreset.transform, '\\.mjs$': 'babel-jest' },
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpNativeMocks.ts'],
    },
  ],
};
