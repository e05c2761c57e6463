import { getPassOffers, listRenewals } from '@railticket/contract';
import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
} from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { useAppSelector } from '../../../core/store.hook';
import { useBriefPlaceholder } from '../../../shared/hooks/brief-placeholder.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import { selectActivePasses } from '../store/active-passes.selector';
import { passKeys, type PassWish } from './pass-keys.constant';

/** The offers tell of the passes held, so no answer outlives the screen that shows it. */
export const passOffersQuery = (routeId: string | undefined, wish: PassWish) =>
  queryOptions({
    queryKey: passKeys.offers(routeId, wish),
    queryFn: routeId
      ? () => send(getPassOffers, { query: { routeId, ...wish } })
      : skipToken,
    gcTime: 0,
  });

export const usePassOffers = (routeId: string | undefined, wish: PassWish) =>
  useBriefPlaceholder(
    useQuery({
      ...passOffersQuery(routeId, wish),
      placeholderData: keepPreviousData,
    }),
  );

/** Read again on a new day, and whenever a pass is bought or refunded on any phone. */
export function useRenewals() {
  const passIds = useAppSelector(selectActivePasses).map(({ id }) => id);
  return useQuery({
    queryKey: passKeys.renewals(useToday(), passIds.sort()),
    queryFn: async () => (await send(listRenewals)).renewals,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
