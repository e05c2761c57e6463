import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { selectUser } from '../../../core/session.slice';

export type OutboxEntry = { ticketId: string; ownerUserId: string } & (
  | { kind: 'stamp'; usedAt: string }
  | { kind: 'refund'; expectedReturnedYen: number }
);

interface Outbox {
  /** What the server has not answered yet: at most one entry for a ticket. */
  waiting: OutboxEntry[];
}

const initialState: Outbox = { waiting: [] };

export const ticketOutboxSlice = createSlice({
  name: 'ticketOutbox',
  initialState,
  reducers: {
    entryQueued(state, { payload }: PayloadAction<OutboxEntry>) {
      state.waiting.push(payload);
    },
    entryRemoved(state, { payload: ticketId }: PayloadAction<string>) {
      state.waiting = state.waiting.filter(
        entry => entry.ticketId !== ticketId,
      );
    },
  },
  selectors: {
    selectAll: state => state.waiting,
  },
});

export const { entryQueued, entryRemoved } = ticketOutboxSlice.actions;

/** The signed-in rider's entries. Those left by an expired session wait for its owner's return. */
export const selectWaiting = createSelector(
  [ticketOutboxSlice.selectors.selectAll, selectUser],
  (entries, user) =>
    entries.filter(({ ownerUserId }) => ownerUserId === user?.id),
);
