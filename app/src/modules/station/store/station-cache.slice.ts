import { listDepartures, type StationLabel } from '@railticket/contract';
import {
  createSlice,
  weakMapMemoize,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as z from 'zod';

/** A station's timetables of one day and the next. */
const savedDays = z.tuple([listDepartures.reply, listDepartures.reply]);
export type SavedDays = z.output<typeof savedDays>;

const parseDays = weakMapMemoize(
  (stored: unknown) => savedDays.safeParse(stored).data,
);

interface StationCache {
  /** Null until the server has been asked. */
  stations: StationLabel[] | null;
  /** By station id. Storage can be damaged, so they are parsed when read. */
  days: Record<string, unknown>;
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
    selectSavedDays: (state, id: string) => parseDays(state.days[id]),
  },
});

export const { stationsLoaded, daysLoaded } = stationCacheSlice.actions;
export const { selectMyStations, selectSavedDays } =
  stationCacheSlice.selectors;
