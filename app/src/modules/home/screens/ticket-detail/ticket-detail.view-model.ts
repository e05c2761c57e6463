import type { Ticket } from '@railticket/contract';
import { groupIntoLegs, isPass } from '@railticket/rules';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectZone } from '../../../../core/clock.slice';
import { useAppSelector } from '../../../../core/store.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { formatKm, formatYen } from '../../../../shared/utils/format.util';
import { useDisplayMove } from '../../../auth/hooks/display-move.hook';
import { useLateRefusals } from '../../../ticket/hooks/late-refusals.hook';
import { useMissingTicket } from '../../../ticket/hooks/missing-ticket.hook';
import {
  useStandingOf,
  type Standing,
} from '../../../ticket/hooks/ticket-standing.hook';
import { useTrip } from '../../../ticket/hooks/trip.hook';
import { refreshTickets } from '../../../ticket/services/ticket-sync.service';
import { legHolding } from '../../../ticket/utils/leg-order.util';
import {
  formatTicketNumber,
  fullPeriod,
  localMoment,
  presentLines,
} from '../../../ticket/utils/ticket-format.util';

function useFacts({ ticket, own }: Standing) {
  const wording = useWording();
  const { t, date } = wording;
  const zone = useAppSelector(selectZone);
  const when = (instant: string) => {
    const { day, time } = localMoment(instant, zone);
    return `${date(day, 'full')} ${time}`;
  };
  const { item, holder, usedAt } = ticket;
  const km = item.section?.operatingKm;
  return presentLines([
    [t('ticket.detail.rider'), (!own || item.personal) && holder?.nameKanji],
    [t('ticket.detail.validity'), fullPeriod(ticket, wording)],
    [t('ticket.detail.stamped'), usedAt && when(usedAt)],
    [t('ticket.detail.distance'), km ? formatKm(km) : null],
    [t('ticket.detail.price'), formatYen(ticket.priceYen)],
    [t('ticket.detail.purchased'), when(ticket.createdAt)],
    [t('ticket.detail.number'), formatTicketNumber(ticket.number)],
  ]);
}

export function useTicketDetailViewModel(ticket: Ticket) {
  const navigation = useNavigation();
  const online = useOnline();
  const standingOf = useStandingOf();
  const standing = standingOf(ticket);
  const trip = useTrip(ticket).tickets.map(standingOf);
  useEffect(() => {
    refreshTickets();
  }, []);

  const standsForTravel = ({ ticket: { status }, state }: Standing) =>
    status === 'active' && state !== 'refunding';
  const leg = legHolding(
    groupIntoLegs(trip.filter(standsForTravel).map(each => each.ticket)),
    ticket.id,
  );
  const others = trip.filter(each => each.ticket.id !== ticket.id);
  const mates = others.filter(each => leg?.tickets.includes(each.ticket));
  const params = { ticketId: ticket.id };
  const showable = standing.own && ticket.status === 'active';
  const elsewhere = useDisplayMove();
  return {
    standing,
    facts: useFacts(standing),
    refused: useLateRefusals([ticket.id]),
    missing: useMissingTicket(leg),
    pass: isPass(ticket) && standing.state !== 'unverified',
    trip: {
      mates,
      others: others.filter(each => !mates.includes(each)),
      open: (ticketId: string) =>
        navigation.dispatch(CommonActions.setParams({ ticketId })),
    },
    elsewhere: showable ? elsewhere : undefined,
    show:
      showable && !elsewhere
        ? () => navigation.navigate('TicketDisplay', params, { pop: true })
        : undefined,
    openReceipt:
      ticket.status === 'cancelled'
        ? undefined
        : () => navigation.navigate('Receipt', params),
    refund: standing.refundable && {
      online,
      open: () => navigation.navigate('Refund', params),
    },
  };
}
