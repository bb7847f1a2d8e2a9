module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/hermesIntl.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/libraries.ts', '<rootDir>/test/setup/console.ts'],
  // Metro uses this source file; the compiled one that Jest would resolve loses its worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@notifee))',
  ],
  // The first test of a file transforms the whole app when the Babel cache is empty.
  testTimeout: 120_000,
};
