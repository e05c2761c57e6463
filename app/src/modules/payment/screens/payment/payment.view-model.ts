import type { Ticket } from '@railticket/contract';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { hashKey, useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import uuid from 'react-native-uuid';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../../core/session.slice';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import type { Checkout } from '../../../../shared/routes/routes.type';
import type { Setback } from '../../components/setback-notice.component';
import { usePaymentMethod } from '../../hooks/payment-method.hook';
import { usePurchase } from '../../hooks/purchase.hook';
import { useQuote } from '../../repositories/quote.repository';
import type { PendingPurchase } from '../../store/pending-purchase.slice';
import { stillOnSale } from '../../utils/sale-refusal.util';

export function usePaymentViewModel(chosen: Checkout) {
  const validFrom = useSaleDate(chosen.selection.validFrom).date;
  const checkout = { ...chosen, selection: { ...chosen.selection, validFrom } };
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const quote = useQuote(checkout);
  const method = usePaymentMethod();
  const [setbacks, setSetbacks] = useState<Setback[]>([]);
  const addSetback = (setback: Setback) =>
    setSetbacks(before => [...before, setback]);

  /** One purchase is pending at a time, and the rider may have left it to choose another. */
  const isEarlier = (purchase: PendingPurchase) =>
    [chosen, checkout].every(
      wanted => hashKey([wanted]) !== hashKey([purchase.checkout]),
    );

  function showTicket(
    { id: ticketId, ownerUserId, holder }: Ticket,
    { journeyRouteId }: Checkout,
  ) {
    const last =
      ownerUserId === user?.id
        ? {
            name: 'TicketDisplay',
            params: { ticketId, justBought: true, journeyRouteId },
          }
        : {
            name: 'Sent',
            params: { ticketId, riderName: holder?.nameKanji ?? '' },
          };
    // The steps of the purchase go, so that Back cannot lead to paying again.
    navigation.dispatch(({ routes: [tabs] }) =>
      CommonActions.reset({
        index: 1,
        routes: [{ name: 'Tabs', key: tabs?.key }, last],
      }),
    );
  }

  const tracker = usePurchase((ending, purchase) => {
    if (ending.stage === 'paid') {
      showTicket(ending.ticket, purchase.checkout);
    } else {
      addSetback(isEarlier(purchase) ? { stage: 'earlierEnded' } : ending);
    }
  });

  // Set at once, where state would let a second tap in before the next render.
  const preparing = useRef(false);
  const prepare = useMutation({
    async mutationFn() {
      const agreed = quote.data;
      const payment = await method.request();
      if (agreed && payment) {
        await tracker.start({
          ticketId: uuid.v4(),
          checkout,
          quote: agreed,
          payment: { ...payment, returnToApp: Platform.OS !== 'web' },
        });
      }
    },
    onError: error => addSetback({ stage: 'refused', error }),
    onSettled: () => (preparing.current = false),
  });

  return {
    tracker,
    earlier: tracker.purchase !== null && isEarlier(tracker.purchase),
    method,
    order: {
      query: quote,
      onSale: stillOnSale(quote),
    },
    setbacks: { last: setbacks.at(-1), count: setbacks.length },
    pay: {
      ready:
        quote.isSuccess && !quote.isFetching && method.cards.data !== undefined,
      busy: prepare.isPending,
      onPress() {
        if (!preparing.current) {
          preparing.current = true;
          prepare.mutate();
        }
      },
    },
  };
}
