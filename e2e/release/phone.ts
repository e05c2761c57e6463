import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Script } from 'node:vm';
import { expect, onTestFinished, vi } from 'vitest';
import { name as appName } from '../../app/app.json';
import { DIST } from '../../scripts/builds.mjs';
import { createEngine } from './engine';
import { nativeModules, type Device, type Emit } from './native-modules';
import { createScreen, textOf, type View } from './screen';

const ERROR_LEVEL = 3;
const ROOT_TAG = 1;

const bundles: Record<string, Script> = {};

function bundleOf(platform: string) {
  const filename = join(DIST, 'phones', `${platform}.js`);
  return (bundles[platform] ??= new Script(readFileSync(filename, 'utf8'), {
    filename,
  }));
}

function isEnabled({ props }: View) {
  const state = (props.accessibilityState ?? {}) as Record<string, boolean>;
  return !state.disabled && !state.busy;
}

/** A cold start of the release bundle. Any error that the app logs or leaves uncaught fails the test. */
export function launch(device: Device) {
  const errors: string[] = [];
  const engine = createEngine(error =>
    errors.push((error as Error).stack ?? String(error)),
  );
  const screen = createScreen();
  const { globals } = engine;
  const emit: Emit = (event, body) =>
    engine.run(() => globals.__rctDeviceEventEmitter.emit(event, body));
  const isBuiltIn = (view: string) => !device.missingViews.includes(view);

  Object.assign(globals, {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    // The gradient is the one view that still comes through the layer for the old architecture.
    RN$LegacyInterop_UIManager_getConstants: () =>
      isBuiltIn('BVLinearGradient')
        ? { BVLinearGradient: { NativeProps: {} } }
        : {},
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: isBuiltIn,
    nativeFabricUIManager: screen.fabric,
    nativeModuleProxy: nativeModules(device, engine, emit),
    nativeLoggingHook: (message: string, level: number) =>
      level === ERROR_LEVEL && errors.push(message),
  });
  onTestFinished(() => {
    engine.stop();
    expect(errors).toEqual([]);
  });
  bundleOf(device.platform).runInContext(globals);
  globals.RN$AppRegistry.runApplication(appName, {
    rootTag: ROOT_TAG,
    initialProps: {},
    fabric: true,
  });

  const waitFor = <Found>(what: string, look: () => Found | undefined) =>
    vi.waitFor(
      () =>
        look() ??
        expect.unreachable(
          `No ${what} with this on screen:\n${screen.frames.at(-1)}`,
        ),
      { timeout: 20_000, interval: 10 },
    );
  const find = (what: string, matches: (view: View) => unknown) =>
    waitFor(what, () => screen.views().findLast(matches));
  const byId = (id: string) => find(id, ({ props }) => props.testID === id);

  return {
    errors,
    frames: screen.frames,
    close: engine.stop,
    byId,
    read: async (id: string) => textOf(await byId(id)),
    see: (text: string) => find(text, ({ props }) => props.text === text),
    tap: async (id: string) => screen.touch(await byId(id)),
    press: async (name: string) =>
      screen.touch(
        await find(
          `control named ${name}`,
          view =>
            view.props.accessible &&
            view.type === 'RCTView' &&
            isEnabled(view) &&
            (view.props.accessibilityLabel === name ||
              textOf(view).split('\n').includes(name)),
        ),
      ),
    fill: async (label: string, text: string) =>
      screen.type(
        await find(
          `field named ${label}`,
          ({ type, props }) =>
            type.includes('TextInput') && props.accessibilityLabel === label,
        ),
        text,
      ),
    /** Waits for a call such as `RNShare.open`, and gives its arguments. */
    called: (method: string) =>
      waitFor(`call of ${method}`, () => device.calls.get(method)),
  };
}

export type Phone = ReturnType<typeof launch>;
