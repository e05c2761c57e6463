import { refusal, soldItem } from '@railticket/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { soundEntries, stored } from '../../../core/stored-slice.util';
import { entriesQueued } from './ticket-outbox.slice';

const lateRefusal = z.object({
  ticketId: z.string(),
  kind: z.enum(['stamp', 'refund']),
  item: soldItem.optional(),
  refusal: refusal.pick({ code: true, details: true }),
});
export type LateRefusal = z.infer<typeof lateRefusal>;

const initialState = { unread: [] as LateRefusal[] };

const without = (refusals: LateRefusal[], ticketIds: string[]) =>
  refusals.filter(({ ticketId }) => !ticketIds.includes(ticketId));

const slice = createSlice({
  name: 'ticketRefusals',
  initialState,
  reducers: {
    refusalHeard(state, { payload }: PayloadAction<LateRefusal>) {
      state.unread = [...without(state.unread, [payload.ticketId]), payload];
    },
    refusalRead(state, { payload: ticketId }: PayloadAction<string>) {
      state.unread = without(state.unread, [ticketId]);
    },
  },
  extraReducers: builder =>
    builder.addCase(entriesQueued, (state, { payload }) => {
      const triedAgain = payload.map(({ ticketId }) => ticketId);
      state.unread = without(state.unread, triedAgain);
    }),
  selectors: { selectLateRefusals: state => state.unread },
});

/** Stamps and refunds that the server refused. Each stays until the rider dismisses it or tries again. */
export const ticketRefusalSlice = stored(slice, {
  fields: { unread: soundEntries(lateRefusal) },
});

export const { refusalHeard, refusalRead } = ticketRefusalSlice.actions;
export const { selectLateRefusals } = ticketRefusalSlice.selectors;
