import { networkInfo, type NetworkInfo } from '@railticket/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { APP_VERSION } from '../config/version';
import { stored } from './stored-slice.util';

const keptNetwork = z.object({
  info: networkInfo,
  version: z.string().nullable(),
  /** An older app dropped the fields that it did not know. */
  readBy: z.string(),
});

interface NetworkState {
  kept: z.infer<typeof keptNetwork> | null;
  /** The version that the server's latest reply named. */
  announced: string | null;
}

const initialState: NetworkState = { kept: null, announced: null };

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
  },
  selectors: {
    selectNetwork: ({ kept }) => kept?.info,
    selectNetworkIsCurrent: ({ kept, announced }) =>
      kept?.readBy === APP_VERSION &&
      (announced === null || announced === kept.version),
  },
});

/** The railway's lines, areas and limits, fetched again only when the server names another version. */
export const networkSlice = stored(slice, {
  fields: { kept: keptNetwork.nullable() },
});

export const { networkAnnounced, networkLoaded } = networkSlice.actions;
export const { selectNetwork, selectNetworkIsCurrent } = networkSlice.selectors;
