import { language, type Language } from '@railticket/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { stored } from './stored-slice.util';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  notifications: boolean;
}

const initialState: Preferences = { language: null, notifications: true };

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectPreferences: state => state },
});

/** Settings of the device, which outlast a sign-out. */
export const preferencesSlice = stored(slice, {
  fields: { language: language.nullable(), notifications: z.boolean() },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
