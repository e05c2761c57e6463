import type { InitialState } from '@react-navigation/native';
import { select } from '../core/store-access.service';
import { selectPendingPurchase } from '../modules/payment/store/pending-purchase.slice';
import { readAutoDisplayPass } from '../modules/ticket/services/auto-display.service';

/** Where a signed-in rider's app opens: on their pass, an unfinished purchase, or Home. */
export function openingState(): InitialState {
  const purchase = select(selectPendingPurchase);
  const ticketId = readAutoDisplayPass()?.id;
  const routes = [
    { name: 'Tabs' },
    ...(purchase
      ? [{ name: 'Payment', params: { ticketId: purchase.ticketIds[0] } }]
      : []),
    ...(ticketId ? [{ name: 'TicketDisplay', params: { ticketId } }] : []),
  ];
  return { routes, index: routes.length - 1 };
}
