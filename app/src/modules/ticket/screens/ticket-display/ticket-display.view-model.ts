import { CommonActions, useNavigation } from '@react-navigation/native';
import { validityOn } from '@railticket/rules';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../../core/session.slice';
import { useToday } from '../../../../shared/hooks/clock.hook';
import type { Routes } from '../../../../shared/routes/routes.type';
import { useCompanion } from '../../hooks/companion.hook';
import { useGateMode } from '../../hooks/gate-mode.hook';
import { useOwnTickets } from '../../hooks/own-tickets.hook';
import { useTicket } from '../../repositories/ticket.repository';

/** More would slow the ticket down. Choosing the last tab brings in the next. */
const MOST_TABS = 8;

export function useTicketDisplayViewModel(opened: Routes['TicketDisplay']) {
  const navigation = useNavigation();
  const today = useToday();
  const userId = useSelector(selectUser)?.id;
  const { ticketId } = opened;
  const query = useTicket(ticketId);
  const companion = useCompanion(
    opened.justBought ? query.data : undefined,
    opened.journeyRouteId,
  );
  useGateMode();

  const validToday = useOwnTickets().filter(
    ticket => validityOn(ticket, today) === 'valid',
  );
  const hasOthers = validToday.some(({ id }) => id !== ticketId);
  const shownAt = validToday.findIndex(({ id }) => id === ticketId);
  const first = Math.max(0, shownAt + 2 - MOST_TABS);
  return {
    query,
    userId,
    companion,
    switcher: {
      tickets: hasOthers ? validToday.slice(first, first + MOST_TABS) : [],
      choose: (id: string) =>
        navigation.dispatch(
          CommonActions.setParams({ ticketId: id, justBought: false }),
        ),
    },
    close: () => navigation.goBack(),
    openDetail: () => navigation.navigate('TicketDetail', { ticketId }),
  };
}
