import { useNavigation } from '@react-navigation/native';
import { dispatch } from '../../../core/store-access.service';
import { useAppSelector } from '../../../core/store.hook';
import {
  outcomeTold,
  selectPendingPurchase,
  selectUntoldOutcome,
} from '../store/pending-purchase.slice';
import { useShowPaidOrder } from './paid-order.hook';

/** A purchase whose screen the rider has left, and then how it ended, until they have been told. */
export function useLeftPurchase() {
  const navigation = useNavigation();
  const showPaid = useShowPaidOrder();
  const pending = useAppSelector(selectPendingPurchase);
  const outcome = useAppSelector(selectUntoldOutcome);
  const purchase = pending ?? outcome?.purchase;
  return (
    purchase && {
      purchase,
      ending: pending ? undefined : outcome?.ending,
      resume: () =>
        navigation.navigate('Payment', { ticketId: purchase.ticketIds[0] }),
      showPaid: () => showPaid(purchase),
      dismiss: () => dispatch(outcomeTold()),
    }
  );
}

export type LeftPurchase = ReturnType<typeof useLeftPurchase>;
