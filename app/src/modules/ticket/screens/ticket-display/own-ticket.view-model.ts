import type { Ticket } from '@railticket/contract';
import { continuesPass, isPass, passToShow } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useToday } from '../../../../shared/hooks/clock.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useDisplayMove } from '../../../auth/hooks/display-move.hook';
import { useLateRefusals } from '../../hooks/late-refusals.hook';
import { useMissingTicket } from '../../hooks/missing-ticket.hook';
import { useOwnTickets } from '../../hooks/own-tickets.hook';
import { useShownTicket } from '../../hooks/shown-ticket.hook';
import { useStamping } from '../../hooks/stamping.hook';
import { useStandingOf } from '../../hooks/ticket-standing.hook';
import { refreshTickets } from '../../services/ticket-sync.service';
import type { HeldLeg } from '../../utils/leg-order.util';

export interface OwnTicketProps {
  ticket: Ticket;
  leg: HeldLeg | undefined;
  justBought: boolean;
}

/** An effect can run before its frame is painted, and would hold that frame up. */
function useAfterPaint(rendered: boolean) {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    if (rendered) {
      requestAnimationFrame(() => setTimeout(() => setPainted(true), 0));
    }
  }, [rendered]);
  return painted;
}

/** For a pass that has yet to start: the last day of the one in use, if that carries the rider until then. */
function useCoveredUntil(ticket: Ticket) {
  const today = useToday();
  const own = useOwnTickets();
  const inUse = isPass(ticket) ? passToShow(ticket, own, today) : undefined;
  return inUse && inUse.id !== ticket.id && continuesPass(ticket, inUse)
    ? inUse.validTo
    : undefined;
}

/** One of the rider's own tickets on screen, and what can be done with it. */
export function useOwnTicketViewModel({
  ticket,
  leg,
  justBought,
}: OwnTicketProps) {
  const navigation = useNavigation();
  const online = useOnline();
  const standingOf = useStandingOf();
  const standing = standingOf(ticket);
  const paper = useShownTicket(ticket, leg);

  // Whatever needs the network waits until the ticket is on screen.
  const drawn = useAfterPaint(paper.data !== undefined);
  useEffect(() => {
    if (drawn && !justBought) {
      refreshTickets();
    }
  }, [drawn, justBought]);
  const missing = useMissingTicket(drawn && paper.data ? leg : undefined);

  const stamping = useStamping(
    (leg?.tickets ?? []).filter(one => standingOf(one).state === 'unstamped'),
  );
  return {
    paper,
    stamping,
    missing,
    standing,
    refund: standing.refundable
      ? {
          enabled: online,
          open: () => navigation.navigate('Refund', { ticketId: ticket.id }),
        }
      : undefined,
    notes: {
      refused: useLateRefusals([ticket.id]),
      coveredUntil: useCoveredUntil(ticket),
    },
    lacking: {
      elsewhere: useDisplayMove(),
      damaged: ticket.signed !== undefined,
      online,
      retry: refreshTickets,
    },
  };
}

export type OwnTicketModel = ReturnType<typeof useOwnTicketViewModel>;
