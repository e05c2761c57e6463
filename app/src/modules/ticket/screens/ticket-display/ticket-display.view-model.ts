import type { Ticket } from '@railticket/contract';
import { groupIntoLegs, validityOn } from '@railticket/rules';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { selectUser } from '../../../../core/session.slice';
import { useAppSelector } from '../../../../core/store.hook';
import { useToday } from '../../../../shared/hooks/clock.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import type { Routes } from '../../../../shared/routes/routes.type';
import { useFollowedPass } from '../../hooks/followed-pass.hook';
import { useGateMode } from '../../hooks/gate-mode.hook';
import { useOwnTickets } from '../../hooks/own-tickets.hook';
import { useLegs } from '../../hooks/trip.hook';
import { legHolding, tabsAround } from '../../utils/leg-order.util';
import { useOpenedTicket } from '../opened-ticket.view-model';

/** Which ticket the screen is on, and the ways to the others. */
export function useTicketDisplayViewModel(opened: Routes['TicketDisplay']) {
  const navigation = useNavigation();
  const today = useToday();
  const userId = useAppSelector(selectUser)?.id;
  const query = useOpenedTicket(opened.ticketId);
  const followed = useFollowedPass(query.data);
  const ticketId = followed?.id ?? opened.ticketId;
  useGateMode();

  const own = useOwnTickets();
  const leg = legHolding(useLegs(own), ticketId, opened.legKey);
  // In the order of travel, which a stamp does not shuffle under the rider's thumb.
  const atHand = groupIntoLegs(own)
    .flatMap(({ tickets }) => tickets)
    .filter(
      ticket =>
        ticket.signed &&
        (validityOn(ticket, today) === 'valid' ||
          leg?.tickets.includes(ticket)),
    );
  const tabs = [...new Set(atHand)];
  return {
    shown: {
      query: { ...query, data: followed ?? query.data },
      isOwn: (ticket: Ticket) => ticket.ownerUserId === userId,
      leg,
      justBought: opened.justBought === true && !followed,
    },
    online: useOnline(),
    switcher: {
      shownId: ticketId,
      tickets: tabs.some(({ id }) => id !== ticketId)
        ? tabsAround(tabs, ticketId)
        : [],
      choose: (id: string) =>
        navigation.dispatch(
          CommonActions.setParams({ ticketId: id, justBought: false }),
        ),
    },
    close: () => navigation.goBack(),
    openDetail: () => navigation.navigate('TicketDetail', { ticketId }),
  };
}
