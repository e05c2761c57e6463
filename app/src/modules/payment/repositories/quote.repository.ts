import { createQuote } from '@railticket/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { selectUser } from '../../../core/session.slice';
import { select } from '../../../core/store-access.service';
import type { Checkout } from '../../../shared/routes/routes.type';

/** Always names the owner, so that the server checks their age and their other passes. */
export const quoteQuery = ({
  selection,
  ownerUserId = select(selectUser)?.id,
}: Checkout) =>
  queryOptions({
    queryKey: ['quote', selection, ownerUserId],
    queryFn: () => send(createQuote, { body: { ...selection, ownerUserId } }),
    // A price must not change under the rider's thumb; the server says when it has.
    refetchOnWindowFocus: false,
  });

export const useQuote = (checkout: Checkout) => useQuery(quoteQuery(checkout));
