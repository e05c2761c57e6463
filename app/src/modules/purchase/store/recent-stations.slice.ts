import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_RECENT = 5;

const initialState: { ids: string[] } = { ids: [] };

export const recentStationsSlice = createSlice({
  name: 'recentStations',
  initialState,
  reducers: {
    stationChosen(state, { payload: id }: PayloadAction<string>) {
      state.ids = [...new Set([id, ...state.ids])].slice(0, MAX_RECENT);
    },
  },
  selectors: { selectRecentStationIds: state => state.ids },
});

export const { stationChosen } = recentStationsSlice.actions;
export const { selectRecentStationIds } = recentStationsSlice.selectors;
