import { useQuery } from '@tanstack/react-query';
import { useAppSelector } from '../../../core/store.hook';
import { ticketKeys } from '../repositories/ticket-keys.constant';
import { fetchTicket } from '../services/ticket-sync.service';
import { selectTicket } from '../store/ticket-cache.slice';

/** The ticket that a route names, for `Loaded`. The sync keeps an active one up to date; any other is read again. */
export function useOpenedTicket(id: string) {
  const ticket = useAppSelector(state => selectTicket(state, id));
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ticketKeys.one(id),
    queryFn: () => fetchTicket(id),
    enabled: ticket?.status !== 'active',
    staleTime: 0,
  });
  return { data: ticket, error, isPaused, isFetching, refetch };
}
