import type { Ticket } from '@railticket/contract';
import { refundRefusal } from '@railticket/rules';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../core/session.slice';
import { useToday } from '../../../shared/hooks/clock.hook';
import { selectWaiting } from '../store/ticket-outbox.slice';
import { stampOf, stateOf } from '../utils/ticket-state.util';

type Facts = Parameters<typeof stateOf>[0] & Pick<Ticket, 'id' | 'ownerUserId'>;

/** How a ticket stands for this rider today, and what they may do with it. */
export function useTicketStanding(ticket: Facts) {
  const today = useToday();
  const own = useSelector(selectUser)?.id === ticket.ownerUserId;
  const waiting = useSelector(selectWaiting).find(
    entry => entry.ticketId === ticket.id,
  );
  const state = stateOf(ticket, waiting, today);
  const usedAt = stampOf(ticket, waiting);
  const refusal = refundRefusal(
    { ...ticket, kind: ticket.selection.kind, usedAt },
    today,
  );
  const refundable = own && state !== 'refunding' && !refusal;
  return { today, own, state, usedAt, refundable };
}
