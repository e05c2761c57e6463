import {
  MAX_TICKET_PAGE,
  getTicket,
  listTickets,
  type Ticket,
} from '@railticket/contract';
import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../../../config/query-client';
import { send } from '../../../core/api.service';
import { readToday } from '../../../core/clock.service';
import { select } from '../../../core/store-access.service';
import { ticketKeys } from '../repositories/ticket-keys.constant';
import {
  selectKnownTickets,
  selectListed,
  selectTicket,
} from '../store/ticket-cache.slice';
import { announceGifts } from './gift.service';
import { storeActiveList, storeTickets } from './ticket-cache.service';

async function readActiveTickets(cursor?: string): Promise<Ticket[]> {
  const { tickets, nextCursor } = await send(listTickets, {
    query: { view: 'active', limit: MAX_TICKET_PAGE, cursor },
  });
  return nextCursor
    ? [...tickets, ...(await readActiveTickets(nextCursor))]
    : tickets;
}

/** Reads one ticket into the store, and answers with its version. */
export async function fetchTicket(id: string) {
  const ticket = await send(getTicket, { params: { id } });
  await storeTickets([ticket]);
  return ticket.version;
}

const isKnown = ({ id }: Ticket) =>
  select(state => selectTicket(state, id)) !== undefined;

/** Brings the store up to date, and answers with the number of active tickets. */
export async function syncTickets() {
  const known = select(selectKnownTickets);
  const tickets = await readActiveTickets();
  // A phone that has just signed in learns of every ticket, and none of them is news.
  const arrivals = select(selectListed)
    ? tickets.filter(ticket => !isKnown(ticket))
    : [];
  await storeActiveList({
    tickets,
    versionsBefore: Object.fromEntries(
      known.map(({ id, version }) => [id, version]),
    ),
    today: readToday(),
  });
  announceGifts(arrivals);
  // These left the list before their last day. They are gone already; this learns why.
  const vanished = known.filter(ticket => !isKnown(ticket));
  await Promise.allSettled(vanished.map(({ id }) => fetchTicket(id)));
  return tickets.length;
}

/** How the sync stands. The tickets themselves are read from the store. */
export const syncQuery = queryOptions({
  queryKey: ticketKeys.sync,
  queryFn: syncTickets,
});

/** Syncs now, unless a sync is under way. Never fails, and nothing need wait for it. */
export const refreshTickets = () =>
  queryClient.prefetchQuery({ ...syncQuery, staleTime: 0 });

/** For when the server has shown that the store is behind: a sync under way may be too. */
export const resyncTickets = () =>
  queryClient.invalidateQueries({ queryKey: ticketKeys.sync });
