import {
  networkInfo,
  type NetworkInfo,
  searchStations,
} from '@railticket/contract';
import { createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { APP_VERSION } from '../config/version';
import { stored } from './stored-slice.util';

const versioned = z.object({
  version: z.string().nullable(),
  /** An older app dropped the fields that it did not know. */
  readBy: z.string(),
});
const keptNetwork = versioned.extend({ info: networkInfo });
/** As text, parsed when a station is first chosen, which keeps that out of the start. */
const keptStations = versioned.extend({ text: z.string() });

const parseStations = lruMemoize((text = '') => {
  try {
    return searchStations.reply.parse(JSON.parse(text)).stations;
  } catch {
    return undefined;
  }
});

const isCurrent = (
  kept: z.infer<typeof versioned> | null,
  announced: string | null,
) =>
  kept?.readBy === APP_VERSION &&
  (announced === null || announced === kept.version);

interface NetworkState {
  kept: z.infer<typeof keptNetwork> | null;
  stations: z.infer<typeof keptStations> | null;
  /** The version that the server's latest reply named. */
  announced: string | null;
}

const initialState: NetworkState = {
  kept: null,
  stations: null,
  announced: null,
};

const slice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    networkAnnounced(state, { payload }: PayloadAction<string | null>) {
      state.announced = payload;
    },
    networkLoaded(
      state,
      { payload }: PayloadAction<{ info: NetworkInfo; version: string | null }>,
    ) {
      state.kept = { ...payload, readBy: APP_VERSION };
    },
    allStationsLoaded(
      state,
      { payload }: PayloadAction<{ text: string; version: string | null }>,
    ) {
      state.stations = { ...payload, readBy: APP_VERSION };
    },
  },
  selectors: {
    selectNetwork: ({ kept }) => kept?.info,
    selectNetworkIsCurrent: ({ kept, announced }) => isCurrent(kept, announced),
    selectAllStations: ({ stations }) => parseStations(stations?.text),
    selectAllStationsAreCurrent: ({ stations, announced }) =>
      isCurrent(stations, announced),
  },
});

/** The railway's lines, areas, limits and stations, fetched again only when the server names another version. */
export const networkSlice = stored(slice, {
  fields: { kept: keptNetwork.nullable(), stations: keptStations.nullable() },
});

export const { networkAnnounced, networkLoaded, allStationsLoaded } =
  networkSlice.actions;
export const {
  selectNetwork,
  selectNetworkIsCurrent,
  selectAllStations,
  selectAllStationsAreCurrent,
} = networkSlice.selectors;
