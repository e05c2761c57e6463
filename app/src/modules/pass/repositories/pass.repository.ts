import { getPassOffers, listRenewals } from '@railticket/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { useBriefPlaceholder } from '../../../shared/hooks/brief-placeholder.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import type { Traveller } from '../../../shared/routes/pass-routes.type';

export const usePassOffers = (query: {
  routeId: string;
  validFrom: string;
  traveller: Traveller;
}) =>
  useBriefPlaceholder(
    useQuery({
      queryKey: ['passOffers', query],
      queryFn: () => send(getPassOffers, { query }),
      placeholderData: keepPreviousData,
    }),
  );

/** Keyed by day, since the next pass's start and price are those of today. */
export const useRenewals = () =>
  useQuery({
    queryKey: ['renewals', useToday()],
    queryFn: async () => (await send(listRenewals)).renewals,
  });
