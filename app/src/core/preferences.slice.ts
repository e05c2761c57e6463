import type { Language } from '@railticket/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  notifications: boolean;
}

const initialState: Preferences = { language: null, notifications: true };

/** Settings of the device, which outlast a sign-out. */
export const preferencesSlice = createSlice({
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

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
