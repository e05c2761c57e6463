import type { StationDay, StationLabel } from '@railticket/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A station's timetables of one day and the next. */
export type SavedDays = [StationDay, StationDay];

interface StationCache {
  /** Null until the server has been asked. */
  stations: StationLabel[] | null;
  days: Record<string, SavedDays>;
}

const initialState: StationCache = { stations: null, days: {} };

export const stationCacheSlice = createSlice({
  name: 'stationCache',
  initialState,
  reducers: {
    stationsLoaded(state, { payload }: PayloadAction<StationLabel[]>) {
      state.stations = payload;
      for (const id of Object.keys(state.days)) {
        if (!payload.some(station => station.id === id)) {
          delete state.days[id];
        }
      }
    },
    daysLoaded(state, { payload }: PayloadAction<SavedDays>) {
      state.days[payload[0].station.id] = payload;
    },
  },
  selectors: {
    selectMyStations: state => state.stations,
    selectSavedDays: state => state.days,
  },
});

export const { stationsLoaded, daysLoaded } = stationCacheSlice.actions;
export const { selectMyStations, selectSavedDays } =
  stationCacheSlice.selectors;
