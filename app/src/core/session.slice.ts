import type { User } from '@railticket/contract';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

/** Empties every slice that belongs to an account. */
export const accountCleared = createAction('accountCleared');

interface SessionState {
  user: User | null;
  /** The server no longer knows the token. The account's cached tickets stay. */
  expired: boolean;
}

const initialState: SessionState = { user: null, expired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userConfirmed: (_state, { payload }: PayloadAction<User>) => ({
      user: payload,
      expired: false,
    }),
    sessionExpired(state) {
      state.expired = state.user !== null;
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectSessionExpired: state => state.expired,
  },
});

export const { userConfirmed, sessionExpired } = sessionSlice.actions;
export const { selectUser, selectSessionExpired } = sessionSlice.selectors;
