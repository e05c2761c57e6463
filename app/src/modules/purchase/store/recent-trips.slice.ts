import type { Ticket } from '@railticket/contract';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { soundEntries, stored } from '../../../core/stored-slice.util';
import {
  recentTrip,
  withTickets,
  type RecentTrip,
} from '../utils/recent-trip.util';

interface RecentTrips {
  trips: RecentTrip[];
  /** The past tickets have been read once on this phone. */
  seeded: boolean;
}

const initialState: RecentTrips = { trips: [], seeded: false };

/** Kept on the device, so that Buy again needs no call when the app opens. */
export const recentTripsSlice = stored(
  createSlice({
    name: 'recentTrips',
    initialState,
    reducers: {
      ticketsNoted(state, { payload }: PayloadAction<Ticket[]>) {
        state.trips = withTickets(original(state)!.trips, payload);
      },
      pastTicketsRead(state, { payload }: PayloadAction<Ticket[]>) {
        state.trips = withTickets(original(state)!.trips, payload);
        state.seeded = true;
      },
      riderUnlinked(state, { payload: riderId }: PayloadAction<string>) {
        state.trips = state.trips.filter(trip => trip.ownerUserId !== riderId);
      },
    },
    selectors: { selectRecentTrips: state => state },
  }),
  { fields: { trips: soundEntries(recentTrip), seeded: z.boolean() } },
);

export const { ticketsNoted, pastTicketsRead, riderUnlinked } =
  recentTripsSlice.actions;
export const { selectRecentTrips } = recentTripsSlice.selectors;
