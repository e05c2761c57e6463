import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Engine } from './engine';
import { networking } from './networking';

/** What the system holds. It outlasts the app. */
export const newDevice = (platform: 'android' | 'ios', serverUrl: string) => ({
  platform,
  serverUrl,
  online: true,
  storage: new Map<string, string>(),
  keychain: new Map<string, { username: string; password: string }>(),
  /** Each call into a native module, as `Module.method`, with its last arguments. */
  calls: new Map<string, unknown[]>(),
  crashReports: [] as string[],
  /** Native views that the build lacks. */
  missingViews: [] as string[],
});
export type Device = ReturnType<typeof newDevice>;
export type Emit = (event: string, body: unknown) => void;

type Module = Record<string, unknown>;
type Done = (error: null, result?: unknown) => void;
type Entry = { service: string };

const FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
);
const SIZE = { width: 390, height: 844, scale: 1, fontScale: 1 };

const constants = (values: Module) => ({
  ...values,
  getConstants: () => values,
});

/** Every method that `module` does not name answers with `fallback`'s result. */
const lenient = (module: Module, fallback: () => unknown) =>
  new Proxy(module, {
    get: (known, name: string) => known[name] ?? fallback,
  });

function reactNativeModules(device: Device, engine: Engine, emit: Emit) {
  return {
    AccessibilityInfo: {},
    AccessibilityManager: {},
    AppState: constants({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    DeviceEventManager: {},
    DeviceInfo: constants({ Dimensions: { window: SIZE, screen: SIZE } }),
    ExceptionsManager: {},
    I18nManager: constants({ isRTL: false }),
    ImageLoader: {},
    IntentAndroid: { getInitialURL: async () => null },
    KeyboardObserver: {},
    LinkingManager: { getInitialURL: async () => null },
    NativeAnimatedModule: {},
    NativeAnimatedTurboModule: {},
    NativeDOMCxx: {},
    NativeMicrotasksCxx: {
      queueMicrotask: (task: () => void) =>
        queueMicrotask(() => engine.run(task)),
    },
    NativeReactNativeFeatureFlagsCxx: lenient({}, () => undefined),
    Networking: networking(device, emit),
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...(device.platform === 'android'
        ? { Version: 36, Release: '16', Brand: 'google', Model: 'Pixel 9' }
        : { osVersion: '26.0', systemName: 'iOS', interfaceIdiom: 'phone' }),
    }),
    SoundManager: {},
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    StatusBarManager: constants({ HEIGHT: 24 }),
  };
}

function libraryModules(device: Device, engine: Engine) {
  const { storage, keychain } = device;
  const later = (done: Done, result?: unknown) =>
    setImmediate(() => engine.run(() => done(null, result)));
  /** These two put a C++ object into the global scope. No worklet runs. */
  const installs = (name: string) => ({
    installTurboModule() {
      engine.globals[name] = lenient(
        { getStaticFeatureFlag: () => false },
        () => ({}),
      );
      return true;
    },
  });
  const permitted = async () => ({ authorizationStatus: 1 });

  return {
    CaptureProtection: {},
    NotifeeApiModule: {
      getNotificationSettings: permitted,
      requestPermission: permitted,
      getTriggerNotificationIds: async () => [],
      getDisplayedNotifications: async () => [],
    },
    RNCAsyncStorage: {
      multiGet: (keys: string[], done: Done) =>
        later(
          done,
          keys.map(key => [key, storage.get(key) ?? null]),
        ),
      multiSet(pairs: [string, string][], done: Done) {
        pairs.forEach(pair => storage.set(...pair));
        later(done);
      },
      multiRemove(keys: string[], done: Done) {
        keys.forEach(key => storage.delete(key));
        later(done);
      },
    },
    RNCNetInfo: {
      getCurrentState: async () => ({
        type: device.online ? 'cellular' : 'none',
        isConnected: device.online,
      }),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...SIZE },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
    RNGestureHandlerModule: {},
    RNKeychainManager: {
      getGenericPasswordForOptions: async ({ service }: Entry) =>
        keychain.get(service) ?? false,
      async setGenericPasswordForOptions(
        { service }: Entry,
        username: string,
        password: string,
      ) {
        keychain.set(service, { username, password });
        return { service };
      },
      resetGenericPasswordForOptions: async ({ service }: Entry) =>
        keychain.delete(service),
    },
    RNLocalize: {
      getLocales: () => [
        { languageCode: 'ja', countryCode: 'JP', languageTag: 'ja-JP' },
      ],
    },
    RNSModule: {},
    RNShare: { open: async () => ({ success: true }) },
    ReactNativeBlobUtil: {
      ...constants({ CacheDir: '/cache', MainBundleDir: '/app' }),
      readFile: () => readFile(FONT, 'base64'),
    },
    ReactNativeKCKeepAwake: {},
    ReanimatedModule: installs('__reanimatedModuleProxy'),
    WorkletsModule: installs('__workletsModuleProxy'),
  };
}

/**
 * Stand-ins for the native code alone, so that each library's own JavaScript runs.
 * A module that is not listed is absent, and a method that is not listed does nothing.
 */
export function nativeModules(device: Device, engine: Engine, emit: Emit) {
  const modules: Record<string, Module> = {
    ...reactNativeModules(device, engine, emit),
    ...libraryModules(device, engine),
  };
  const noted = (name: string, module: Module) =>
    new Proxy(module, {
      get(known, method: string) {
        const member =
          known[method] ??
          (method === 'getConstants' ? () => ({}) : async () => {});
        return typeof member === 'function'
          ? (...args: unknown[]) => {
              device.calls.set(`${name}.${method}`, args);
              return member(...args);
            }
          : member;
      },
    });
  return Object.fromEntries(
    Object.entries(modules).map(([name, module]) => [
      name,
      noted(name, module),
    ]),
  );
}
