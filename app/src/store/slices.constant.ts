import type { Reducer } from '@reduxjs/toolkit';
import { appUpdateSlice } from '../core/app-update.slice';
import { clockSlice } from '../core/clock.slice';
import { keptRepliesSlice } from '../core/kept-replies.slice';
import { networkSlice } from '../core/network.slice';
import { preferencesSlice } from '../core/preferences.slice';
import { accountCleared, sessionSlice } from '../core/session.slice';
import type { SliceStorage } from '../core/stored-slice.util';
import { signInSlice } from '../modules/auth/store/sign-in.slice';
import { draftSlice } from '../modules/draft/store/draft.slice';
import { hiddenPassesSlice } from '../modules/pass/store/hidden-passes.slice';
import { pendingPurchaseSlice } from '../modules/payment/store/pending-purchase.slice';
import { recentStationsSlice } from '../modules/purchase/store/recent-stations.slice';
import { recentTripsSlice } from '../modules/purchase/store/recent-trips.slice';
import { stationCacheSlice } from '../modules/station/store/station-cache.slice';
import { ticketCacheSlice } from '../modules/ticket/store/ticket-cache.slice';
import { ticketOutboxSlice } from '../modules/ticket/store/ticket-outbox.slice';
import { ticketRefusalSlice } from '../modules/ticket/store/ticket-refusal.slice';

/** These outlast a sign-out. */
const deviceSlices = [
  appUpdateSlice,
  clockSlice,
  networkSlice,
  preferencesSlice,
  signInSlice,
  ticketOutboxSlice,
] as const;

/** These are emptied when their account leaves the device. */
const accountSlices = [
  sessionSlice,
  keptRepliesSlice,
  ticketCacheSlice,
  ticketRefusalSlice,
  draftSlice,
  hiddenPassesSlice,
  pendingPurchaseSlice,
  recentStationsSlice,
  recentTripsSlice,
  stationCacheSlice,
] as const;

type AppSlice = (typeof deviceSlices | typeof accountSlices)[number];
type States = {
  [Slice in AppSlice as Slice['name']]: ReturnType<Slice['getInitialState']>;
};

declare module '../core/store.type' {
  interface RootState extends States {}
}

interface AnySlice {
  name: string;
  reducer: Reducer;
  storage?: SliceStorage;
}

const clearedWithAccount = (slice: AnySlice): AnySlice => ({
  ...slice,
  reducer: (state, action) =>
    slice.reducer(accountCleared.match(action) ? undefined : state, action),
});

export const slices: AnySlice[] = [
  ...deviceSlices,
  ...accountSlices.map(clearedWithAccount),
];
