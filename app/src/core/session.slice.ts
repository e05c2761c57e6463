import {
  phone,
  uuid,
  type Phone,
  type SessionEnd,
  type User,
} from '@railticket/contract';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as z from 'zod';
import { stored } from './stored-slice.util';

/** Empties every slice that belongs to an account. */
export const accountCleared = createAction('accountCleared');

type Revocation = Exclude<SessionEnd, 'expired'>;

interface SessionState {
  user: User | null;
  /** Null until the server has said; the phone then counts as the display phone. */
  phone: Phone | null;
  /** The server no longer knows the token. The account's cached tickets stay. */
  expired: boolean;
  /** Why the last account left this phone, if the rider did not sign out here. */
  revoked: Revocation | null;
  /** A choice of auto-display that the server has not confirmed. It overrules the server's. */
  unsentAutoShow: boolean | null;
}

const initialState: SessionState = {
  user: null,
  phone: null,
  expired: false,
  revoked: null,
  unsentAutoShow: null,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userConfirmed(state, { payload }: PayloadAction<User>) {
      const autoShowPass = state.unsentAutoShow ?? payload.autoShowPass;
      state.user = { ...payload, autoShowPass };
      state.expired = false;
      state.revoked = null;
    },
    phoneConfirmed(state, { payload }: PayloadAction<Phone | null>) {
      state.phone = payload;
    },
    sessionExpired(state) {
      state.expired = state.user !== null;
    },
    /** Follows `accountCleared`. */
    sessionRevoked(
      state,
      { payload }: PayloadAction<{ reason: Revocation; userId: string }>,
    ) {
      state.revoked = payload.reason;
    },
    autoShowChosen(state, { payload }: PayloadAction<boolean>) {
      if (state.user) {
        state.user.autoShowPass = payload;
        state.unsentAutoShow = payload;
      }
    },
    autoShowSent(state, { payload }: PayloadAction<boolean>) {
      if (state.unsentAutoShow === payload) {
        state.unsentAutoShow = null;
      }
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectPhone: state => state.phone,
    selectShownElsewhere: state => state.phone?.displays === false,
    selectSessionExpired: state => state.expired,
    selectRevocation: state => state.revoked,
    selectUnsentAutoShow: state => state.unsentAutoShow,
  },
});

export const sessionSlice = stored(slice, {
  fields: {
    // Tickets need only the id, and the next refresh mends the rest.
    user: z.looseObject({ id: uuid }).nullable(),
    phone: phone.nullable(),
    expired: z.boolean(),
    revoked: z.enum(['signedOut', 'deleted']).nullable(),
    unsentAutoShow: z.boolean().nullable(),
  },
});

export const {
  userConfirmed,
  phoneConfirmed,
  sessionExpired,
  sessionRevoked,
  autoShowChosen,
  autoShowSent,
} = sessionSlice.actions;
export const {
  selectUser,
  selectPhone,
  selectShownElsewhere,
  selectSessionExpired,
  selectRevocation,
  selectUnsentAutoShow,
} = sessionSlice.selectors;
