import { useNavigation } from '@react-navigation/native';
import type { LegCardProps } from '../components/leg-card.component';
import type { HeldLeg } from '../utils/leg-order.util';
import { isRideable } from '../utils/ticket-state.util';
import { useStandingOf } from './ticket-standing.hook';

/** Turns a leg into what its card draws, and where the card leads. */
export function useCardOf() {
  const navigation = useNavigation();
  const standingOf = useStandingOf();
  return ({ key, leg, tickets }: HeldLeg): LegCardProps => {
    const standings = tickets.map(standingOf);
    const shown = standings.find(({ own, state }) => own && isRideable(state));
    const inFull = standings.find(({ fullRefundUntil }) => fullRefundUntil);
    const open = (screen: 'TicketDetail' | 'Receipt') => () =>
      navigation.navigate(screen, { ticketId: tickets[0].id });
    return {
      leg,
      standings,
      onOpen: open('TicketDetail'),
      onReceipt:
        tickets[0].status === 'cancelled' ? undefined : open('Receipt'),
      onShow:
        shown &&
        (() =>
          navigation.navigate('TicketDisplay', {
            ticketId: shown.ticket.id,
            legKey: key,
          })),
      onRefund:
        inFull &&
        (() => navigation.navigate('Refund', { ticketId: inFull.ticket.id })),
    };
  };
}
