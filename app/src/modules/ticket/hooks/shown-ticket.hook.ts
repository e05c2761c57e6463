import type { Ticket } from '@railticket/contract';
import { selectZone } from '../../../core/clock.slice';
import { useAppSelector } from '../../../core/store.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import type { ShownTicketProps } from '../components/shown-ticket.component';
import { useFace } from '../repositories/face.repository';
import { selectWaiting } from '../store/ticket-outbox.slice';
import { isRefunding, stateOf, withStamp } from '../utils/ticket-state.util';

/**
 * What to draw for one of the rider's own tickets, for `Loaded`; null when this phone has no
 * genuine copy. What the store says beside the signed face can only void it.
 */
export function useShownTicket(ticket: Ticket) {
  const today = useToday();
  const zone = useAppSelector(selectZone);
  const waiting = useAppSelector(selectWaiting);
  const query = useFace(ticket);

  function shown(): ShownTicketProps | null | undefined {
    if (ticket.status !== 'active') {
      const state = isRefunding(ticket, waiting) ? 'refunding' : ticket.status;
      return { state, face: ticket, zone, today };
    }
    const face = ticket.signed ? query.data : null;
    return (
      face && {
        state: stateOf({ ...face, status: 'active' }, waiting, today),
        face: withStamp(face, waiting),
        zone: face.zone,
        today,
      }
    );
  }
  const { error, isPaused, isFetching, refetch } = query;
  return { data: shown(), error, isPaused, isFetching, refetch };
}
