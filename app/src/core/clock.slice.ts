import { zoneOffsets, type ZoneOffsets } from '@railticket/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { selectNetwork } from './network.slice';
import type { RootState } from './store.type';
import { stored } from './stored-slice.util';

interface ClockState {
  /** The server's clock minus the device's. */
  offsetMs: number;
  lastServerMs: number;
  zone: ZoneOffsets;
}

const initialState: ClockState = {
  offsetMs: 0,
  lastServerMs: 0,
  // The device's own zone, until the railway's is known.
  zone: [{ since: 0, minutes: -new Date().getTimezoneOffset() }],
};

const slice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    serverTimeSeen(
      state,
      { payload }: PayloadAction<{ serverMs: number; offsetMs: number }>,
    ) {
      state.offsetMs = payload.offsetMs;
      state.lastServerMs = payload.serverMs;
    },
    zoneLoaded(state, { payload }: PayloadAction<ZoneOffsets>) {
      state.zone = payload;
    },
  },
  selectors: {
    selectClock: state => state,
  },
});

export const clockSlice = stored(slice, {
  fields: { offsetMs: z.number(), lastServerMs: z.number(), zone: zoneOffsets },
});

export const { serverTimeSeen, zoneLoaded } = clockSlice.actions;
export const { selectClock } = clockSlice.selectors;

/** A stored network is not fetched again, so its zone must serve when this slice's copy is lost. */
export const selectZone = (state: RootState) =>
  selectNetwork(state)?.zone ?? selectClock(state).zone;
