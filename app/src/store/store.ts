import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { clockSlice } from '../core/clock.slice';
import { preferencesSlice } from '../core/preferences.slice';
import { accountCleared, sessionSlice } from '../core/session.slice';
import { attachStore } from '../core/store-access.service';
import { pendingPurchaseSlice } from '../modules/payment/store/pending-purchase.slice';
import { recentStationsSlice } from '../modules/purchase/store/recent-stations.slice';
import { stationCacheSlice } from '../modules/station/store/station-cache.slice';
import { ticketCacheSlice } from '../modules/ticket/store/ticket-cache.slice';
import { ticketOutboxSlice } from '../modules/ticket/store/ticket-outbox.slice';
import { createDeviceStorage } from './device-storage.service';
import { followOtherTabs } from './other-tabs.service';
import { persisted } from './persistence.service';

interface StoredSlice {
  name: string;
  reducer: Reducer;
}

const deviceSlices: StoredSlice[] = [
  clockSlice,
  preferencesSlice,
  ticketOutboxSlice,
];

const accountSlices: StoredSlice[] = [
  sessionSlice,
  ticketCacheSlice,
  pendingPurchaseSlice,
  recentStationsSlice,
  stationCacheSlice,
];

const clearedWithAccount = ({ name, reducer }: StoredSlice): StoredSlice => ({
  name,
  reducer: (state, action) =>
    reducer(accountCleared.match(action) ? undefined : state, action),
});

export function openStore() {
  const device = createDeviceStorage();
  const { storage, finishWrites } = device;
  const slices = [...deviceSlices, ...accountSlices.map(clearedWithAccount)];
  const store = configureStore({
    reducer: Object.fromEntries(
      slices.map(({ name, reducer }) => [
        name,
        persisted(name, reducer, storage),
      ]),
    ),
    // redux-persist's own actions carry functions.
    middleware: defaults => defaults({ serializableCheck: false }),
  });
  const persistor = persistStore(store);
  attachStore({ store, save: () => persistor.flush().then(finishWrites) });
  followOtherTabs({ store, persistor, device });
  return { store, persistor };
}
