import { ticket as ticketSchema, type Ticket } from '@railticket/contract';
import {
  createSelector,
  createSlice,
  weakMapMemoize,
  type PayloadAction,
} from '@reduxjs/toolkit';

interface TicketCache {
  /** By id, as the server sent them. Storage can be edited, so they are parsed when read. */
  tickets: Record<string, unknown>;
}

const initialState: TicketCache = { tickets: {} };

// A new ticket then costs one parse, and leaves the others the same objects.
const parseEntry = weakMapMemoize(
  (entry: unknown) => ticketSchema.safeParse(entry).data ?? [],
);

const newestFirst = (a: Ticket, b: Ticket) =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt);

export const ticketCacheSlice = createSlice({
  name: 'ticketCache',
  initialState,
  reducers: {
    cacheChanged(
      state,
      { payload }: PayloadAction<{ kept: Ticket[]; droppedIds: string[] }>,
    ) {
      const stay = Object.entries(state.tickets).filter(
        ([id]) => !payload.droppedIds.includes(id),
      );
      state.tickets = Object.fromEntries([
        ...stay,
        ...payload.kept.map(ticket => [ticket.id, ticket]),
      ]);
    },
  },
  selectors: {
    selectCachedIds: state => Object.keys(state.tickets),
    /** Unverified. A damaged entry is left out, and costs the others nothing. */
    selectCachedTickets: createSelector(
      (state: TicketCache) => state.tickets,
      tickets =>
        Object.values(tickets)
          .flatMap(entry => parseEntry(entry))
          .sort(newestFirst),
    ),
  },
});

export const { cacheChanged } = ticketCacheSlice.actions;
export const { selectCachedIds, selectCachedTickets } =
  ticketCacheSlice.selectors;
