// Stand-ins for native code: each library's own where it publishes one.
jest.mock('@notifee/react-native', () => {
  const notifee = jest.requireActual('@notifee/react-native/jest-mock');
  // Otherwise every launch looks like a tap on a notification.
  notifee.default.getInitialNotification.mockResolvedValue(null);
  return notifee;
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(() => ({ languageTag: 'en', isRTL: false })),
}));
jest.mock('react-native-keychain', () =>
  jest.requireActual('./native/keychain'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-capture-protection', () => ({
  ...jest.requireActual(
    'react-native-capture-protection/jest/capture-protection-mock',
  ),
  // The library's stand-in leaves out its event types.
  ...jest.requireActual(
    '../../node_modules/react-native-capture-protection/src/type',
  ),
}));
jest.mock('react-native-blob-util', () =>
  jest.requireActual('./native/blob-util'),
);
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(async () => ({ success: true, message: '' })) },
}));

// React takes a stack trace for each element, to word its warnings, until this count is high.
Object.defineProperty(
  jest.requireActual('react')
    .__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);
