import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { soundEntries, stored } from '../../../core/stored-slice.util';

/** An expired pass leaves Home by itself after a month, so old entries are of no use. */
const MOST_KEPT = 50;

/** The expired passes whose cards the rider has put away. */
export const hiddenPassesSlice = stored(
  createSlice({
    name: 'hiddenPasses',
    initialState: { ids: [] as string[] },
    reducers: {
      passHidden(state, { payload: id }: PayloadAction<string>) {
        state.ids = [id, ...state.ids].slice(0, MOST_KEPT);
      },
    },
    selectors: { selectHiddenPassIds: state => state.ids },
  }),
  { fields: { ids: soundEntries(z.string()) } },
);

export const { passHidden } = hiddenPassesSlice.actions;
export const { selectHiddenPassIds } = hiddenPassesSlice.selectors;
