import {
  MAX_TICKET_PAGE,
  getTicket,
  listTickets,
  type Ticket,
} from '@railticket/contract';
import { isPass } from '@railticket/rules';
import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../../../config/query-client';
import { send } from '../../../core/api.service';
import { readToday } from '../../../core/clock.service';
import { select } from '../../../core/store-access.service';
import { ticketKeys } from '../repositories/ticket-keys.constant';
import {
  selectFullRefunds,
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

const isKnown = (id: string) =>
  select(state => selectTicket(state, id)) !== undefined;

/**
 * What the list does not tell: why a ticket left it before its last day, and whether a
 * disruption refunds one that ended unused.
 */
function unexplainedIds(before: Ticket[], listed: Ticket[], today: string) {
  const left = before
    .filter(
      ({ id, status }) =>
        status === 'active' && !listed.some(one => one.id === id),
    )
    .filter(
      ticket => !isKnown(ticket.id) || (!ticket.usedAt && !isPass(ticket)),
    )
    .map(({ id }) => id);
  const refundable = Object.entries(select(selectFullRefunds))
    .filter(([id, lastDay]) => today <= lastDay && !isKnown(id))
    .map(([id]) => id);
  return [...left, ...refundable];
}

/** Brings the store up to date, and answers with the number of active tickets. */
export async function syncTickets() {
  const known = select(selectKnownTickets);
  const tickets = await readActiveTickets();
  // A phone that has just signed in learns of every ticket, and none of them is news.
  const arrivals = select(selectListed)
    ? tickets.filter(({ id }) => !isKnown(id))
    : [];
  const today = readToday();
  await storeActiveList({
    tickets,
    versionsBefore: Object.fromEntries(
      known.map(({ id, version }) => [id, version]),
    ),
    today,
  });
  announceGifts(arrivals);
  await Promise.allSettled(
    unexplainedIds(known, tickets, today).map(fetchTicket),
  );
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
