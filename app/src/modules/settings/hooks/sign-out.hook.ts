import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError, hasCode } from '../../../core/api-error.util';
import { useAppSelector } from '../../../core/store.hook';
import { useOnline } from '../../../shared/hooks/online.hook';
import { leaveAccount } from '../../auth/repositories/sign-in.repository';
import { selectPendingPurchase } from '../../payment/store/pending-purchase.slice';
import { sendWaiting } from '../../ticket/services/ticket-outbox.service';
import { selectWaiting } from '../../ticket/store/ticket-outbox.slice';

/** A stamp that is lost would leave a used ticket refundable, so it holds the sign-out up. */
async function signOut() {
  await sendWaiting();
  await leaveAccount();
}

export function useSignOut() {
  const [open, setOpen] = useState(false);
  const navigation = useNavigation();
  const purchase = useAppSelector(selectPendingPurchase);
  const waiting = useAppSelector(selectWaiting).length > 0;
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: signOut,
  });
  const heldUp = waiting && error !== null;
  const close = () => setOpen(false);

  function signInAgain() {
    close();
    navigation.navigate('SignInAgain');
  }

  return {
    open,
    ask() {
      reset();
      setOpen(true);
    },
    close,
    online: useOnline(),
    busy: isPending,
    heldUp,
    // A failed call means only that something was waiting, and it may have gone since.
    error: heldUp || error instanceof ApiError ? null : error,
    confirm: () => mutate(),
    signInAgain: hasCode(error, 'unauthenticated') ? signInAgain : undefined,
    checkPayment:
      purchase &&
      (() => {
        close();
        navigation.navigate('Payment', { ticketId: purchase.ticketIds[0]! });
      }),
  };
}
export type SignOut = ReturnType<typeof useSignOut>;
