import { useIsFocused } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dispatch } from '../../../core/store-access.service';
import { useAppSelector } from '../../../core/store.hook';
import { showToast } from '../../../shared/components/toast.component';
import { draftStarted, type Checkout } from '../../draft/store/draft.slice';
import {
  outcomeTold,
  selectOutcome,
  selectPendingPurchase,
} from '../store/pending-purchase.slice';
import type { Outcome } from '../store/purchase.schema';
import { useShowPaidOrder } from './paid-order.hook';

const isSameOrder = (a: Checkout, b: Checkout) => hashKey([a]) === hashKey([b]);

/**
 * The machine's purchase as one Payment screen sees it. It is the screen's own if
 * it buys `checkout` or is `resumedId`. Any other is an earlier one, and its end is only a note.
 */
export function useFollowedPurchase(checkout: Checkout, resumedId?: string) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const showPaid = useShowPaidOrder();
  const purchase = useAppSelector(selectPendingPurchase);
  const outcome = useAppSelector(selectOutcome);
  const [ownId, setOwnId] = useState(resumedId);
  const [toldBefore] = useState(
    () => outcome?.told && outcome.purchase.ticketIds[0],
  );

  const pendingId = purchase?.ticketIds[0];
  if (
    purchase &&
    pendingId !== ownId &&
    isSameOrder(purchase.checkout, checkout)
  ) {
    setOwnId(pendingId);
  }
  const endedId = outcome?.purchase.ticketIds[0];
  const own = outcome && endedId === ownId ? outcome : undefined;
  const earlier =
    outcome && !own && endedId !== toldBefore ? outcome : undefined;

  function leadOn({ purchase: paid }: Outcome) {
    showPaid(paid);
    dispatch(draftStarted({}));
  }
  const tell = useEffectEvent(() => {
    if (own?.ending.reason !== 'paid') {
      dispatch(outcomeTold());
      return;
    }
    if (own.purchase.closing?.reason === 'cancelled') {
      showToast(t('payment.paidFirst'), 'accent');
    }
    leadOn(own);
  });
  useEffect(() => {
    if (focused && endedId) {
      tell();
    }
  }, [focused, endedId]);

  return {
    pending: purchase && { purchase, isEarlier: pendingId !== ownId },
    own,
    earlier: earlier && {
      outcome: earlier,
      same: isSameOrder(earlier.purchase.checkout, checkout),
      onShow: () => leadOn(earlier),
    },
  };
}
