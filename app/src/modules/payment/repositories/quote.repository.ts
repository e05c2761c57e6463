import { createQuote, type Selection } from '@railticket/contract';
import { isPass } from '@railticket/rules';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryClient } from '../../../config/query-client';
import { send } from '../../../core/api.service';
import { readToday } from '../../../core/clock.service';
import { selectUser } from '../../../core/session.slice';
import { select } from '../../../core/store-access.service';
import { useToday } from '../../../shared/hooks/clock.hook';
import type { Checkout } from '../../draft/store/draft.slice';
import type { Purchase } from '../store/purchase.schema';
import { paymentKeys } from './payment-keys.constant';

interface QuoteRequest extends Omit<Checkout, 'selections'> {
  selection: Selection;
}

// A price must not change under the rider's thumb; the server says when it has.
const STEADY = { refetchOnWindowFocus: false, refetchOnReconnect: false };

/** Always names the owner, so that the server checks their age and their other passes. */
export function quoteQuery({
  selection,
  ownerUserId = select(selectUser)?.id,
  replacesTicketId,
}: QuoteRequest) {
  const body = { ...selection, ownerUserId, replacesTicketId };
  return queryOptions({
    queryKey: paymentKeys.quote(readToday(), body),
    queryFn: () => send(createQuote, { body }),
    // A pass's quote also speaks of the holder's other passes, which a refund changes.
    ...(isPass(selection) && { staleTime: 0 }),
    ...STEADY,
  });
}

/** A quote for each ticket of an order, or none. */
export const useOrderQuotes = (checkout: Checkout, enabled: boolean) =>
  useQuery({
    queryKey: paymentKeys.orderQuotes(useToday(), checkout),
    queryFn: () =>
      Promise.all(
        checkout.selections.map(selection =>
          queryClient.fetchQuery(quoteQuery({ ...checkout, selection })),
        ),
      ) as Promise<Purchase['quotes']>,
    // Each quote has been tried again already.
    retry: false,
    gcTime: 0,
    enabled,
    ...STEADY,
  });
