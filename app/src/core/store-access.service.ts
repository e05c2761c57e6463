import type { Store, UnknownAction } from '@reduxjs/toolkit';

interface AttachedStore {
  store: Store;
  save: () => Promise<void>;
}

// The store is built from the modules' slices, above them, so it is handed down.
let attached: AttachedStore;

export function attachStore(next: AttachedStore) {
  attached = next;
}

export const select = <State, Value>(selector: (state: State) => Value) =>
  selector(attached.store.getState());

export function dispatch(action: UnknownAction) {
  attached.store.dispatch(action);
}

export class StorageError extends Error {}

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
