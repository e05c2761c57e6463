import { createContext, runInContext } from 'node:vm';

/** What a bare V8 context has and Hermes lacks. It has no `crypto`, `Buffer` or `TextDecoder` to begin with. */
const NOT_IN_HERMES = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Atomics',
  'FinalizationRegistry',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
  'SharedArrayBuffer',
  'WebAssembly',
  'console',
];
const FRAME_MS = 16;

type Task = (...args: unknown[]) => void;

/** A JavaScript world with no more in it than a phone gives a bundle. */
export function createEngine(onUncaught: (error: unknown) => void) {
  const timers = new Map<number, NodeJS.Timeout>();
  let lastId = 0;
  let stopped = false;

  /** Calls into the app, as the system does. */
  function run(task: () => void) {
    try {
      if (!stopped) {
        task();
      }
    } catch (error) {
      onUncaught(error);
    }
  }
  const timer =
    (start: (task: Task, ms: number) => NodeJS.Timeout) =>
    (task: Task, ms = 0, ...args: unknown[]) => {
      timers.set(++lastId, start(() => run(() => task(...args)), ms).unref());
      return lastId;
    };
  const clear = (id: number) => clearTimeout(timers.get(id));

  const globals = createContext({
    TextEncoder,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true },
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    requestAnimationFrame: (task: Task) =>
      timer(setTimeout)(() => task(performance.now()), FRAME_MS),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
    nativePerformanceNow: () => performance.now(),
  });
  runInContext(NOT_IN_HERMES.map(name => `delete ${name}`).join(), globals);

  return {
    globals,
    run,
    stop() {
      stopped = true;
      timers.forEach(running => clearTimeout(running));
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
