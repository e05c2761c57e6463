import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { soundEntries, stored } from '../../../core/stored-slice.util';

const MAX_RECENT = 5;

const initialState: { ids: string[] } = { ids: [] };

export const recentStationsSlice = stored(
  createSlice({
    name: 'recentStations',
    initialState,
    reducers: {
      stationChosen(state, { payload: id }: PayloadAction<string>) {
        state.ids = [...new Set([id, ...state.ids])].slice(0, MAX_RECENT);
      },
    },
    selectors: { selectRecentStationIds: state => state.ids },
  }),
  { fields: { ids: soundEntries(z.string()) } },
);

export const { stationChosen } = recentStationsSlice.actions;
export const { selectRecentStationIds } = recentStationsSlice.selectors;
