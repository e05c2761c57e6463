import type { ZoneOffsets } from '@railticket/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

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

export const clockSlice = createSlice({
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
    selectZone: state => state.zone,
  },
});

export const { serverTimeSeen, zoneLoaded } = clockSlice.actions;
export const { selectClock, selectZone } = clockSlice.selectors;
