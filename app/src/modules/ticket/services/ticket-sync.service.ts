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

/** The active tickets, and the ended ones that a disruption refunds in full. */
async function readCurrentTickets(cursor?: string): Promise<Ticket[]> {
  const {
    tickets,
    endedRefundable = [],
    nextCursor,
  } = await send(listTickets, {
    query: { view: 'active', limit: MAX_TICKET_PAGE, cursor },
  });
  const rest = nextCursor ? await readCurrentTickets(nextCursor) : [];
  return [...tickets, ...endedRefundable, ...rest];
}

/** Reads one ticket into the store, and answers with its version. */
export async function fetchTicket(id: string) {
  const ticket = await send(getTicket, { params: { id } });
  await storeTickets([ticket]);
  return ticket.version;
}

const isKnown = (id: string) =>
  select(state => selectTicket(state, id)) !== undefined;

const isActive = ({ status }: Ticket) => status === 'active';

/** Brings the store up to date, and answers with the number of active tickets. */
export async function syncTickets() {
  const known = select(selectKnownTickets);
  const tickets = await readCurrentTickets();
  const active = tickets.filter(isActive);
  // A phone that has just signed in learns of every ticket, and none of them is news.
  const arrivals = select(selectListed)
    ? active.filter(({ id }) => !isKnown(id))
    : [];
  await storeActiveList({
    tickets,
    versionsBefore: Object.fromEntries(
      known.map(({ id, version }) => [id, version]),
    ),
    today: readToday(),
  });
  announceGifts(arrivals);
  // The list does not tell why a ticket left it before its last day.
  const left = known.filter(ticket => isActive(ticket) && !isKnown(ticket.id));
  await Promise.allSettled(left.map(({ id }) => fetchTicket(id)));
  return active.length;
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
