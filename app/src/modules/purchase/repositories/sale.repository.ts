import {
  createQuote,
  getRouteOffers,
  listRoutes,
  type Party,
  type Refusal,
  type Route,
  type Selection,
} from '@railticket/contract';
import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
} from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { useBriefPlaceholder } from '../../../shared/hooks/brief-placeholder.hook';
import { saleRefusalOf } from '../../payment/utils/sale-refusal.util';
import { saleKeys } from './sale-keys.constant';

interface SectionRoutes {
  routes: Route[];
  /** Why there are none. */
  refusal?: Refusal;
}

async function loadRoutes(
  originId: string,
  destId: string,
): Promise<SectionRoutes> {
  try {
    return await send(listRoutes, { query: { originId, destId } });
  } catch (error) {
    const refusal = saleRefusalOf(error);
    if (!refusal) {
      throw error;
    }
    return { routes: [], refusal };
  }
}

export const routesQuery = (originId?: string, destId?: string) =>
  queryOptions({
    queryKey: saleKeys.routes(originId, destId),
    queryFn:
      originId && destId ? () => loadRoutes(originId, destId) : skipToken,
  });

type Ride = Party & { routeId: string; validFrom: string };

/** The way out of a trip. */
export const rideOf = (trip?: Ride) =>
  trip && {
    routeId: trip.routeId,
    validFrom: trip.validFrom,
    travellers: trip.travellers,
    childCount: trip.childCount,
  };

export const offersQuery = (ride?: Ride) =>
  queryOptions({
    queryKey: saleKeys.offers(ride),
    queryFn: ride ? () => send(getRouteOffers, { query: ride }) : skipToken,
  });

export const useOffers = (ride?: Ride) =>
  useBriefPlaceholder(
    useQuery({ ...offersQuery(ride), placeholderData: keepPreviousData }),
  );

/** The price before a rider is chosen, so with no check of anyone's age. */
export const usePrice = (selection?: Selection) =>
  useBriefPlaceholder(
    useQuery({
      queryKey: saleKeys.price(selection),
      queryFn: selection
        ? () => send(createQuote, { body: selection })
        : skipToken,
      placeholderData: keepPreviousData,
    }),
  );
