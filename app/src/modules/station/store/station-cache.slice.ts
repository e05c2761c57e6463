import {
  type Board,
  listDepartures,
  type StationDay,
  stationLabel,
  type StationLabel,
} from '@railticket/contract';
import {
  createSlice,
  current,
  weakMapMemoize,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod';
import { stored, unparsedById } from '../../../core/stored-slice.util';
import { type SavedTimetable, withDay } from '../utils/saved-timetable.util';

interface StationCache {
  /** Null until the server has been asked. */
  stations: StationLabel[] | null;
  /** By station id. Storage can be damaged, so they are parsed when read. */
  days: Record<string, unknown>;
  patterns: Record<string, SavedTimetable['patterns']>;
}

const initialState: StationCache = { stations: null, days: {}, patterns: {} };

const parseDays = weakMapMemoize(
  (days: unknown) => z.array(listDepartures.reply).safeParse(days).data ?? [],
);
const timetableOf = weakMapMemoize(
  (days: unknown, patterns: SavedTimetable['patterns'] = {}) => ({
    days: parseDays(days),
    patterns,
  }),
);

/** Drops the timetables of stations that are no longer the rider's. */
function withStations(
  state: StationCache,
  stations: StationLabel[],
): StationCache {
  const kept = <Value>(byId: Record<string, Value>) =>
    Object.fromEntries(
      Object.entries(byId).filter(([id]) =>
        stations.some(one => one.id === id),
      ),
    );
  return { stations, days: kept(state.days), patterns: kept(state.patterns) };
}

const slice = createSlice({
  name: 'stationCache',
  initialState,
  reducers: {
    stationsLoaded: (state, { payload }: PayloadAction<StationLabel[]>) =>
      withStations(current(state), payload),
    boardsLoaded(draft, { payload: boards }: PayloadAction<Board[]>) {
      const state = current(draft);
      const days = { ...state.days };
      const patterns = { ...state.patterns };
      for (const board of boards) {
        if (board.timetable === 'unpublished') {
          // A saved one would only grow more wrong.
          delete days[board.station.id];
        }
        if (board.timetable !== 'unavailable') {
          patterns[board.station.id] = board.patterns;
        }
      }
      const stations = boards.map(board => board.station);
      // What is unchanged keeps its identity, so a poll writes nothing to the disk.
      return replaceEqualDeep(
        state,
        withStations({ ...state, days, patterns }, stations),
      );
    },
    dayLoaded(state, { payload: day }: PayloadAction<StationDay>) {
      const { id } = day.station;
      const { days, patterns } = current(state);
      const saved = withDay(timetableOf(days[id], patterns[id]), day);
      state.days[id] = saved.days;
      state.patterns[id] = saved.patterns;
    },
  },
  selectors: {
    selectMyStations: state => state.stations,
    selectSavedTimetable: (state, id: string): SavedTimetable =>
      timetableOf(state.days[id], state.patterns[id]),
  },
});

export const stationCacheSlice = stored(slice, {
  fields: {
    stations: z.array(stationLabel).nullable(),
    days: unparsedById,
    patterns: z.record(z.string(), z.record(z.string(), z.string())),
  },
});

export const { stationsLoaded, boardsLoaded, dayLoaded } = slice.actions;
export const { selectMyStations, selectSavedTimetable } = slice.selectors;
