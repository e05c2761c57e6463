import type { Ticket } from '@railticket/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { readClock } from '../../../core/clock.service';
import { selectZone } from '../../../core/clock.slice';
import { useAppSelector } from '../../../core/store.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import type { ShownTicketProps } from '../components/shown-ticket.component';
import { useFace } from '../repositories/face.repository';
import { selectWaiting } from '../store/ticket-outbox.slice';
import { isPaired, type HeldLeg } from '../utils/leg-order.util';
import { isRefunding, stateOf, withStamp } from '../utils/ticket-state.util';

function useInView() {
  const onTop = useIsFocused();
  const inFront = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return onTop && inFront;
}

/**
 * What to draw for one of the rider's own tickets, for `Loaded`; null when this phone has no
 * genuine copy. What the store says beside the signed face can only void it.
 */
export function useShownTicket(ticket: Ticket, leg: HeldLeg | undefined) {
  const today = useToday();
  const zone = useAppSelector(selectZone);
  const waiting = useAppSelector(selectWaiting);
  const query = useFace(ticket);
  const paired = isPaired(ticket, leg?.tickets ?? [], today);
  const now = { today, paired, clock: readClock, inView: useInView() };

  function shown(): ShownTicketProps | null | undefined {
    if (ticket.status !== 'active') {
      const state = isRefunding(ticket, waiting) ? 'refunding' : ticket.status;
      return { state, face: ticket, zone, ...now };
    }
    const face = ticket.signed ? query.data : null;
    return (
      face && {
        state: stateOf({ ...face, status: 'active' }, waiting, today),
        face: withStamp(face, waiting),
        zone: face.zone,
        ...now,
      }
    );
  }
  const { error, isPaused, isFetching, refetch } = query;
  return { data: shown(), error, isPaused, isFetching, refetch };
}
