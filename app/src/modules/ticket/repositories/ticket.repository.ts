import { listTickets } from '@railticket/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { storeTickets } from '../services/ticket-cache.service';
import { syncQuery } from '../services/ticket-sync.service';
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
