import type { Store, UnknownAction } from '@reduxjs/toolkit';
import { StorageError } from './storage-error.util';
import type { RootState } from './store.type';

interface AttachedStore {
  store: Store<RootState>;
  save: () => Promise<void>;
}

// The store is built from the modules' slices, above them, so it is handed down.
let attached: AttachedStore;

export function attachStore(next: AttachedStore) {
  attached = next;
}

export const select = <Value>(selector: (state: RootState) => Value) =>
  selector(attached.store.getState());

export function dispatch(action: UnknownAction) {
  attached.store.dispatch(action);
}

/** Calls `react` whenever the selected value changes. Gives back a function that stops it. */
export function onChange<Value>(
  selector: (state: RootState) => Value,
  react: (value: Value) => void,
) {
  const { store } = attached;
  let last = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value !== last) {
      last = value;
      react(value);
    }
  });
}

/** Resolves once every change so far is on disk. */
export async function saveStore() {
  try {
    await attached.save();
  } catch (cause) {
    throw new StorageError('The device could not store a change', { cause });
  }
}

/** For what must be on disk before anything is sent. A failed write applies `undo` and throws. */
export async function dispatchDurably(
  action: UnknownAction,
  undo: UnknownAction,
) {
  dispatch(action);
  try {
    await saveStore();
  } catch (error) {
    dispatch(undo);
    throw error;
  }
}
