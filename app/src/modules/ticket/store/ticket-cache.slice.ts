import type { Ticket } from '@railticket/contract';
import { statusOn } from '@railticket/rules';
import {
  createSelector,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as z from 'zod';
import { phoneConfirmed } from '../../../core/session.slice';
import { stored, unparsedById } from '../../../core/stored-slice.util';
import { readEntry, withVersions } from './stored-ticket.util';

interface TicketCache {
  /** The active tickets by id, as the server sent them. Storage can be edited, so they are parsed when read. */
  tickets: Record<string, unknown>;
  /** The server's list has been read on this phone, so a ticket that is not here yet is news. */
  listed: boolean;
  /** In memory only: every other ticket that the app has heard of since it started. */
  ended: Record<string, Ticket>;
  /** In memory only: the stored copies that failed their check. */
  refusedIds: string[];
}

const initialState: TicketCache = {
  tickets: {},
  listed: false,
  ended: {},
  refusedIds: [],
};

const heldIn = (cache: TicketCache, id: string) =>
  readEntry(cache.tickets[id]) ?? cache.ended[id];

function forget(cache: TicketCache, id: string) {
  delete cache.tickets[id];
  delete cache.ended[id];
  if (cache.refusedIds.includes(id)) {
    cache.refusedIds = cache.refusedIds.filter(other => other !== id);
  }
}

function put(cache: TicketCache, ticket: Ticket) {
  forget(cache, ticket.id);
  (ticket.status === 'active' ? cache.tickets : cache.ended)[ticket.id] =
    ticket;
}

/** A copy of the same version wins, since it is signed afresh. */
const outranks = (ticket: Ticket, held: Ticket | undefined) =>
  !held || ticket.version >= held.version;

export interface ActiveList {
  tickets: Ticket[];
  /** What the store held when the list was asked for. */
  versionsBefore: Record<string, number>;
  today: string;
}

const newestFirst = (a: Ticket, b: Ticket) =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt);

const selectActive = createSelector(
  (cache: TicketCache) => cache.tickets,
  tickets =>
    Object.values(tickets)
      .flatMap(entry => readEntry(entry) ?? [])
      .sort(newestFirst),
);

const selectEnded = createSelector(
  (cache: TicketCache) => cache.ended,
  ended => Object.values(ended).sort(newestFirst),
);

const slice = createSlice({
  name: 'ticketCache',
  initialState,
  reducers: {
    ticketsHeard(cache, { payload }: PayloadAction<Ticket[]>) {
      const before = original(cache)!;
      for (const ticket of payload) {
        if (outranks(ticket, heldIn(before, ticket.id))) {
          put(cache, ticket);
        }
      }
    },

    /**
     * The list has the last word on every ticket that has not changed here since it was
     * asked for. That also mends an edited version, and one from before a restored backup.
     */
    activeListed(cache, { payload }: PayloadAction<ActiveList>) {
      const { tickets, versionsBefore, today } = payload;
      const before = original(cache)!;
      const isUnchanged = (id: string) =>
        heldIn(before, id)?.version === versionsBefore[id];
      for (const id of Object.keys(before.tickets).filter(isUnchanged)) {
        const held = heldIn(before, id);
        forget(cache, id);
        if (held && held.validTo < today) {
          put(cache, {
            ...held,
            status: statusOn(held, today),
            signed: undefined,
          });
        }
      }
      // Staff can withdraw a disruption, so only the list's full refunds stand.
      for (const ticket of Object.values(cache.ended)) {
        delete ticket.fullRefundUntil;
      }
      for (const ticket of tickets) {
        if (
          isUnchanged(ticket.id) ||
          outranks(ticket, heldIn(before, ticket.id))
        ) {
          put(cache, ticket);
        }
      }
      cache.listed = true;
    },

    copyJudged(
      cache,
      { payload }: PayloadAction<{ id: string; genuine: boolean }>,
    ) {
      const { id, genuine } = payload;
      if (cache.refusedIds.includes(id) === genuine) {
        cache.refusedIds = genuine
          ? cache.refusedIds.filter(other => other !== id)
          : [...cache.refusedIds, id];
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(phoneConfirmed, (cache, { payload: phone }) => {
      const moved = phone?.displays === false;
      for (const ticket of moved ? selectActive(original(cache)!) : []) {
        if (ticket.signed) {
          put(cache, { ...ticket, signed: undefined });
        }
      }
    }),
  selectors: {
    /** The active tickets that the rider owns or paid for, newest first. A damaged entry is left out. */
    selectCachedTickets: selectActive,
    selectEndedTickets: selectEnded,
    selectKnownTickets: createSelector(
      [selectActive, selectEnded],
      (active, ended) => [...active, ...ended],
    ),
    selectTicket: heldIn,
    selectListed: cache => cache.listed,
    selectRefusedIds: cache => cache.refusedIds,
  },
});

/** The one home of every ticket that the app knows. Of two copies it keeps the higher version. */
export const ticketCacheSlice = stored(slice, {
  fields: {
    tickets: unparsedById,
    listed: z.boolean(),
  },
  migrations: [withVersions],
});

export const { ticketsHeard, activeListed, copyJudged } =
  ticketCacheSlice.actions;
export const {
  selectCachedTickets,
  selectEndedTickets,
  selectKnownTickets,
  selectTicket,
  selectListed,
  selectRefusedIds,
} = ticketCacheSlice.selectors;
