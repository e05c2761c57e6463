import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../core/session.slice';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useOwnTickets } from '../../ticket/hooks/own-tickets.hook';
import { useRenewals } from '../repositories/pass.repository';
import { heldPasses } from '../utils/held-pass.util';

export function useHeldPasses() {
  const userId = useSelector(selectUser)?.id;
  const today = useToday();
  const tickets = useOwnTickets();
  const renewals = useRenewals().data;
  return useMemo(
    () => heldPasses(tickets, renewals ?? [], userId, today),
    [tickets, renewals, userId, today],
  );
}
