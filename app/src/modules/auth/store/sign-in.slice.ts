import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { accountCleared } from '../../../core/session.slice';
import { stored } from '../../../core/stored-slice.util';

const awaitedCode = z.object({
  purpose: z.enum(['signIn', 'newEmail']),
  email: z.string(),
  /** Lets the same code be sent again after a lost reply. */
  attemptId: z.string(),
  askedMs: z.number(),
});
export type AwaitedCode = z.infer<typeof awaitedCode>;

interface SignInState {
  installId: string | null;
  /** Stored, since the phone may close the app while the rider reads their mail. */
  awaited: AwaitedCode | null;
}

const initialState: SignInState = { installId: null, awaited: null };

const slice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    installNamed(state, { payload }: PayloadAction<string>) {
      state.installId = payload;
    },
    codeAwaited(state, { payload }: PayloadAction<AwaitedCode | null>) {
      state.awaited = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountCleared, state => {
      state.awaited = null;
    }),
  selectors: {
    selectInstallId: state => state.installId,
    selectAwaitedCode: state => state.awaited,
  },
});

export const signInSlice = stored(slice, {
  fields: { installId: z.string().nullable(), awaited: awaitedCode.nullable() },
});

export const { installNamed, codeAwaited } = signInSlice.actions;
export const { selectInstallId, selectAwaitedCode } = signInSlice.selectors;
