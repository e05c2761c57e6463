import { useSyncExternalStore } from 'react';

const TICK_MS = 250;
const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  listeners.add(listener);
  ticker ??= setInterval(() => listeners.forEach(notify => notify()), TICK_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(ticker);
      ticker = undefined;
    }
  };
}

export type Reading = string | number | boolean;

/** A value that changes with time. The component renders again only when it does. */
export const useTicking = <Value extends Reading>(read: () => Value) =>
  useSyncExternalStore(subscribe, read);
