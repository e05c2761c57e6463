import type { Ticket } from '@railticket/contract';
import { refundRefusal } from '@railticket/rules';
import { selectUser } from '../../../core/session.slice';
import { useAppSelector } from '../../../core/store.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import { selectRefusedIds } from '../store/ticket-cache.slice';
import { selectWaiting } from '../store/ticket-outbox.slice';
import {
  isRideable,
  stateOf,
  withStamp,
  type TicketState,
} from '../utils/ticket-state.util';

/** A ticket that would be good, but of which this phone has no signed copy, or none that passes its check. */
export type ListedState = TicketState | 'elsewhere' | 'unverified';

export interface Standing {
  /** With its stamp, sent or not. */
  ticket: Ticket;
  own: boolean;
  state: ListedState;
  refundable: boolean;
  /** The last day of a disruption's full refund, while it can be had. */
  fullRefundUntil?: string;
}

/** Tells how a ticket stands for this rider today, and what they may do with it. */
export function useStandingOf() {
  const today = useToday();
  const userId = useAppSelector(selectUser)?.id;
  const waiting = useAppSelector(selectWaiting);
  const refusedIds = useAppSelector(selectRefusedIds);

  function listedState(ticket: Ticket): ListedState {
    const state = stateOf(ticket, waiting, today);
    if (!isRideable(state) && state !== 'upcoming') {
      return state;
    }
    if (refusedIds.includes(ticket.id)) {
      return 'unverified';
    }
    return ticket.ownerUserId === userId && !ticket.signed
      ? 'elsewhere'
      : state;
  }

  return (held: Ticket): Standing => {
    const ticket = withStamp(held, waiting);
    const own = ticket.ownerUserId === userId;
    const state = listedState(ticket);
    const open = own && state !== 'refunding' && state !== 'refunded';
    const { fullRefundUntil, usedAt } = ticket;
    const inFull = open && !usedAt && today <= (fullRefundUntil ?? '');
    return {
      ticket,
      own,
      // An unstamped one-way ticket ends as "used", which this one was not.
      state: inFull && state === 'used' ? 'expired' : state,
      refundable: inFull || (open && !refundRefusal(ticket, today)),
      fullRefundUntil: inFull ? fullRefundUntil! : undefined,
    };
  };
}
