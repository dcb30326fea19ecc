const untranspiledPackages = [
  '@react-native',
  '@react-navigation',
  'lodash-es',
  'mobx',
  'react-native',
  'uuid',
];

// The expected values in the tests are for this time zone, whatever the host's.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackages.join('|')})`,
  ],
  testTimeout: 60_000,
};
