import { useSyncExternalStore } from 'react';
import { readToday } from '../../core/clock.service';
import { useAppStore } from '../../core/store.hook';
import { useTicking, type Reading } from './ticking.hook';

/** A value read from the app's clock. The component renders again only when it changes. */
export function useClockValue<Value extends Reading>(read: () => Value) {
  // A reply can move the clock between two ticks.
  useSyncExternalStore(useAppStore().subscribe, read);
  return useTicking(read);
}

export const useToday = () => useClockValue(readToday);
