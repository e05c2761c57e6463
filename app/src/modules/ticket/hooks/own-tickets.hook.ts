import { validityOn } from '@railticket/rules';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useToday } from '../../../shared/hooks/clock.hook';
import { selectOwnTickets } from '../store/own-tickets.selector';

/** The rider's own tickets and passes that are valid today or later, newest first. Needs no network. */
export function useOwnTickets() {
  const tickets = useSelector(selectOwnTickets);
  const today = useToday();
  return useMemo(
    () => tickets.filter(ticket => validityOn(ticket, today) !== 'past'),
    [tickets, today],
  );
}
