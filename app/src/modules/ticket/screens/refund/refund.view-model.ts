import type { Ticket } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useTicketStanding } from '../../hooks/ticket-standing.hook';
import { useRefundSum } from '../../repositories/refund.repository';
import { refund } from '../../services/ticket-outbox.service';

export function useRefundViewModel(ticket: Ticket) {
  const navigation = useNavigation();
  const online = useOnline();
  const { state, refundable } = useTicketStanding(ticket);
  const sum = useRefundSum(ticket.id);
  /** The amount that the rider is being asked to agree to. */
  const [askedYen, setAskedYen] = useState<number>();
  const sending = useMutation({
    mutationFn: (returnedYen: number) => refund(ticket.id, returnedYen),
    onSettled: () => setAskedYen(undefined),
    onError() {
      sum.refetch();
    },
  });

  const done = state === 'refunded';
  const waiting = state === 'refunding';
  return {
    sum,
    outcome: {
      done,
      waiting: waiting && !sending.isPending,
      error: done || waiting ? null : sending.error,
    },
    start: {
      online,
      enabled: online && refundable && sum.isSuccess && !sum.isFetching,
      ask: () => setAskedYen(sum.data?.returnedYen),
    },
    confirmation: askedYen !== undefined && {
      returnedYen: askedYen,
      busy: sending.isPending,
      confirm: () => sending.mutate(askedYen),
      cancel: () => setAskedYen(undefined),
    },
    close: () => navigation.goBack(),
    openReceipt: () => navigation.navigate('Receipt', { ticketId: ticket.id }),
  };
}
