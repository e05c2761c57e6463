import { createSlice } from '@reduxjs/toolkit';

export const recentStationsSlice = createSlice({
  name: 'recentStations',
  initialState: {},
  reducers: {},
});
