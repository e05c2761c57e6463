import { getTicket, listTickets } from '@railticket/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { queryClient } from '../../../config/query-client';
import { send } from '../../../core/api.service';
import { nextMoment, storeTicket } from '../services/ticket-cache.service';
import { syncTickets } from '../services/ticket-sync.service';
import { selectCachedTickets } from '../store/ticket-cache.slice';

const PAST_PAGE = 20;
const RETRY_MS = 15_000;

const ticketKey = (id: string) => ['tickets', 'one', id];

/** The newest tickets that the rider owns or paid for, in any status. */
export const useRecentTickets = () =>
  useQuery({
    queryKey: ['tickets', 'recent'],
    queryFn: async () => (await send(listTickets, { query: {} })).tickets,
  });

/** How the cache's sync stands. The tickets themselves are read from the cache. */
export const useSyncQuery = ({ onlyWatch = false } = {}) =>
  useQuery({
    queryKey: ['tickets', 'sync'],
    queryFn: syncTickets,
    enabled: !onlyWatch,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => state.error !== null && RETRY_MS,
  });

async function readPastPage(cursor: string | undefined) {
  const page = await send(listTickets, {
    query: { view: 'past', limit: PAST_PAGE, cursor },
  });
  for (const ticket of page.tickets) {
    queryClient.setQueryData(ticketKey(ticket.id), ticket);
  }
  return page;
}

export const usePastTickets = (enabled: boolean) =>
  useInfiniteQuery({
    queryKey: ['tickets', 'past'],
    queryFn: ({ pageParam }) => readPastPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.tickets),
    enabled,
  });

async function readTicket(id: string) {
  const moment = nextMoment();
  const ticket = await send(getTicket, { params: { id } });
  if (ticket.status === 'active') {
    await storeTicket(ticket, moment);
  }
  return ticket;
}

/** One ticket, for `Loaded`. An active one always comes from the cache, which hears of refunds. */
export function useTicket(id: string) {
  const cached = useSelector(selectCachedTickets).find(
    ticket => ticket.id === id,
  );
  const { data, error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ticketKey(id),
    queryFn: () => readTicket(id),
    enabled: !cached,
    staleTime: 0,
  });
  const ended = data?.status === 'active' ? undefined : data;
  return { data: cached ?? ended, error, isPaused, isFetching, refetch };
}
