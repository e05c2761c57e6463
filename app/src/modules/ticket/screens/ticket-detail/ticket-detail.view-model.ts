import type { Ticket } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectZone } from '../../../../core/clock.slice';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { formatKm, formatYen } from '../../../../shared/utils/format.util';
import { useTicketStanding } from '../../hooks/ticket-standing.hook';
import {
  formatTicketNumber,
  fullPeriod,
  localMoment,
  presentLines,
} from '../../utils/ticket-format.util';

export function useTicketDetailViewModel(ticket: Ticket) {
  const wording = useWording();
  const { t, date } = wording;
  const navigation = useNavigation();
  const online = useOnline();
  const zone = useSelector(selectZone);
  const { own, state, usedAt, refundable } = useTicketStanding(ticket);

  const when = (instant: string) => {
    const { day, time } = localMoment(instant, zone);
    return `${date(day, 'full')} ${time}`;
  };
  const km = ticket.item.section?.operatingKm;
  const params = { ticketId: ticket.id };
  return {
    state,
    facts: presentLines([
      [
        t('ticket.detail.rider'),
        (!own || ticket.item.personal) && ticket.holder?.nameKanji,
      ],
      [t('ticket.detail.validity'), fullPeriod(ticket, wording)],
      [t('ticket.detail.stamped'), usedAt && when(usedAt)],
      [t('ticket.detail.distance'), km ? formatKm(km) : null],
      [t('ticket.detail.price'), formatYen(ticket.priceYen)],
      [t('ticket.detail.purchased'), when(ticket.createdAt)],
      [t('ticket.detail.number'), formatTicketNumber(ticket.number)],
    ]),
    show:
      own && ticket.status === 'active'
        ? () => navigation.navigate('TicketDisplay', params, { pop: true })
        : undefined,
    openReceipt: () => navigation.navigate('Receipt', params),
    refund: refundable && {
      online,
      open: () => navigation.navigate('Refund', params),
    },
  };
}
