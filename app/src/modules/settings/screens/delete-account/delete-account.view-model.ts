import { isPass } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../../core/session.slice';
import { showToast } from '../../../../shared/components/toast.component';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { deleteAccount } from '../../../auth/repositories/account.repository';
import { selectPendingPurchase } from '../../../payment/store/pending-purchase.slice';
import { useOwnTickets } from '../../../ticket/hooks/own-tickets.hook';
import { useSyncQuery } from '../../../ticket/repositories/ticket.repository';
import { sendWaiting } from '../../../ticket/services/ticket-outbox.service';

export function useDeleteAccountViewModel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const email = useSelector(selectUser)?.email;
  const purchase = useSelector(selectPendingPurchase);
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
    onSuccess: () => showToast(t('settings.deletion.done')),
    onError: () => refetch(),
  });

  const passes = own.filter(ticket => isPass(ticket));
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
      purchase && navigation.navigate('Payment', purchase.checkout),
    passes,
    tickets: own.filter(ticket => !isPass(ticket)),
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
