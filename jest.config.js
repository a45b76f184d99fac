import { JEST_FOLDERS } from './scripts/support/testFolders.js';

// Packages that ship only ES modules, JSX or TypeScript.
const UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@noble',
  'standard-navigation',
  'uuid',
];

// A failed query would otherwise print the whole screen.
process.env.DEBUG_PRINT_LIMIT ??= '1500';

export default {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: JEST_FOLDERS.map((folder) => `<rootDir>/${folder}/**/*.test.js`),
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/android/support/libraryMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/test/android/support/testingLibrary.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-worklets/plugin/',
  ],
  // The first test of a file also pays for compiling React Native.
  testTimeout: 120_000,
};
