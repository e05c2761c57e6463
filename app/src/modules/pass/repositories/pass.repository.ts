import { getPassOffers, listRenewals } from '@railticket/contract';
import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
} from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { useBriefPlaceholder } from '../../../shared/hooks/brief-placeholder.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import type { Traveller } from '../../../shared/routes/pass-routes.type';

interface Wish {
  validFrom: string;
  traveller: Traveller;
}

export const passOffersQuery = (routeId: string | undefined, wish: Wish) =>
  queryOptions({
    queryKey: ['passOffers', routeId, wish],
    queryFn: routeId
      ? () => send(getPassOffers, { query: { routeId, ...wish } })
      : skipToken,
  });

export const usePassOffers = (routeId: string, wish: Wish) =>
  useBriefPlaceholder(
    useQuery({
      ...passOffersQuery(routeId, wish),
      placeholderData: keepPreviousData,
    }),
  );

/** Keyed by day, since the next pass's start and price are those of today. */
export const useRenewals = () =>
  useQuery({
    queryKey: ['renewals', useToday()],
    queryFn: async () => (await send(listRenewals)).renewals,
  });
