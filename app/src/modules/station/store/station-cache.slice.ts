import { createSlice } from '@reduxjs/toolkit';

export const stationCacheSlice = createSlice({
  name: 'stationCache',
  initialState: {},
  reducers: {},
});
