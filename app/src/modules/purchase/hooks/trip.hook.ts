import type { Trip } from '@railticket/contract';
import { reversedRouteId } from '@railticket/rules';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { selectNetwork } from '../../../core/network.slice';
import { onChange } from '../../../core/store-access.service';
import { useBriefPlaceholder } from '../../../shared/hooks/brief-placeholder.hook';
import { useSaleDate } from '../../../shared/hooks/sale-date.hook';
import { useDraft } from '../../draft/hooks/draft.hook';
import {
  tripKeys,
  tripOptionsQuery,
} from '../../draft/repositories/trip-options.repository';
import { stillOnSale } from '../../payment/utils/sale-refusal.util';
import { selectCachedTickets } from '../../ticket/store/ticket-cache.slice';
import { saleKeys } from '../repositories/sale-keys.constant';
import { routesQuery } from '../repositories/sale.repository';
import { chooseAmong, holdsFare } from '../utils/trip-choice.util';
import { useOwnParty } from './party.hook';

/** The section's routes, and the one that counts: the only one, or the one chosen, from either end. */
export function useDraftRoute() {
  const { origin, dest, routeId = '' } = useDraft();
  const query = useQuery(routesQuery(origin?.id, dest?.id));
  const routes = query.data?.routes ?? [];
  const route =
    routes.length === 1
      ? routes[0]
      : routes.find(({ id }) =>
          [routeId, reversedRouteId(routeId)].includes(id),
        );
  return { query, route };
}

/** The draft as a trip on a route. A wish that cannot be met there stays in the draft, for the next route. */
export function useDraftTrip(routeId: string | undefined, hasExpress: boolean) {
  const draft = useDraft();
  const validFrom = useSaleDate(draft.validFrom).date;
  const returnDay = useSaleDate(draft.returnOn).date;
  const ownParty = useOwnParty(validFrom);
  const { travellers, childCount } = draft.party ?? ownParty;
  const tickets = hasExpress ? (draft.tickets ?? 'fare') : 'fare';
  const choices: Omit<Trip, 'routeId'> = {
    validFrom,
    returnOn: draft.returnOn && (returnDay > validFrom ? returnDay : validFrom),
    travellers,
    childCount,
    express: tickets !== 'fare',
    fare: tickets === 'express' ? false : undefined,
  };
  return {
    choices,
    tickets,
    trip: routeId === undefined ? undefined : { ...choices, routeId },
  };
}

/** The trip being chosen, on the route that Section passed on. */
export function useChosenTrip() {
  const { routeId } = useDraft();
  const { route: listed } = useDraftRoute();
  const route = listed?.id === routeId ? listed : undefined;
  return { route, ...useDraftTrip(routeId, route?.express !== 'none') };
}

/** The steps stay mounted under Payment, so Back would show what a stamp, a gift or a new tariff has outdated. */
function usePricesKeptCurrent() {
  const queries = useQueryClient();
  useEffect(() => {
    const outdate =
      (...keys: QueryKey[]) =>
      () =>
        keys.forEach(queryKey => queries.invalidateQueries({ queryKey }));
    const stops = [
      onChange(selectCachedTickets, outdate(tripKeys.all)),
      onChange(selectNetwork, outdate(tripKeys.all, saleKeys.all)),
    ];
    return () => stops.forEach(stop => stop());
  }, [queries]);
}

/** A trip's options for the draft's rider, and the one that the bar shows. */
export function useTripPrice(trip: Trip | undefined) {
  const { ownerUserId, optionKey } = useDraft();
  const query = useBriefPlaceholder(
    useQuery({
      ...tripOptionsQuery(trip, ownerUserId),
      placeholderData: trip && keepPreviousData,
    }),
  );
  usePricesKeptCurrent();
  const options = stillOnSale(query);
  return { query, choice: options && chooseAmong(options, optionKey) };
}

/** For an express bought alone: whether the rider's own tickets cover that trip's fare. */
export function useHoldsFare(trip: Trip | undefined) {
  const { ownerUserId } = useDraft();
  const withFare =
    trip?.fare === false ? { ...trip, fare: undefined } : undefined;
  const { data, isError } = useQuery(tripOptionsQuery(withFare, ownerUserId));
  return isError ? false : data && holdsFare(data);
}
