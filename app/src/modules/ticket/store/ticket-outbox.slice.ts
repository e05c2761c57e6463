import { createSlice } from '@reduxjs/toolkit';

export const ticketOutboxSlice = createSlice({
  name: 'ticketOutbox',
  initialState: {},
  reducers: {},
});
