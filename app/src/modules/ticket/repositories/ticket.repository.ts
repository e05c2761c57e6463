import { listTickets } from '@railticket/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { useAppSelector } from '../../../core/store.hook';
import { storeTickets } from '../services/ticket-cache.service';
import { fetchTicket, syncQuery } from '../services/ticket-sync.service';
import { selectTicket } from '../store/ticket-cache.slice';
import { ticketKeys } from './ticket-keys.constant';

// These queries say how a read stands. What they read goes to the ticket store.

const PAST_PAGE = 20;

export const useSyncQuery = () => useQuery(syncQuery);

async function readPastPage(cursor: string | undefined) {
  const { tickets, nextCursor } = await send(listTickets, {
    query: { view: 'past', limit: PAST_PAGE, cursor },
  });
  await storeTickets(tickets);
  return { nextCursor };
}

export const usePastPages = (enabled: boolean) =>
  useInfiniteQuery({
    queryKey: ticketKeys.past,
    queryFn: ({ pageParam }) => readPastPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled,
  });

/** One ticket, for `Loaded`. The sync keeps an active one up to date; any other is read again when a screen asks. */
export function useTicket(id: string) {
  const ticket = useAppSelector(state => selectTicket(state, id));
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ticketKeys.one(id),
    queryFn: () => fetchTicket(id),
    enabled: ticket?.status !== 'active',
    staleTime: 0,
  });
  return { data: ticket, error, isPaused, isFetching, refetch };
}
