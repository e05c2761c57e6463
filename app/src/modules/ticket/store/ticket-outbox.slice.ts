import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type OutboxEntry = { ticketId: string } & (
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
    selectWaiting: state => state.waiting,
  },
});

export const { entryQueued, entryRemoved } = ticketOutboxSlice.actions;
export const { selectWaiting } = ticketOutboxSlice.selectors;
