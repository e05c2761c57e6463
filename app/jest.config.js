// Packages that publish ES modules, JSX or Flow, which must be compiled first.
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

const swc = parser => [
  '@swc/jest',
  {
    jsc: {
      parser,
      transform: {
        react: { runtime: 'automatic' },
        // A field that only states a type must not overwrite its base class's.
        useDefineForClassFields: false,
      },
    },
    isModule: 'unknown',
  },
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/test/stand-in-host.mjs',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/server-address.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // Our code goes through Babel, as it does for a phone. SWC reads the libraries many times faster.
  transform: {
    '/node_modules/.+\\.m?js$': swc({
      syntax: 'flow',
      jsx: true,
      components: true,
      enums: true,
    }),
    '/node_modules/.+\\.ts$': swc({ syntax: 'typescript' }),
    '/node_modules/.+\\.tsx$': swc({ syntax: 'typescript', tsx: true }),
    '^.+\\.(js|tsx?)$': [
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
