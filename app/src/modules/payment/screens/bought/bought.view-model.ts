import { isPass } from '@railticket/rules';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { select } from '../../../../core/store-access.service';
import { isForOther } from '../../hooks/paid-order.hook';
import { selectOutcome } from '../../store/pending-purchase.slice';

export function useBoughtViewModel() {
  const navigation = useNavigation();
  // Read once, so that a later purchase does not show beneath its own screens.
  const [outcome] = useState(() => select(selectOutcome));
  if (outcome?.ending.reason !== 'paid') {
    return undefined;
  }
  const { purchase, ending } = outcome;
  const [ticketId] = purchase.ticketIds;
  const forOther = isForOther(purchase);
  return {
    purchase,
    pass: purchase.checkout.selections.some(isPass),
    renews: ending.renews,
    sentTo: forOther ? ending.riderName : undefined,
    firstDay: purchase.quotes.map(quote => quote.validFrom).sort()[0]!,
    finish: () => navigation.goBack(),
    openReceipt: () => navigation.navigate('Receipt', { ticketId }),
    openTicket: forOther
      ? undefined
      : () =>
          navigation.dispatch(
            StackActions.replace('TicketDisplay', { ticketId }),
          ),
  };
}
