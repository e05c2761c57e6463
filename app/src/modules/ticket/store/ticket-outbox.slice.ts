import { instant, uuid, yen } from '@railticket/contract';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as z from 'zod';
import {
  selectUser,
  sessionRevoked,
  userConfirmed,
} from '../../../core/session.slice';
import { soundEntries, stored } from '../../../core/stored-slice.util';

const ownTicket = z.object({ ticketId: uuid, ownerUserId: uuid });
const outboxEntry = z.discriminatedUnion('kind', [
  ownTicket.extend({ kind: z.literal('stamp'), usedAt: instant }),
  ownTicket.extend({ kind: z.literal('refund'), expectedReturnedYen: yen }),
]);
export type OutboxEntry = z.infer<typeof outboxEntry>;

interface Outbox {
  /** What the server has not answered yet: at most one entry for a ticket. */
  waiting: OutboxEntry[];
  /** The account that signed this phone out from elsewhere, until the server has heard that its tickets are gone. */
  releaseOwedFor: string | null;
}

const initialState: Outbox = { waiting: [], releaseOwedFor: null };

const slice = createSlice({
  name: 'ticketOutbox',
  initialState,
  reducers: {
    entriesQueued(state, { payload }: PayloadAction<OutboxEntry[]>) {
      state.waiting.push(...payload);
    },
    entriesRemoved(state, { payload }: PayloadAction<OutboxEntry[]>) {
      state.waiting = state.waiting.filter(
        ({ ticketId }) => !payload.some(gone => gone.ticketId === ticketId),
      );
    },
    releaseAnswered(state) {
      state.releaseOwedFor = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionRevoked, (state, { payload: { reason, userId } }) => {
        const signedOut = reason === 'signedOut';
        state.releaseOwedFor = signedOut ? userId : null;
        // A refund must not go out by surprise when its owner next signs in.
        state.waiting = state.waiting.filter(
          ({ ownerUserId, kind }) =>
            ownerUserId !== userId || (signedOut && kind === 'stamp'),
        );
      })
      .addCase(userConfirmed, state => {
        state.releaseOwedFor = null;
      }),
  selectors: {
    selectEveryEntry: state => state.waiting,
    selectReleaseOwedFor: state => state.releaseOwedFor,
  },
});

/** Outlasts a sign-out, so that no stamp is lost. */
export const ticketOutboxSlice = stored(slice, {
  fields: {
    waiting: soundEntries(outboxEntry),
    releaseOwedFor: uuid.nullable(),
  },
});

export const { entriesQueued, entriesRemoved, releaseAnswered } =
  ticketOutboxSlice.actions;
export const { selectEveryEntry, selectReleaseOwedFor } =
  ticketOutboxSlice.selectors;

/** The signed-in rider's entries. Those left by an expired session wait for its owner's return. */
export const selectWaiting = createSelector(
  [selectEveryEntry, selectUser],
  (entries, user) =>
    entries.filter(({ ownerUserId }) => ownerUserId === user?.id),
);
