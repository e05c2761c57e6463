import { validityOn } from '@railticket/rules';
import { useMemo } from 'react';
import { useAppSelector } from '../../../core/store.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import { selectOwnTickets } from '../store/own-tickets.selector';

/** The rider's own tickets and passes that are valid today or later, newest first. Needs no network. */
export function useOwnTickets() {
  const tickets = useAppSelector(selectOwnTickets);
  const today = useToday();
  return useMemo(
    () => tickets.filter(ticket => validityOn(ticket, today) !== 'past'),
    [tickets, today],
  );
}
