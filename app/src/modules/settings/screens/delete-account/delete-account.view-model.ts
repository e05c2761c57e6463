import type { Ticket } from '@railticket/contract';
import { isPass, refundRefusal } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { selectUser } from '../../../../core/session.slice';
import { useAppSelector } from '../../../../core/store.hook';
import { useToday } from '../../../../shared/hooks/clock.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { deleteAccount } from '../../../auth/repositories/account.repository';
import { selectPendingPurchase } from '../../../payment/store/pending-purchase.slice';
import { useOwnTickets } from '../../../ticket/hooks/own-tickets.hook';
import { useSyncQuery } from '../../../ticket/repositories/ticket.repository';
import { sendWaiting } from '../../../ticket/services/ticket-outbox.service';

export function useDeleteAccountViewModel() {
  const navigation = useNavigation();
  const online = useOnline();
  const today = useToday();
  const email = useAppSelector(selectUser)?.email;
  const purchase = useAppSelector(selectPendingPurchase);
  const own = useOwnTickets();
  const [confirming, setConfirming] = useState(false);

  // A ticket may have arrived since the last sync, and must be listed before it is lost.
  const sync = useSyncQuery();
  const { refetch } = sync;
  useEffect(() => {
    refetch();
  }, [refetch]);

  const deletion = useMutation({
    async mutationFn() {
      await sendWaiting();
      await deleteAccount();
    },
    onError: () => refetch(),
  });

  const toHolding = (ticket: Ticket) => ({
    ticket,
    refusal: refundRefusal(ticket, today),
    refund: online
      ? () => navigation.navigate('Refund', { ticketId: ticket.id })
      : undefined,
  });
  const passes = own.filter(ticket => isPass(ticket)).map(toHolding);
  let obstacle: 'activePassExists' | 'paymentInProgress' | undefined;
  if (passes.length > 0) {
    obstacle = 'activePassExists';
  } else if (purchase) {
    obstacle = 'paymentInProgress';
  }

  let waitingFor: 'common.offline' | 'settings.deletion.checking' | undefined;
  if (!online) {
    waitingFor = 'common.offline';
  } else if (sync.isFetching) {
    waitingFor = 'settings.deletion.checking';
  }

  return {
    sync,
    waitingFor,
    obstacle,
    checkPayment: () =>
      purchase &&
      navigation.navigate('Payment', { ticketId: purchase.ticketIds[0]! }),
    passes,
    tickets: own.filter(ticket => !isPass(ticket)).map(toHolding),
    deletion: {
      email,
      ready: !waitingFor && !obstacle && sync.isSuccess,
      confirming,
      busy: deletion.isPending,
      error: deletion.error,
      ask() {
        deletion.reset();
        setConfirming(true);
      },
      confirm: () => deletion.mutate(),
      cancel: () => setConfirming(false),
    },
  };
}
