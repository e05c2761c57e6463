import { openStore } from '../src/store/store';

/** Resolves once every slice has been read from the device. */
export async function restoredStore() {
  const { store, persistor } = openStore();
  await new Promise(resolve =>
    persistor.subscribe(
      () => persistor.getState().bootstrapped && resolve(null),
    ),
  );
  return { store, persistor };
}
