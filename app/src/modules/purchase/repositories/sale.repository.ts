import {
  createQuote,
  getRouteOffers,
  listRoutes,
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
import type { Party } from '../../../shared/routes/purchase-routes.type';
import { saleRefusalOf } from '../../payment/utils/sale-refusal.util';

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
    queryKey: ['routes', originId, destId],
    queryFn:
      originId && destId ? () => loadRoutes(originId, destId) : skipToken,
  });

type Trip = Party & { routeId: string; validFrom: string };

export const offersQuery = (trip: Trip) =>
  queryOptions({
    queryKey: ['offers', trip],
    queryFn: () => send(getRouteOffers, { query: trip }),
  });

export const useOffers = (trip: Trip) =>
  useBriefPlaceholder(
    useQuery({ ...offersQuery(trip), placeholderData: keepPreviousData }),
  );

/** The price before a rider is chosen, so with no check of anyone's age. */
export const usePrice = (selection: Selection) =>
  useBriefPlaceholder(
    useQuery({
      queryKey: ['price', selection],
      queryFn: () => send(createQuote, { body: selection }),
      placeholderData: keepPreviousData,
    }),
  );
