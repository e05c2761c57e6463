// Packages that publish ES modules, JSX or Flow, which Babel must read first.
const UNTRANSPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus',
  '@noble',
  '@notifee',
  '@reduxjs',
  '@sayem314',
  '@sentry',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/server-address.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {
    '^.+\\.(m?js|tsx?)$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config.js') },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  // The app's caches and polls keep timers, as it never has to exit.
  forceExit: true,
  // A first run compiles each screen as it opens.
  testTimeout: 180_000,
};
