import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { attachStore } from '../core/store-access.service';
import type { RootState } from '../core/store.type';
import { createDeviceStorage } from './device-storage.service';
import { followOtherTabs } from './other-tabs.service';
import { persisted } from './persistence.service';
import { slices } from './slices.constant';

export function openStore() {
  const device = createDeviceStorage();
  const store = configureStore({
    reducer: Object.fromEntries(
      slices.map(({ name, reducer, storage }) => [
        name,
        storage ? persisted(name, reducer, storage, device.storage) : reducer,
      ]),
    ),
    // redux-persist's own actions carry functions, and Immer already freezes the state.
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false }),
  }) as Store as Store<RootState>;
  const persistor = persistStore(store);
  attachStore({
    store,
    save: () => persistor.flush().then(device.finishWrites),
  });
  followOtherTabs({ store, persistor, device });
  return { store, persistor };
}
