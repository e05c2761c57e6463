import { useSyncExternalStore } from 'react';
import { readToday } from '../../core/clock.service';
import { useAppStore } from '../../core/store.hook';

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

/** A value read from the app's clock. The component renders again only when it changes. */
export function useClockValue<Value extends string | number | boolean>(
  read: () => Value,
) {
  // A reply can move the clock between two ticks.
  useSyncExternalStore(useAppStore().subscribe, read);
  return useSyncExternalStore(subscribe, read);
}

export const useToday = () => useClockValue(readToday);
