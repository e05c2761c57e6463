import type { Quote, Refusal, Selection } from '@railticket/contract';
import { isRefusal, orRefuse } from '../../refusal.util';
import { isPass } from '../../ticket/status.util';
import type { Network } from '../network.type';
import { findRouteById } from '../routing/section.util';
import { quoteDiscount } from './discount.util';
import type { QuoteContext } from './party.util';
import { quoteOnRoute } from './route-quote.util';

/** Applies every sale rule to what a rider chose. */
export function quoteSelection(
  network: Network,
  selection: Selection,
  context: QuoteContext,
  findRoute = findRouteById,
): Quote | Refusal {
  if (selection.kind === 'discount') {
    return quoteDiscount(network, selection, context);
  }
  const choice = findRoute(network, selection.routeId);
  return isRefusal(choice)
    ? choice
    : quoteOnRoute(network, choice, selection, context);
}

/** What a refund deducts for each used month of a pass; 0 for anything else. */
export function oneMonthYenOf(
  network: Network,
  selection: Selection,
  findRoute = findRouteById,
) {
  if (!isPass(selection)) {
    return 0;
  }
  const oneMonth = { ...selection, termMonths: 1 } as const;
  const context = { today: selection.validFrom };
  return orRefuse(quoteSelection(network, oneMonth, context, findRoute))
    .priceYen;
}

/** What a ticket keeps of the settings in force when it was sold. */
export const termsOfSale = ({ settings }: Network) => ({
  refundFeeYen: settings.refundFeeYen,
  taxPercent: settings.taxPercent,
  issuer: {
    ...settings.operators.main,
    registrationNumber: settings.registrationNumber,
  },
  passChangeRefund: settings.passChangeRefund,
});
