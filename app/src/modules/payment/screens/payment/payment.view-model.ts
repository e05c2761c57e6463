import type { Ticket } from '@railticket/contract';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import uuid from 'react-native-uuid';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../../core/session.slice';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import type { Checkout } from '../../../../shared/routes/routes.type';
import { useLinks } from '../../../link/repositories/link.repository';
import { usePaymentMethod } from '../../hooks/payment-method.hook';
import { usePurchase } from '../../hooks/purchase.hook';
import { useQuote } from '../../repositories/quote.repository';
import type { Ending } from '../../services/purchase.service';

export type Setback = Exclude<Ending, { stage: 'paid' }>;

export function usePaymentViewModel(chosen: Checkout) {
  const validFrom = useSaleDate(chosen.selection.validFrom).date;
  const checkout = { ...chosen, selection: { ...chosen.selection, validFrom } };
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const online = useOnline();
  const links = useLinks();
  const quote = useQuote(checkout);
  const method = usePaymentMethod();
  const [setback, setSetback] = useState<Setback>();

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
      return;
    }
    setSetback(ending);
    if (ending.stage === 'refused') {
      quote.refetch();
      method.cards.refetch();
    }
  });

  // Set at once, where state would let a second tap in before the next render.
  const preparing = useRef(false);
  const prepare = useMutation({
    async mutationFn() {
      const agreed = quote.data;
      const payment = await method.request();
      if (agreed && payment) {
        setSetback(undefined);
        await tracker.start({
          ticketId: uuid.v4(),
          checkout,
          quote: agreed,
          payment: { ...payment, returnToApp: Platform.OS !== 'web' },
        });
      }
    },
    onSettled: () => (preparing.current = false),
  });

  const riderId = (tracker.purchase?.checkout ?? checkout).ownerUserId;
  return {
    tracker,
    method,
    order: {
      quote,
      riderName: links.data?.find(link => link.other.id === riderId)?.other
        .nameKanji,
    },
    pay: {
      online,
      setback,
      error: prepare.error,
      ready:
        online &&
        quote.isSuccess &&
        !quote.isFetching &&
        method.cards.data !== undefined,
      busy: prepare.isPending,
      submit() {
        if (!preparing.current) {
          preparing.current = true;
          prepare.mutate();
        }
      },
    },
  };
}
