import { createSlice } from '@reduxjs/toolkit';

export const ticketCacheSlice = createSlice({
  name: 'ticketCache',
  initialState: {},
  reducers: {},
});
