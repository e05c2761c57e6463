import type { Ticket } from '@railticket/contract';
import { readClock } from '../../../core/clock.service';
import { useAppSelector } from '../../../core/store.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import { selectKnownTickets } from '../store/ticket-cache.slice';
import { legsByNeed, tripIdsOf } from '../utils/leg-order.util';

export const useLegs = (tickets: Ticket[]) =>
  legsByNeed(tickets, useToday(), readClock().nowMs);

/** A ticket's whole trip: every id, and those of its tickets that the store holds. */
export function useTrip(ticket: Ticket) {
  const known = useAppSelector(selectKnownTickets).filter(
    ({ status }) => status !== 'pendingPayment' && status !== 'cancelled',
  );
  const ids = tripIdsOf(ticket, known);
  return {
    ids,
    tickets: ids.flatMap(id => known.find(held => held.id === id) ?? []),
  };
}
